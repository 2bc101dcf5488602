import type { Transaction } from 'firebase-admin/firestore';

import { ApiFailure } from '@/domain/api';
import type { Order } from '@/domain/orders/types';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { deriveDocumentId } from '@/functions/src/common/hashing';
import type { ServerServices } from '@/functions/src/services/types';

/** A retried request has the same `requestId`, so it addresses the same order. */
export function deriveOrderId(userId: string, requestId: string): string {
  return deriveDocumentId('order', userId, requestId);
}

export function getOrderReference({ firestore }: ServerServices, orderId: string) {
  return getCollection(firestore, 'orders').doc(orderId);
}

export async function requireOrder(
  services: ServerServices,
  orderId: string,
  transaction?: Transaction,
): Promise<Order> {
  const order = await readDocument(getOrderReference(services, orderId), transaction);
  if (!order) throw new ApiFailure('notFound');
  return order;
}
