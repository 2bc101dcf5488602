import type { Order, OrderStatus } from '@/domain/orders/types';

import type { Simulation } from './simulation';

const STATUS_SEQUENCE: OrderStatus[] = [
  'pendingPayment',
  'paid',
  'preparing',
  'ready',
  'collected',
  'cancelled',
  'failed',
];

/** Restates the specification, so that the model does not share the server's table. */
export const EXPECTED_TRANSITIONS = [
  'pendingPayment → paid',
  'pendingPayment → failed',
  'paid → preparing',
  'paid → cancelled by member',
  'paid → cancelled by staff',
  'paid → cancelled by system',
  'preparing → ready',
  'preparing → cancelled by staff',
  'preparing → cancelled by system',
  'ready → collected by scan',
  'ready → collected by manual',
];

function listStatuses(order: Order): OrderStatus[] {
  return STATUS_SEQUENCE.filter((status) => status in order.statusTimes);
}

export function listTransitions(order: Order): string[] {
  const statuses = listStatuses(order);
  const suffixes: Partial<Record<OrderStatus, string>> = {
    cancelled: ` by ${order.cancellation?.by}`,
    collected: ` by ${order.handover?.method}`,
  };
  return statuses.slice(1).map((to, index) => `${statuses[index]} → ${to}${suffixes[to] ?? ''}`);
}

function checkOrderStep({ server }: Simulation, order: Order, previous: Order | undefined): void {
  expect(EXPECTED_TRANSITIONS).toEqual(expect.arrayContaining(listTransitions(order)));
  expect(order.status).toBe(listStatuses(order).at(-1));
  expect(order.statusTimes).toMatchObject(previous?.statusTimes ?? {});
  if (order.statusTimes.paid && order.paidSen > 0) {
    expect(server.getIntent(order.id).status).toBe('SUCCEEDED');
  }
}

/** Checks what must hold after every operation, and updates the model's orders. */
export async function observeOrders(simulation: Simulation): Promise<void> {
  const orders = await simulation.server.readDocuments('orders');
  const previousById = new Map(simulation.orders.map((order) => [order.id, order]));
  for (const order of orders) checkOrderStep(simulation, order, previousById.get(order.id));

  const pickupNumbers = orders.flatMap((order) => (order.isActive && order.pickupNumber) || []);
  expect(pickupNumbers).toEqual([...new Set(pickupNumbers)]);
  simulation.orders = orders;
}
