import { screen } from '@testing-library/react-native';

import { press } from '@/test/support/app/actions';
import { findHeading, launchCheckout, placeOrder } from '@/test/support/app/ordering';
import { listPaymentIntents, readDocument, submitPayment } from '@/test/support/backend';

test('a RM10 balance on a RM16 order is applied, RM6 is charged and the balance becomes 0', async () => {
  const app = await launchCheckout({ memberFields: { giftBalanceSen: 1000 } });
  expect(await screen.findByLabelText('Gift balance, −RM10.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place order, RM6.00' })).toBeOnTheScreen();

  const order = await placeOrder(app);
  await submitPayment(order.id);

  await findHeading('Order received');
  expect(await listPaymentIntents(order.id)).toMatchObject([{ captured_amount: 6 }]);
  expect(await readDocument('users', app.member.id)).toMatchObject({ giftBalanceSen: 0 });
});

test('a balance that covers the order opens tracking with no payment step', async () => {
  const { member } = await launchCheckout({ memberFields: { giftBalanceSen: 2000 } });

  await press('Place order, RM0.00');

  await findHeading('Order received');
  expect(await readDocument('users', member.id)).toMatchObject({ giftBalanceSen: 400 });
});

test('a remainder below RM2 is raised to RM2 by using less balance', async () => {
  await launchCheckout({ memberFields: { giftBalanceSen: 1550 } });

  expect(await screen.findByLabelText('Gift balance, −RM14.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place order, RM2.00' })).toBeOnTheScreen();
  expect(screen.getByText(/The smallest payment is RM2.00/)).toBeOnTheScreen();
});
