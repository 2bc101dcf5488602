import * as logger from 'firebase-functions/logger';

import type { Payment } from '@/domain/payments/types';
import type { HttpEndpoint } from '@/functions/src/common/feature';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { toSen } from '@/functions/src/services/airwallex/resources';
import type { WebhookEvent } from '@/functions/src/services/airwallex/types';
import type { ServerServices } from '@/functions/src/services/types';

import { getPaymentCollection } from './collections';
import { reconcilePayment } from './reconcilePayment';
import { recordRefundProgress } from './refundProgress';

/** An intent's ID is stored before its client secret leaves the server, so it cannot be paid first. */
async function findPayment({ firestore }: ServerServices, intentId: string | undefined) {
  if (!intentId) return undefined;
  const query = getCollection(firestore, 'payments').where('intentId', '==', intentId).limit(1);
  return (await query.get()).docs[0]?.data();
}

/** Keeps only the fields that reconciliation needs, since an event can name the cardholder. */
function recordEvent(
  { firestore, clock }: ServerServices,
  collectionName: 'disputes' | 'refundEvents',
  event: WebhookEvent,
  payment: Payment | undefined,
): Promise<void> {
  const { id: objectId, amount, status } = event.object;
  const reference = getPaymentCollection(firestore, collectionName).doc(event.id);
  return firestore.runTransaction(async (transaction) => {
    if (await readDocument(reference, transaction)) return;
    transaction.create(reference, {
      id: event.id,
      name: event.name,
      objectId: typeof objectId === 'string' ? objectId : undefined,
      intentId: event.intentId,
      paymentId: payment?.id,
      amountSen: typeof amount === 'number' ? toSen(amount) : undefined,
      status: typeof status === 'string' ? status : undefined,
      receivedAt: clock.now(),
    });
  });
}

/** These follow every new intent, before any attempt, so there is nothing to retrieve yet. */
function isCreationEvent({ name, object }: WebhookEvent): boolean {
  const names = ['payment_intent.created', 'payment_intent.requires_payment_method'];
  return names.includes(name) && !object.latest_payment_attempt;
}

/** An event only says what to retrieve: its own status and amount decide nothing. */
async function handleEvent(services: ServerServices, event: WebhookEvent): Promise<void> {
  if (isCreationEvent(event)) return;
  const payment = await findPayment(services, event.intentId);
  if (event.name.startsWith('payment_dispute.')) {
    await recordEvent(services, 'disputes', event, payment);
  } else if (event.name.startsWith('refund.')) {
    await recordEvent(services, 'refundEvents', event, payment);
    if (!payment?.intentId) return;
    const refunds = await services.paymentGateway.listRefunds({ intentId: payment.intentId });
    await recordRefundProgress(services, payment.id, refunds);
  } else if (payment) {
    await reconcilePayment(services, payment);
  }
}

/** Airwallex redelivers an event until it receives status 200. */
export const airwallexWebhook: HttpEndpoint = async (services, request, response) => {
  if (request.method !== 'POST') {
    response.status(405).set('Allow', 'POST').send('Method must be POST');
    return;
  }
  const event = services.paymentGateway.parseWebhook({
    rawBody: request.rawBody,
    timestamp: request.get('x-timestamp'),
    signature: request.get('x-signature'),
  });
  if (!event) {
    response.status(400).send('Invalid x-signature or body');
    return;
  }

  try {
    await handleEvent(services, event);
    response.status(200).send('OK');
  } catch (error) {
    logger.error(`Handling webhook ${event.id} (${event.name}) failed`, error);
    response.status(500).send('Event was not processed');
  }
};
