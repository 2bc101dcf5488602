import { randomUUID } from 'node:crypto';

import { addMilliseconds, DAY_MS } from '@/domain/common/time';
import type { Order } from '@/domain/orders/types';

import { firestore } from './documents';

/** Writes `dayCount` copies of a finished order, one for each earlier day. */
export async function copyOrderToEarlierDays(order: Order, dayCount: number): Promise<void> {
  const batch = firestore.batch();
  for (let dayIndex = 1; dayIndex <= dayCount; dayIndex += 1) {
    const id = randomUUID();
    const createdAt = addMilliseconds(order.createdAt, -dayIndex * DAY_MS);
    batch.set(firestore.collection('orders').doc(id), { ...order, id, createdAt });
  }
  await batch.commit();
}
