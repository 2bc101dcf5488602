import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import type { Payment, PaymentFailureReason } from '@/domain/payments/types';
import { readActiveMember } from '@/functions/src/common/access';
import { prepareGiftCardIssue } from '@/functions/src/giftCards/issueGiftCard';
import { recordNotification } from '@/functions/src/notifications/recordNotification';
import { applyTransition } from '@/functions/src/orders/applyTransition';
import { requireOrder } from '@/functions/src/orders/orderRecord';
import { CURRENCY } from '@/functions/src/services/airwallex/resources';
import type { PaymentIntent } from '@/functions/src/services/airwallex/types';
import type { ServerServices } from '@/functions/src/services/types';

import { getPaymentReference, isCaptureRecorded, readPayment } from './paymentRecord';
import { recordPendingRefund } from './refundRecord';

type PaymentStatus = Payment['status'];

function matchesPayment(intent: PaymentIntent, payment: Payment): boolean {
  return intent.currency === CURRENCY && intent.amountSen === payment.amountSen;
}

async function writeFailure(
  services: ServerServices,
  transaction: Transaction,
  payment: Payment,
  failureReason: PaymentFailureReason,
): Promise<void> {
  if (payment.purpose === 'order') {
    const order = await requireOrder(services, payment.id, transaction);
    await applyTransition(services, transaction, order, {
      to: 'failed',
      by: 'system',
      failureReason,
    });
  }
  const now = services.clock.now();
  transaction.update(getPaymentReference(services, payment.id), {
    status: 'failed',
    failureReason,
    failedAt: now,
    nextCheckAt: addMilliseconds(now, MINUTE_MS),
  });
}

async function deliverPurchase(
  services: ServerServices,
  transaction: Transaction,
  payment: Payment,
): Promise<void> {
  if (payment.purpose === 'order') {
    const order = await requireOrder(services, payment.id, transaction);
    await applyTransition(services, transaction, order, { to: 'paid', by: 'system' });
  } else {
    const issueGiftCard = await prepareGiftCardIssue(services, transaction, payment.id);
    issueGiftCard();
  }
  transaction.update(getPaymentReference(services, payment.id), {
    status: 'succeeded',
    failureReason: FieldValue.delete(),
  });
}

async function refundCapture(
  services: ServerServices,
  transaction: Transaction,
  payment: Payment,
  intent: PaymentIntent,
): Promise<void> {
  const { id, purpose } = payment;
  const { amountSen } = intent;
  const reason = matchesPayment(intent, payment) ? 'latePayment' : 'amountMismatch';
  const member = await readActiveMember(services, payment.userId, transaction);
  if (payment.status === 'pending') await writeFailure(services, transaction, payment, 'declined');
  recordPendingRefund(services, transaction, {
    id,
    purpose,
    intentId: intent.id,
    amountSen,
    reason,
  });
  if (member && reason === 'latePayment') {
    const event = { kind: 'latePaymentRefunded', orderId: id, amountSen } as const;
    recordNotification(services, transaction, member.id, event);
  }
}

/** Turns a `SUCCEEDED` intent into exactly one paid order, issued gift card or pending refund. */
export function recordCapture(
  services: ServerServices,
  paymentId: string,
  intent: PaymentIntent,
): Promise<PaymentStatus> {
  return services.firestore.runTransaction(async (transaction) => {
    const payment = await readPayment(services, paymentId, transaction);
    if (isCaptureRecorded(payment)) return payment.status;

    // A failed order has released its reservations. A gift card has none, so it can be issued late.
    const isDeliverable =
      matchesPayment(intent, payment) &&
      (payment.status === 'pending' || payment.purpose === 'giftCard');
    if (isDeliverable) await deliverPurchase(services, transaction, payment);
    else await refundCapture(services, transaction, payment, intent);

    transaction.update(getPaymentReference(services, paymentId), {
      capturedAt: services.clock.now(),
      nextCheckAt: FieldValue.delete(),
    });
    return isDeliverable ? 'succeeded' : 'failed';
  });
}

/** Fails a pending payment together with its order. Returns the payment's resulting status. */
export function recordFailure(
  services: ServerServices,
  paymentId: string,
  reason: PaymentFailureReason,
): Promise<PaymentStatus> {
  return services.firestore.runTransaction(async (transaction) => {
    const payment = await readPayment(services, paymentId, transaction);
    // A concurrent request created the intent, and the member may be paying it.
    const isObsolete = reason === 'unavailable' && payment.intentId !== undefined;
    if (payment.status !== 'pending' || isObsolete) return payment.status;
    await writeFailure(services, transaction, payment, reason);
    return 'failed';
  });
}
