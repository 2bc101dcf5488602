import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@/domain/common/time';

import { estimateWaitMinutes } from './pickupTime';
import type { Order } from './types';

export const OVERDUE_AFTER_MS = 3 * HOUR_MS;

export type QueuedOrder = Pick<
  Order,
  'id' | 'status' | 'prepMinutes' | 'pickupAt' | 'dueAt' | 'readyEta' | 'ordersAhead'
>;

export type QueueEstimate = Pick<Order, 'ordersAhead' | 'readyEta' | 'nextEstimateAt'>;

export function estimateReadyTime(
  { prepMinutes = 0 }: Pick<Order, 'prepMinutes'>,
  startAt: Date,
  ordersAhead: number,
): Date {
  return addMilliseconds(startAt, estimateWaitMinutes(prepMinutes, ordersAhead) * MINUTE_MS);
}

/** `prepMinutes` before the pickup time, but not before `paidAt`. */
function calculateDueTime({ pickupAt, prepMinutes = 0 }: QueuedOrder, paidAt: Date): Date {
  const startAt = pickupAt ? addMilliseconds(pickupAt, -prepMinutes * MINUTE_MS) : paidAt;
  return startAt > paidAt ? startAt : paidAt;
}

/** Without a pickup time, `dueAt` is the payment time or the time of "Start my drink now". */
export function isOverdue({ pickupAt, dueAt }: QueuedOrder, now: Date): boolean {
  const expectedAt = pickupAt ?? dueAt;
  return expectedAt !== undefined && addMilliseconds(expectedAt, OVERDUE_AFTER_MS) <= now;
}

function getDueMs(order: QueuedOrder): number {
  return order.dueAt?.getTime() ?? 0;
}

/** Lists the orders in preparation, then the due `paid` orders, earliest first. */
export function listQueue<T extends QueuedOrder>(orders: T[], now: Date): T[] {
  const dueOrders = orders
    .filter((order) => order.status === 'paid' && getDueMs(order) <= now.getTime())
    .sort(
      (first, second) => getDueMs(first) - getDueMs(second) || first.id.localeCompare(second.id),
    );
  return [...orders.filter((order) => order.status === 'preparing'), ...dueOrders];
}

/**
 * Returns a due `paid` order's new estimate, or undefined if the stored one still holds. The wait
 * is counted from `dueAt` at first, and from `now` once the queue moves or the estimate passes.
 */
export function reviseEstimate(
  order: QueuedOrder,
  ordersAhead: number,
  now: Date,
): QueueEstimate | undefined {
  const hasPassed = order.readyEta !== undefined && order.readyEta < now;
  if (order.ordersAhead === ordersAhead && !hasPassed) return undefined;
  const isFirstEstimate = order.ordersAhead === undefined && !hasPassed;
  const startAt = isFirstEstimate ? (order.dueAt ?? now) : now;
  const readyEta = estimateReadyTime(order, startAt, ordersAhead);
  return { ordersAhead, readyEta, nextEstimateAt: readyEta };
}

/** Returns the due time and first estimate of an order that is paid at `now`. */
export function scheduleOrder(
  order: QueuedOrder,
  storeOrders: QueuedOrder[],
  now: Date,
): QueueEstimate & { dueAt: Date } {
  const dueAt = calculateDueTime(order, now);
  if (dueAt > now) return { dueAt, readyEta: order.pickupAt, nextEstimateAt: dueAt };
  return { dueAt, ...reviseEstimate({ ...order, dueAt }, listQueue(storeOrders, now).length, now) };
}
