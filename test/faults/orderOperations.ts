import fc from 'fast-check';

import type { Order, OrderStatus } from '@/domain/orders/types';
import type { OrderServer } from '@/test/support/orders/createOrderServer';

import { defineOperation, findTarget, noInput, target } from './operation';
import { getOutcome, type Simulation } from './simulation';

interface OrderAction {
  name: string;
  weight: number;
  send(server: OrderServer, order: Order): Promise<unknown>;
  /** The statuses in which the action succeeds, and the status that it leads to from each. */
  results: Partial<Record<OrderStatus, OrderStatus>>;
  /** The statuses in which the action succeeds and does nothing. */
  ignoredIn?: OrderStatus[];
}

const ORDER_ACTIONS: OrderAction[] = [
  {
    name: 'startPreparing',
    weight: 7,
    send: (server, { id }) => server.advanceOrder(id, 'paid'),
    results: { paid: 'preparing' },
  },
  {
    name: 'markReady',
    weight: 5,
    send: (server, { id }) => server.advanceOrder(id, 'preparing'),
    results: { preparing: 'ready' },
  },
  {
    name: 'scan',
    weight: 3,
    send: (server, { id }) => server.scanOrder(id),
    results: { ready: 'collected' },
  },
  {
    name: 'handOver',
    weight: 2,
    send: (server, { id }) => server.call('handOverOrder', server.staff.id, { orderId: id }),
    results: { ready: 'collected' },
  },
  {
    name: 'cancelAsStaff',
    weight: 3,
    send: (server, { id }) => server.cancelAsStaff(id),
    results: { paid: 'cancelled', preparing: 'cancelled' },
    ignoredIn: ['cancelled', 'failed'],
  },
  {
    name: 'cancelAsMember',
    weight: 3,
    send: (server, { id, userId }) => server.call('cancelOrder', userId, { orderId: id }),
    results: { paid: 'cancelled' },
    ignoredIn: ['cancelled', 'failed'],
  },
  {
    name: 'startOrderNow',
    weight: 2,
    send: (server, { id, userId }) => server.call('startOrderNow', userId, { orderId: id }),
    results: { paid: 'paid' },
    ignoredIn: ['preparing', 'ready'],
  },
];

async function performAction({ server, replays }: Simulation, action: OrderAction, order: Order) {
  // The result of this one depends on Airwallex. `cancelPayment` covers it.
  if (action.name === 'cancelAsMember' && order.status === 'pendingPayment') return;
  const expectedStatus = action.results[order.status];

  const outcome = await getOutcome(action.send(server, order));

  expect({ isAccepted: outcome === 'ok', status: await server.readStatus(order.id) }).toEqual({
    isAccepted: Boolean(expectedStatus ?? action.ignoredIn?.includes(order.status)),
    status: expectedStatus ?? order.status,
  });
  if (outcome === 'ok') replays.push(() => action.send(server, order));
}

const pauseStore = defineOperation(
  { name: 'placeOrderDuringPause', weight: 1 },
  fc.constantFrom(10, 20, 30),
  async ({ server }, minutes) => {
    await server.call('pauseOrders', server.staff.id, { minutes });
    expect(await getOutcome(server.placeOrder())).toBe('storePaused');
    await server.call('resumeOrders', server.staff.id, {});
  },
);

const sellOutItem = defineOperation(
  { name: 'placeSoldOutOrder', weight: 1 },
  noInput,
  async ({ server }) => {
    const setAvailability = (isAvailable: boolean) =>
      server.call('setItemAvailability', server.staff.id, { itemId: server.item.id, isAvailable });
    await setAvailability(false);
    expect(await getOutcome(server.placeOrder())).toBe('itemUnavailable');
    await setAvailability(true);
  },
);

export const orderOperations = [
  ...ORDER_ACTIONS.map((action) =>
    defineOperation(action, target, async (simulation, input) => {
      const order = findTarget(simulation.orders, input, ({ status }) => status in action.results);
      if (order) await performAction(simulation, action, order);
    }),
  ),
  pauseStore,
  sellOutItem,
];
