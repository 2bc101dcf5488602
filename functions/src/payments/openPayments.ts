import { getCollection } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

/** True while `userId` has a pending payment or an order whose refund is pending. */
export async function hasOpenPayment({ firestore }: ServerServices, userId: string) {
  const queries = [
    getCollection(firestore, 'payments').where('status', '==', 'pending'),
    getCollection(firestore, 'orders').where('refund.status', '==', 'pending'),
  ];
  const snapshots = await Promise.all(
    queries.map((query) => query.where('userId', '==', userId).limit(1).get()),
  );
  return snapshots.some((snapshot) => !snapshot.empty);
}
