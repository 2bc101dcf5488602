import { screen } from '@testing-library/react-native';

import { enterText, press } from '@/test/support/app/actions';
import { createCounter, launchQueue, waitForCounts } from '@/test/support/app/staffCounter';
import { createMember, createOrder, moveOrderTo, readDocument } from '@/test/support/backend';

test('an order found by name is handed over after a confirmation, and records who did it', async () => {
  const { store, staff } = await createCounter('ready');
  const member = await createMember({ name: 'Mei Ling' });
  const order = await createOrder({ member, storeId: store.id, status: 'ready' });
  await launchQueue(staff);

  await press('Hand over by number');
  await enterText('Pickup number or name', 'mei');
  await press(/^Hand over, order/);
  await press('Confirm handover');

  await waitForCounts({ Ready: 1 });
  expect(await readDocument('orders', order.id)).toMatchObject({
    status: 'collected',
    handover: { staffId: staff.id, method: 'manual' },
  });
});

test('an order that is not ready is found by number but cannot be handed over', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('preparing');
  await launchQueue(staff);

  await press('Hand over by number');
  await enterText('Pickup number or name', order.pickupNumber as string);

  expect(await screen.findByText('Not ready')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Hand over, order/ })).toBeNull();
});

test('declining the confirmation leaves the order ready', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('ready');
  await launchQueue(staff);

  await press(/^Hand over, order/);
  await press('Cancel');

  expect(await readDocument('orders', order.id)).toMatchObject({ status: 'ready' });
});

test('confirming an order that a colleague has handed over says so', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('ready');
  await launchQueue(staff);
  await press(/^Hand over, order/);

  await moveOrderTo(order.id, 'collected');
  await press('Confirm handover');

  expect(await screen.findByText('Already collected')).toBeOnTheScreen();
});
