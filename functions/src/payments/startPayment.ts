import * as logger from 'firebase-functions/logger';

import { ApiFailure } from '@/domain/api';
import type { Payment } from '@/domain/payments/types';
import type { CheckoutSession, PaymentIntent } from '@/functions/src/services/airwallex/types';
import type { ServerServices } from '@/functions/src/services/types';

import { recordFailure } from './paymentOutcomes';
import { readPayment, recordIntentId } from './paymentRecord';
import { createCheckoutUrl, createReturnUrl } from './paymentUrls';
import { reconcileForMember } from './reconcilePayment';

const UNDECIDED_STATUSES = ['PENDING', 'PENDING_REVIEW', 'REQUIRES_CAPTURE'];

/**
 * Creates the payment's intent. If Airwallex cannot, fails the payment, which releases the order's
 * reservations at once, and throws `paymentUnavailable`.
 */
export async function createPaymentIntent(
  services: ServerServices,
  payment: Pick<Payment, 'id' | 'purpose' | 'amountSen'>,
): Promise<PaymentIntent> {
  const { id: paymentId, amountSen } = payment;
  const intent = await services.paymentGateway
    .createIntent({ paymentId, amountSen, returnUrl: createReturnUrl(services, paymentId) })
    .catch(async (error: unknown) => {
      logger.error(`Creating the intent of payment ${paymentId} failed`, error);
      await recordFailure(services, paymentId, 'unavailable');
      throw new ApiFailure('paymentUnavailable');
    });
  await recordIntentId(services, payment, intent.id);
  return intent;
}

async function getPayableIntent(services: ServerServices, payment: Payment) {
  if (payment.status !== 'pending') throw new ApiFailure('paymentClosed');
  if (!payment.intentId) return createPaymentIntent(services, payment);
  const { status, intent } = await reconcileForMember(services, payment);
  if (status !== 'pending' || !intent) throw new ApiFailure('paymentClosed');
  if (UNDECIDED_STATUSES.includes(intent.status)) throw new ApiFailure('paymentInProgress');
  return intent;
}

/** Throws `paymentClosed` or `paymentInProgress` if the member cannot pay now. */
export async function openCheckoutSession(
  services: ServerServices,
  paymentId: string,
): Promise<CheckoutSession> {
  const payment = await readPayment(services, paymentId);
  const { id: intentId, clientSecret } = await getPayableIntent(services, payment);
  if (!clientSecret) throw new Error(`Intent ${intentId} has no client_secret`);
  const successUrl = createReturnUrl(services, paymentId);
  return { intentId, clientSecret, method: payment.method, successUrl };
}

/** Creates or resumes the payment's intent. Fails as `openCheckoutSession` does. */
export async function startPayment(services: ServerServices, paymentId: string) {
  const { clientSecret } = await openCheckoutSession(services, paymentId);
  return { clientSecret, checkoutUrl: createCheckoutUrl(services, paymentId) };
}
