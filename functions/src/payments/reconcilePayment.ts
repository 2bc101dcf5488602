import * as logger from 'firebase-functions/logger';

import { ApiFailure } from '@/domain/api';
import { MINUTE_MS } from '@/domain/common/time';
import { hasTimedOut } from '@/domain/payments/limits';
import type { Payment, PaymentFailureReason } from '@/domain/payments/types';
import { consumeRateLimit, type RateLimit } from '@/functions/src/common/rateLimit';
import type { PaymentIntent } from '@/functions/src/services/airwallex/types';
import type { ServerServices } from '@/functions/src/services/types';

import { recordCapture, recordFailure } from './paymentOutcomes';
import { isCaptureRecorded, recordIntentId } from './paymentRecord';

/** Protects Airwallex's request quota, which all members share. */
export const GATEWAY_REQUEST_LIMIT: RateLimit = {
  name: 'paymentGateway',
  maxCount: 120,
  windowMs: 10 * MINUTE_MS,
};

export interface Reconciliation {
  status: Payment['status'];
  /** Absent if Airwallex has no intent for the payment, or the capture was already recorded. */
  intent?: PaymentIntent;
}

interface IntentState {
  intent?: PaymentIntent;
  /** Why the payment should end, if it should. */
  failureReason?: PaymentFailureReason;
}

/** True if the intent cannot be paid: it is cancelled, or was never created. */
export function isIntentClosed(intent: PaymentIntent | undefined): boolean {
  return !intent || intent.status === 'CANCELLED';
}

/** Airwallex has no failed status: a failed attempt restores `REQUIRES_PAYMENT_METHOD`. */
function isDeclined({ status, latestAttemptStatus = '' }: PaymentIntent): boolean {
  return (
    ['REQUIRES_PAYMENT_METHOD', 'CANCELLED'].includes(status) &&
    ['FAILED', 'EXPIRED'].includes(latestAttemptStatus)
  );
}

function findFailureReason(payment: Payment, intent: PaymentIntent | undefined, now: Date) {
  if (payment.failureReason) return payment.failureReason;
  if (intent && isDeclined(intent)) return 'declined';
  if (hasTimedOut(payment, now)) return 'timeout';
  return intent?.status === 'CANCELLED' ? 'cancelled' : undefined;
}

/** Retrieves the intent and, if the payment should end, asks Airwallex to cancel it. */
async function resolveIntent(
  { paymentGateway, clock }: ServerServices,
  payment: Payment,
  requestedReason?: PaymentFailureReason,
): Promise<IntentState> {
  const intent = payment.intentId
    ? await paymentGateway.getIntent(payment.intentId)
    : await paymentGateway.findIntent(payment.id);
  const failureReason = findFailureReason(payment, intent, clock.now()) ?? requestedReason;
  const isOpen = intent && intent.status !== 'SUCCEEDED' && !isIntentClosed(intent);
  if (!isOpen || !failureReason) return { intent, failureReason };
  return { intent: await paymentGateway.cancelIntent(intent.id), failureReason };
}

/**
 * Retrieves the payment's intent and applies its status. Webhooks, the app and the payment job all
 * call this. Throws `paymentUnavailable` if Airwallex does not answer, unless the payment times out.
 */
export async function reconcilePayment(
  services: ServerServices,
  payment: Payment,
  requestedReason?: 'cancelled',
): Promise<Reconciliation> {
  if (isCaptureRecorded(payment)) return { status: payment.status };
  const isPending = payment.status === 'pending';
  const mustFail = isPending && hasTimedOut(payment, services.clock.now());

  const { intent, failureReason } = await resolveIntent(services, payment, requestedReason).catch(
    (error: unknown): IntentState => {
      logger.warn(`Resolving the intent of payment ${payment.id} failed`, error);
      if (!mustFail) throw new ApiFailure('paymentUnavailable');
      return { failureReason: 'timeout' };
    },
  );
  if (intent && !payment.intentId) await recordIntentId(services, payment, intent.id);

  if (intent?.status === 'SUCCEEDED') {
    return { status: await recordCapture(services, payment.id, intent), intent };
  }
  if (isPending && failureReason && (mustFail || isIntentClosed(intent))) {
    return { status: await recordFailure(services, payment.id, failureReason), intent };
  }
  return { status: payment.status, intent };
}

/** `reconcilePayment` for a request that the member can repeat, so it counts against a limit. */
export async function reconcileForMember(
  services: ServerServices,
  payment: Payment,
  requestedReason?: 'cancelled',
): Promise<Reconciliation> {
  if (!isCaptureRecorded(payment)) {
    await consumeRateLimit(services, GATEWAY_REQUEST_LIMIT, payment.userId);
  }
  return reconcilePayment(services, payment, requestedReason);
}
