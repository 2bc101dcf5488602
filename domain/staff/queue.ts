import { normalizeCode } from '@/domain/common/codes';
import {
  QUEUE_STATUSES,
  type Order,
  type OrderLine,
  type QueueStatus,
} from '@/domain/orders/types';

export type QueueOrder = Order & { status: QueueStatus };

/** The part of an order that staff see. */
export interface QueueEntry {
  id: string;
  status: QueueStatus;
  pickupNumber: string;
  customerName?: string;
  lines: OrderLine[];
  prepMinutes?: number;
  pickupAt?: Date;
  dueAt: Date;
  /** False only for a scheduled `paid` order before its `dueAt`. */
  isDue: boolean;
  readyAt?: Date;
}

export type QueueColumns = Record<QueueStatus, QueueEntry[]>;

/** By order ID, the status that a tap has requested. */
export type RequestedStatuses = ReadonlyMap<string, QueueStatus>;

/** An order only moves forward, so a request that the order has reached or passed has no effect. */
function getShownStatus({ status }: QueueOrder, requestedStatus = status): QueueStatus {
  const isAhead = QUEUE_STATUSES.indexOf(requestedStatus) > QUEUE_STATUSES.indexOf(status);
  return isAhead ? requestedStatus : status;
}

export function createQueueEntry(
  order: QueueOrder,
  now: Date,
  requestedStatus?: QueueStatus,
): QueueEntry {
  const { id, pickupNumber = '', customerName, lines, prepMinutes, pickupAt } = order;
  const status = getShownStatus(order, requestedStatus);
  const dueAt = order.dueAt ?? order.statusTimes.paid ?? order.createdAt;
  // An order without `pickupAt` is due even if this device's clock is behind the server's.
  const isDue = status !== 'paid' || !pickupAt || dueAt <= now;
  const readyAt = order.statusTimes.ready;
  return {
    id,
    status,
    pickupNumber,
    customerName,
    lines,
    prepMinutes,
    pickupAt,
    dueAt,
    isDue,
    readyAt,
  };
}

/** Groups `orders` by status, each column with its earliest `dueAt` first. */
export function buildQueueColumns(
  orders: QueueOrder[],
  now: Date,
  requestedStatuses?: RequestedStatuses,
): QueueColumns {
  const entries = orders
    .map((order) => createQueueEntry(order, now, requestedStatuses?.get(order.id)))
    .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime());
  const listColumn = (status: QueueStatus) => entries.filter((entry) => entry.status === status);
  return {
    paid: listColumn('paid'),
    preparing: listColumn('preparing'),
    ready: listColumn('ready'),
  };
}

/** Compares the fields that can change after payment. */
export function isSameQueueEntry(first: QueueEntry, second: QueueEntry): boolean {
  return (
    first.id === second.id &&
    first.status === second.status &&
    first.customerName === second.customerName &&
    first.isDue === second.isDue &&
    first.pickupAt?.getTime() === second.pickupAt?.getTime() &&
    first.dueAt.getTime() === second.dueAt.getTime() &&
    first.readyAt?.getTime() === second.readyAt?.getTime()
  );
}

/**
 * Without a `query`, lists the ready orders. With one, lists every order whose pickup number or
 * name contains it, ready ones first.
 */
export function searchQueue({ paid, preparing, ready }: QueueColumns, query: string): QueueEntry[] {
  const term = normalizeCode(query).replace(/^#/, '');
  if (!term) return ready;
  return [...ready, ...preparing, ...paid].filter(
    ({ pickupNumber, customerName = '' }) =>
      pickupNumber.includes(term) || normalizeCode(customerName).includes(term),
  );
}
