import { GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { PICKUP_NUMBER_COUNT } from '@/domain/orders/pickupNumber';
import { listQueue, reviseEstimate, type QueueEstimate } from '@/domain/orders/queueEstimates';
import type { Order } from '@/domain/orders/types';
import type { DocumentChange } from '@/functions/src/common/feature';
import { getCollection, processEachDocument, readDocument } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

const UNMADE_STATUSES = ['paid', 'preparing'];
const MAX_PASS_COUNT = 5;

/** Skips an order that changed after `snapshot` was read; the next pass reads it again. */
async function writeEstimate(snapshot: QueryDocumentSnapshot<Order>, estimate: QueueEstimate) {
  try {
    await snapshot.ref.update(estimate, { lastUpdateTime: snapshot.updateTime });
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code !== GrpcStatus.FAILED_PRECONDITION) throw error;
  }
}

/** Writes the count and the estimates that are out of date. Returns whether there were any. */
async function writeQueueChanges({ firestore, clock }: ServerServices, storeId: string) {
  const queueReference = getCollection(firestore, 'storeQueues').doc(storeId);
  const [storedQueue, { docs }] = await Promise.all([
    readDocument(queueReference),
    getCollection(firestore, 'orders')
      .where('storeId', '==', storeId)
      .where('status', 'in', UNMADE_STATUSES)
      .limit(PICKUP_NUMBER_COUNT)
      .get(),
  ]);
  const now = clock.now();
  const orders = docs.map((snapshot) => ({ ...snapshot.data(), snapshot }));
  const queue = listQueue(orders, now);

  const writes: Promise<unknown>[] = queue.flatMap((order, index) => {
    const estimate = order.status === 'paid' && reviseEstimate(order, index, now);
    return estimate ? [writeEstimate(order.snapshot, estimate)] : [];
  });
  if (queue.length !== (storedQueue?.orderCount ?? 0)) {
    writes.push(queueReference.set({ id: storeId, orderCount: queue.length }));
  }
  await Promise.all(writes);
  return writes.length > 0;
}

/**
 * Takes no locks, so staff never wait for it. A concurrent run can therefore write outdated values,
 * and each run repeats until a pass finds nothing to correct.
 */
async function refreshStoreQueue(services: ServerServices, storeId: string): Promise<void> {
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    if (!(await writeQueueChanges(services, storeId))) return;
  }
}

/** The fields that decide an order's position. Estimates are not among them, or runs would loop. */
function getQueueKey(order: Order | undefined): string | undefined {
  if (!order?.dueAt) return undefined;
  const isUnmade = UNMADE_STATUSES.includes(order.status);
  return isUnmade ? `${order.status}:${order.dueAt.getTime()}` : 'dequeued';
}

export async function refreshQueueOnChange(services: ServerServices, change: DocumentChange) {
  const { before, after } = change as unknown as DocumentChange<Order>;
  const storeId = (after ?? before)?.storeId;
  // Starting the first order moves no other.
  const isFirstStarted = before?.ordersAhead === 0 && after?.status === 'preparing';
  if (storeId && !isFirstStarted && getQueueKey(before) !== getQueueKey(after)) {
    await refreshStoreQueue(services, storeId);
  }
}

/** Refreshes each store where a scheduled order has come due or an estimate has passed. */
export function refreshDueQueues(services: ServerServices): Promise<void> {
  const dueOrders = getCollection(services.firestore, 'orders')
    .where('nextEstimateAt', '<=', services.clock.now())
    .orderBy('nextEstimateAt');
  const refreshedStoreIds = new Set<string>();
  return processEachDocument(dueOrders, async ({ storeId }) => {
    if (refreshedStoreIds.has(storeId)) return;
    refreshedStoreIds.add(storeId);
    await refreshStoreQueue(services, storeId);
  });
}
