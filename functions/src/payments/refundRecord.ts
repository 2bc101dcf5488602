import type { Transaction } from 'firebase-admin/firestore';

import type { Refund } from '@/domain/payments/types';
import { getCollection } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

import { getPaymentCollection } from './collections';

type NewRefund = Pick<Refund, 'id' | 'purpose' | 'intentId' | 'amountSen' | 'reason'>;

export function getRefundReference({ firestore }: ServerServices, refundId: string) {
  return getPaymentCollection(firestore, 'refunds').doc(refundId);
}

/** Copies the refund's status to its order, where the member reads it. */
export function copyRefundToOrder(
  { firestore }: ServerServices,
  transaction: Transaction,
  { id, purpose, amountSen }: NewRefund,
  status: Refund['status'],
): void {
  if (purpose !== 'order') return;
  transaction.update(getCollection(firestore, 'orders').doc(id), { refund: { amountSen, status } });
}

/** The refund has its payment's ID, so a second refund of one payment aborts `transaction`. */
export function recordPendingRefund(
  services: ServerServices,
  transaction: Transaction,
  refund: NewRefund,
): void {
  const now = services.clock.now();
  transaction.create(getRefundReference(services, refund.id), {
    ...refund,
    status: 'pending',
    attemptCount: 0,
    nextAttemptAt: now,
    createdAt: now,
  });
  copyRefundToOrder(services, transaction, refund, 'pending');
}
