import type { Transaction } from 'firebase-admin/firestore';

import type { Payment } from '@/domain/payments/types';
import { readActiveMember } from '@/functions/src/common/access';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { getPaymentCollection } from '@/functions/src/payments/collections';
import { isCaptureRecorded } from '@/functions/src/payments/paymentRecord';
import type { PaymentIntent } from '@/functions/src/services/airwallex/types';
import type { ServerServices } from '@/functions/src/services/types';

async function readDocuments(services: ServerServices, transaction: Transaction, id: string) {
  const { firestore } = services;
  const [payment, order, giftCard, refund, refundFailure] = await Promise.all([
    readDocument(getCollection(firestore, 'payments').doc(id), transaction),
    readDocument(getCollection(firestore, 'orders').doc(id), transaction),
    readDocument(getCollection(firestore, 'giftCards').doc(id), transaction),
    readDocument(getPaymentCollection(firestore, 'refunds').doc(id), transaction),
    readDocument(getPaymentCollection(firestore, 'refundFailures').doc(id), transaction),
  ]);
  const entries = getCollection(firestore, 'ledgerEntries');
  const [{ docs }, orderOwner] = await Promise.all([
    transaction.get(
      order ? entries.where('orderId', '==', id) : entries.where('giftCardId', '==', id),
    ),
    order && readActiveMember(services, order.userId, transaction),
  ]);
  const ledgerEntries = docs.map((snapshot) => snapshot.data());
  return { payment, order, orderOwner, giftCard, refund, refundFailure, ledgerEntries };
}

/** The day's list lacks another day's intent, and can predate a capture. Both need a request. */
async function resolveIntent(
  { paymentGateway }: ServerServices,
  payment: Payment,
  listedIntents: Map<string, PaymentIntent>,
): Promise<PaymentIntent | undefined> {
  const intent = listedIntents.get(payment.intentId ?? '');
  const isCurrent = intent && (intent.status === 'SUCCEEDED' || !isCaptureRecorded(payment));
  return isCurrent ? intent : paymentGateway.findIntent(payment.id);
}

/**
 * Every record of the order or gift card `id`. Firestore is read at one instant and Airwallex after
 * it, so Airwallex can be ahead of the documents but never behind them.
 */
export async function readPurchaseRecords(
  services: ServerServices,
  id: string,
  listedIntents: Map<string, PaymentIntent>,
) {
  const documents = await services.firestore.runTransaction(
    (transaction) => readDocuments(services, transaction, id),
    { readOnly: true },
  );
  const { payment, refund } = documents;
  return {
    ...documents,
    intent: payment && (await resolveIntent(services, payment, listedIntents)),
    gatewayRefunds: refund
      ? await services.paymentGateway.listRefunds({ intentId: refund.intentId })
      : [],
  };
}

export type PurchaseRecords = Awaited<ReturnType<typeof readPurchaseRecords>>;
