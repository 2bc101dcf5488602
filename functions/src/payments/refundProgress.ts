import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Refund } from '@/domain/payments/types';
import { readActiveMember } from '@/functions/src/common/access';
import { readDocument } from '@/functions/src/common/firestore';
import { recordNotification } from '@/functions/src/notifications/recordNotification';
import type { GatewayRefund } from '@/functions/src/services/airwallex/types';
import type { ServerServices } from '@/functions/src/services/types';

import { getPaymentCollection } from './collections';
import { readPayment } from './paymentRecord';
import { copyRefundToOrder, getRefundReference } from './refundRecord';

function getFailureReference({ firestore }: ServerServices, refundId: string) {
  return getPaymentCollection(firestore, 'refundFailures').doc(refundId);
}

function sumAmountsSen(gatewayRefunds: GatewayRefund[]): number {
  return gatewayRefunds.reduce((totalSen, { amountSen }) => totalSen + amountSen, 0);
}

/** The part of `refund` that no successful or pending Airwallex refund covers. */
export function calculateUncoveredSen(refund: Refund, gatewayRefunds: GatewayRefund[]): number {
  const coveringRefunds = gatewayRefunds.filter(({ status }) => status !== 'FAILED');
  return refund.amountSen - sumAmountsSen(coveringRefunds);
}

function writeFailureReport(
  services: ServerServices,
  transaction: Transaction,
  { id, intentId, amountSen }: Refund,
  cause: string,
): void {
  transaction.set(getFailureReference(services, id), { id, intentId, amountSen, cause });
}

async function completeRefund(
  services: ServerServices,
  transaction: Transaction,
  refund: Refund,
  acceptedRefunds: GatewayRefund[],
): Promise<void> {
  const { id, amountSen } = refund;
  const payment = await readPayment(services, id);
  const member = await readActiveMember(services, payment.userId);
  transaction.update(getRefundReference(services, id), {
    status: 'completed',
    acceptedRefundIds: acceptedRefunds.map((accepted) => accepted.id),
    completedAt: services.clock.now(),
  });
  transaction.delete(getFailureReference(services, id));
  copyRefundToOrder(services, transaction, refund, 'completed');
  if (member && refund.purpose === 'order') {
    const event = { kind: 'refundCompleted', orderId: id, amountSen } as const;
    recordNotification(services, transaction, member.id, event);
  }
}

function reopenRefund(services: ServerServices, transaction: Transaction, refund: Refund): void {
  transaction.update(getRefundReference(services, refund.id), {
    status: 'pending',
    acceptedRefundIds: FieldValue.delete(),
    completedAt: FieldValue.delete(),
  });
  copyRefundToOrder(services, transaction, refund, 'pending');
}

/** Applies Airwallex's refunds of one intent: completes the refund, or reports its failure. */
export function recordRefundProgress(
  services: ServerServices,
  refundId: string,
  gatewayRefunds: GatewayRefund[],
): Promise<void> {
  const accepted = gatewayRefunds.filter(({ status }) => ['ACCEPTED', 'SETTLED'].includes(status));
  const failedIds = gatewayRefunds.filter(({ status }) => status === 'FAILED').map(({ id }) => id);

  return services.firestore.runTransaction(async (transaction) => {
    const refund = await readDocument(getRefundReference(services, refundId), transaction);
    if (!refund) return;
    if (sumAmountsSen(accepted) >= refund.amountSen) {
      if (refund.status === 'pending')
        await completeRefund(services, transaction, refund, accepted);
      return;
    }
    if (refund.status === 'completed') {
      // Without a failure among its own refunds, `gatewayRefunds` predates the completion.
      if (!refund.acceptedRefundIds?.some((id) => failedIds.includes(id))) return;
      reopenRefund(services, transaction, refund);
    }
    if (failedIds.length > 0) {
      const cause = `Airwallex refunds with status FAILED: ${failedIds.join(', ')}`;
      writeFailureReport(services, transaction, refund, cause);
    }
  });
}

/** Tells the operator that a request to Airwallex for a pending refund failed. */
export function reportRefundError(services: ServerServices, refundId: string, error: unknown) {
  return services.firestore.runTransaction(async (transaction) => {
    const refund = await readDocument(getRefundReference(services, refundId), transaction);
    if (refund?.status !== 'pending') return;
    writeFailureReport(services, transaction, refund, String(error));
  });
}
