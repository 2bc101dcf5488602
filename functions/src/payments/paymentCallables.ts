import { object } from 'yup';

import { ApiFailure } from '@/domain/api';
import { documentIdSchema } from '@/domain/common/api';
import type { Payment } from '@/domain/payments/types';
import { requireMember } from '@/functions/src/common/access';
import { defineCallable, type Caller } from '@/functions/src/common/feature';
import { readDocument } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

import { getPaymentReference } from './paymentRecord';
import { reconcileForMember } from './reconcilePayment';
import { startPayment } from './startPayment';

const paymentRequestSchema = object({ paymentId: documentIdSchema.required() }).noUnknown();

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
  const { status } = await reconcileForMember(services, payment, 'cancelled');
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
    const { status } = await reconcileForMember(services, payment);
    return { status };
  },
);

export const cancelPayment = defineCallable(
  paymentRequestSchema,
  (services, caller, { paymentId }) => cancelOwnPayment(services, caller, paymentId),
);
