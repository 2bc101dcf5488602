import { screen } from '@testing-library/react-native';

import { createCounter, launchQueue, scanOrder } from '@/test/support/app/staffCounter';
import { readDocument } from '@/test/support/backend';

test('scanning an order in preparation shows "Not ready" and leaves its status unchanged', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('preparing');
  const { device } = await launchQueue(staff);

  await scanOrder(device, order);

  expect(await screen.findByText('Not ready')).toBeOnTheScreen();
  expect(await readDocument('orders', order.id)).toMatchObject({ status: 'preparing' });
});
