import { object } from 'yup';

import { ApiFailure } from '@/domain/api';
import { documentIdSchema } from '@/domain/common/api';
import { MINUTE_MS } from '@/domain/common/time';
import type { Payment } from '@/domain/payments/types';
import { requireMember } from '@/functions/src/common/access';
import { defineCallable, type Caller } from '@/functions/src/common/feature';
import { readDocument } from '@/functions/src/common/firestore';
import { consumeRateLimit, type RateLimit } from '@/functions/src/common/rateLimit';
import type { ServerServices } from '@/functions/src/services/types';

import { getPaymentReference, isCaptureRecorded } from './paymentRecord';
import { reconcilePayment } from './reconcilePayment';
import { startPayment } from './startPayment';

/** Protects Airwallex's request quota, which all members share. */
export const GATEWAY_REQUEST_LIMIT: RateLimit = {
  name: 'paymentGateway',
  maxCount: 120,
  windowMs: 10 * MINUTE_MS,
};

const paymentRequestSchema = object({ paymentId: documentIdSchema.required() }).noUnknown();

/** Reads the caller's payment, and counts the request if it can lead to a call to Airwallex. */
async function requireOwnPayment(
  services: ServerServices,
  caller: Caller,
  paymentId: string,
): Promise<Payment> {
  const [member, payment] = await Promise.all([
    requireMember(services, caller),
    readDocument(getPaymentReference(services, paymentId)),
  ]);
  if (payment?.userId !== member.id) throw new ApiFailure('notFound');
  if (!isCaptureRecorded(payment))
    await consumeRateLimit(services, GATEWAY_REQUEST_LIMIT, member.id);
  return payment;
}

/** Throws `paymentInProgress` if Airwallex refuses, as it does while a bank is deciding. */
export async function cancelOwnPayment(
  services: ServerServices,
  caller: Caller,
  paymentId: string,
) {
  const payment = await requireOwnPayment(services, caller, paymentId);
  if (payment.status !== 'pending') return { status: payment.status };
  const { status } = await reconcilePayment(services, payment, 'cancelled');
  if (status === 'pending') throw new ApiFailure('paymentInProgress');
  return { status };
}

export const createPayment = defineCallable(
  object({ orderId: documentIdSchema.required() }).noUnknown(),
  async (services, caller, { orderId }) => {
    const payment = await requireOwnPayment(services, caller, orderId);
    return startPayment(services, payment.id);
  },
);

export const syncPayment = defineCallable(
  paymentRequestSchema,
  async (services, caller, { paymentId }) => {
    const payment = await requireOwnPayment(services, caller, paymentId);
    const { status } = await reconcilePayment(services, payment);
    return { status };
  },
);

export const cancelPayment = defineCallable(
  paymentRequestSchema,
  (services, caller, { paymentId }) => cancelOwnPayment(services, caller, paymentId),
);
