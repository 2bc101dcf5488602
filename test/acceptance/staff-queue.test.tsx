import { screen } from '@testing-library/react-native';

import { ApiFailure } from '@/domain/api';
import { enterText, press } from '@/test/support/app/actions';
import {
  createCounter,
  createGate,
  interceptCallable,
  launchQueue,
  waitForCounts,
} from '@/test/support/app/staffCounter';
import {
  createStaff,
  listRefunds,
  moveOrderTo,
  readDocument,
  waitUntilOrderStatus,
} from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

test('the queue shows only the store’s paid, preparing and ready orders', async () => {
  const [{ staff }] = await Promise.all([
    createCounter('pendingPayment', 'paid', 'preparing', 'ready', 'collected'),
    createCounter('paid'),
  ]);

  await launchQueue(staff);

  await waitForCounts({ Paid: 1, Preparing: 1, Ready: 1 });
});

test('taps move a card at once, and reach the server in order', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('paid');
  const gate = createGate();
  const { requests, wrapBackend } = interceptCallable('advanceOrder', gate.promise);
  await launchQueue(staff, { wrapBackend });

  await press(/^Start preparing/);
  await press(/^Mark ready/);

  await waitForCounts({ Paid: 0, Preparing: 0, Ready: 1 });
  expect(requests).toHaveLength(1);
  gate.open();
  await waitUntilOrderStatus(order.id, 'ready');
});

test('a failed tap moves the card back and says why', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('paid');
  const gate = createGate();
  await launchQueue(staff, {
    wrapBackend: interceptCallable('advanceOrder', gate.promise).wrapBackend,
  });
  await press(/^Start preparing/);
  await waitForCounts({ Preparing: 1 });

  gate.fail(new ApiFailure('unreachable'));

  expect(
    await screen.findByText(
      new RegExp(`^Order ${order.pickupNumber} wasn’t updated. We couldn’t reach`),
    ),
  ).toBeOnTheScreen();
  await waitForCounts({ Paid: 1, Preparing: 0 });
});

test('a tap on an order that was cancelled meanwhile says so', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('paid');
  const gate = createGate();
  await launchQueue(staff, {
    wrapBackend: interceptCallable('advanceOrder', gate.promise).wrapBackend,
  });
  await press(/^Start preparing/);

  await moveOrderTo(order.id, 'cancelled');
  gate.open();

  expect(
    await screen.findByText(`Order ${order.pickupNumber} was cancelled. Don’t make it.`),
  ).toBeOnTheScreen();
});

test('two staff who tap one order advance it once', async () => {
  const {
    store,
    staff,
    orders: [order],
  } = await createCounter('paid');
  const gate = createGate();
  const { wrapBackend } = interceptCallable('advanceOrder', gate.promise);

  for (const user of [staff, await createStaff(store.id)]) {
    await launchQueue(user, { wrapBackend });
    await press(/^Start preparing/);
  }
  gate.open();

  await screen.findByText(`Someone else already moved order ${order.pickupNumber}.`);
  expect(await readDocument('orders', order.id)).toMatchObject({ status: 'preparing' });
});

test('a double tap does not advance the card that moves under the finger', async () => {
  const {
    staff,
    orders: [firstOrder, secondOrder],
  } = await createCounter('paid', 'paid');
  const { requests, wrapBackend } = interceptCallable('advanceOrder');
  const { device } = await launchQueue(staff, { wrapBackend });
  jest.spyOn(device.clock, 'now').mockReturnValue(new Date());

  await press(`Start preparing, order ${firstOrder.pickupNumber}`);
  await press(`Start preparing, order ${secondOrder.pickupNumber}`);

  await waitUntilOrderStatus(firstOrder.id, 'preparing');
  expect(requests).toEqual([{ orderId: firstOrder.id, expectedStatus: 'paid' }]);
});

test('cancelling asks for a reason, then refunds the order', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('preparing');
  await launchQueue(staff);

  await press(`Cancel order ${order.pickupNumber}`);
  expect(await screen.findByRole('button', { name: 'Cancel and refund' })).toBeDisabled();
  await press('Out of an ingredient', 'radio');
  await press('Cancel and refund');

  await waitForCounts({ Preparing: 0 });
  expect(await readDocument('orders', order.id)).toMatchObject({
    status: 'cancelled',
    cancellation: { by: 'staff', reason: 'outOfStock' },
  });
  await waitUntil(async () => (await listRefunds(order.id)).length === 1);
});

test('another reason for cancelling must be written', async () => {
  const {
    staff,
    orders: [order],
  } = await createCounter('paid');
  await launchQueue(staff);
  await press(`Cancel order ${order.pickupNumber}`);
  await press('Another reason', 'radio');

  await enterText('Reason for the customer', '  ');
  await press('Cancel and refund');
  await screen.findByText('Write a reason for the customer.');
  await enterText('Reason for the customer', ' Power cut ');
  await press('Cancel and refund');

  const { cancellation } = await waitUntilOrderStatus(order.id, 'cancelled');
  expect(cancellation?.reason).toBe('Power cut');
});

test('staff reach Profile from the queue, and return to it', async () => {
  const { staff } = await createCounter();
  await launchQueue(staff);

  await press('Profile and customer app');
  await screen.findByRole('button', { name: /^Sign out/ });
  await press(/^Order queue/);

  expect(await screen.findByRole('button', { name: 'Scan pickup' })).toBeOnTheScreen();
});
