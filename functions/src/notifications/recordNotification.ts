import type { Transaction } from 'firebase-admin/firestore';

import { addMilliseconds, DAY_MS } from '@/domain/common/time';
import type { NotificationEvent } from '@/domain/notifications/types';
import { getCollection } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

const RETENTION_MS = 90 * DAY_MS;

/** Records a notification in `transaction`. A trigger sends its push after the commit. */
export function recordNotification(
  { firestore, clock }: ServerServices,
  transaction: Transaction,
  userId: string,
  event: NotificationEvent,
): void {
  const createdAt = clock.now();
  const reference = getCollection(firestore, 'notifications').doc();
  transaction.create(reference, {
    id: reference.id,
    userId,
    event,
    isRead: false,
    pushStatus: 'pending',
    createdAt,
    expiresAt: addMilliseconds(createdAt, RETENTION_MS),
  });
}
