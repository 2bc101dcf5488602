import { screen } from '@testing-library/react-native';

import { enterText, press } from '@/test/support/app/actions';
import { findHeading, launchCheckout, placeOrder } from '@/test/support/app/ordering';
import {
  createReward,
  createVoucher,
  listPaymentIntents,
  readDocument,
  submitPayment,
} from '@/test/support/backend';

type App = Awaited<ReturnType<typeof launchCheckout>>;

async function payWithDeclinedCard(app: App) {
  await press('Card', 'radio');
  const order = await placeOrder(app);
  await submitPayment(order.id, 'declined');
  await screen.findByRole('alert', { name: /Your payment was declined/ });
  return readDocument('orders', order.id);
}

async function applyVoucher(app: App) {
  const voucher = await createVoucher({ userId: app.member.id });
  await press(/Add a voucher or reward/);
  await enterText('Voucher code', voucher.code);
  await press('Apply');
  await screen.findByLabelText('Voucher, −RM5.00');
  return voucher;
}

test('a declined card fails the order and returns to Checkout with the cart', async () => {
  const app = await launchCheckout();

  const order = await payWithDeclinedCard(app);

  expect(order).toMatchObject({ status: 'failed', paymentMethod: 'card' });
  expect(
    await screen.findByRole('button', { name: 'Place order, RM16.00', disabled: false }),
  ).toBeOnTheScreen();
});

test('a declined card consumes no voucher', async () => {
  const app = await launchCheckout();
  const voucher = await applyVoucher(app);

  const order = await payWithDeclinedCard(app);

  expect(order).toMatchObject({ status: 'failed', voucherId: voucher.id });
  expect((await readDocument('vouchers', voucher.id))?.usedOrderId).toBeUndefined();
});

test('the voucher applies to the retry after a decline, and RM11 is charged', async () => {
  const app = await launchCheckout();
  await applyVoucher(app);
  await payWithDeclinedCard(app);

  const retriedOrder = await placeOrder(app);
  await submitPayment(retriedOrder.id);

  await findHeading('Order received');
  expect(await listPaymentIntents(retriedOrder.id)).toMatchObject([{ captured_amount: 11 }]);
});

test('a declined card consumes no points', async () => {
  await createReward('cameron-greens', { name: 'Greens on the house', pointsCost: 100 });
  const app = await launchCheckout({ memberFields: { points: 120 } });
  await press(/Add a voucher or reward/);
  await press(/^Greens on the house/, 'radio');
  await screen.findByLabelText('Reward, −RM12.00');

  const order = await payWithDeclinedCard(app);

  expect(order).toMatchObject({ status: 'failed', pointsSpent: 100 });
  expect(await readDocument('users', app.member.id)).toMatchObject({ points: 120 });
});
