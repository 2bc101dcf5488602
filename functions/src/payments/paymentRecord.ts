import type { Transaction } from 'firebase-admin/firestore';

import type { Payment } from '@/domain/payments/types';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

type NewPayment = Pick<Payment, 'id' | 'purpose' | 'userId' | 'amountSen' | 'method'>;

export function getPaymentReference({ firestore }: ServerServices, paymentId: string) {
  return getCollection(firestore, 'payments').doc(paymentId);
}

export function isCaptureRecorded(payment: Payment): boolean {
  return payment.status === 'succeeded' || payment.capturedAt !== undefined;
}

/** Reads a payment that is known to exist. */
export async function readPayment(
  services: ServerServices,
  paymentId: string,
  transaction?: Transaction,
): Promise<Payment> {
  const payment = await readDocument(getPaymentReference(services, paymentId), transaction);
  if (!payment) throw new Error(`Payment ${paymentId} does not exist`);
  return payment;
}

/** Call it in the transaction that creates the order or gift card of the same ID. */
export function createPaymentRecord(
  services: ServerServices,
  transaction: Transaction,
  payment: NewPayment,
): void {
  const now = services.clock.now();
  transaction.create(getPaymentReference(services, payment.id), {
    ...payment,
    status: 'pending',
    createdAt: now,
    nextCheckAt: now,
  });
}

/** Stores the intent's ID, by which webhooks find the payment. */
export async function recordIntentId(
  services: ServerServices,
  { id, purpose }: Pick<Payment, 'id' | 'purpose'>,
  intentId: string,
): Promise<void> {
  const batch = services.firestore.batch().update(getPaymentReference(services, id), { intentId });
  if (purpose === 'order') {
    batch.update(getCollection(services.firestore, 'orders').doc(id), { paymentRef: intentId });
  }
  await batch.commit();
}
