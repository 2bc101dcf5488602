import { FieldValue } from 'firebase-admin/firestore';

import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import type { Payment } from '@/domain/payments/types';
import { getCollection, processEachDocument } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

import { getPaymentReference, isCaptureRecorded } from './paymentRecord';
import { isIntentClosed, reconcilePayment } from './reconcilePayment';

const MAX_CHECK_INTERVAL_MS = HOUR_MS;

// Airwallex does not document whether a bank can still debit after a cancellation.
const CLOSED_INTENT_CHECK_PERIOD_MS = HOUR_MS;

/**
 * A pending payment is checked on every run. A failed one is checked at doubling intervals until
 * its intent is captured or has been closed for long enough.
 */
async function checkPayment(services: ServerServices, payment: Payment): Promise<void> {
  const { intent } = await reconcilePayment(services, payment);
  if (!payment.failedAt || intent?.status === 'SUCCEEDED') return;

  const now = services.clock.now();
  const elapsedMs = now.getTime() - payment.failedAt.getTime();
  const isFinished =
    isCaptureRecorded(payment) ||
    (isIntentClosed(intent) && elapsedMs >= CLOSED_INTENT_CHECK_PERIOD_MS);
  const intervalMs = Math.min(Math.max(elapsedMs, MINUTE_MS), MAX_CHECK_INTERVAL_MS);
  await getPaymentReference(services, payment.id).update({
    nextCheckAt: isFinished ? FieldValue.delete() : addMilliseconds(now, intervalMs),
  });
}

/** Covers lost webhooks, the 15-minute timeout and captures that follow a failure. */
export function checkPayments(services: ServerServices): Promise<void> {
  const payments = getCollection(services.firestore, 'payments');
  return processEachDocument(
    payments.where('nextCheckAt', '<=', services.clock.now()).orderBy('nextCheckAt'),
    (payment) => checkPayment(services, payment),
  );
}
