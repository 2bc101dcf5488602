import { screen } from '@testing-library/react-native';

import { createCounter, launchQueue, scanOrder } from '@/test/support/app/staffCounter';
import { createCartLine, createOrder, readDocument } from '@/test/support/backend';

test('scanning a ready RM14.50 order at its store collects it and credits 14 points', async () => {
  const { store, staff, member } = await createCounter();
  const lines = [await createCartLine('cameron-greens', { sizeCode: 'L' })];
  const order = await createOrder({ member, storeId: store.id, status: 'ready', lines });
  const { device } = await launchQueue(staff);

  await scanOrder(device, order);

  expect(await screen.findByText('Collected')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: order.pickupNumber })).toBeOnTheScreen();
  expect(await readDocument('orders', order.id)).toMatchObject({
    status: 'collected',
    paidSen: 1450,
  });
  expect(await readDocument('users', member.id)).toMatchObject({ points: 14 });
});
