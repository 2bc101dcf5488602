import { createHmac } from 'node:crypto';

import { object, string } from 'yup';

import { isSameSecret } from '@/functions/src/common/secretComparison';

import type { PaymentGateway, WebhookEvent } from './types';

type WebhookRequest = Parameters<PaymentGateway['parseWebhook']>[0];

const envelopeSchema = object({
  id: string().required(),
  name: string().required(),
  data: object({
    object: object({ id: string(), payment_intent_id: string().nullable() }).required(),
  }).required(),
});

/**
 * The age of `timestamp` is not checked. Airwallex retries for three days, possibly with the
 * original timestamp, and a replay is harmless because every handler is idempotent.
 */
function hasValidSignature(secret: string, { rawBody, timestamp, signature }: WebhookRequest) {
  if (!timestamp || !signature) return false;
  const expected = createHmac('sha256', secret).update(timestamp).update(rawBody).digest('hex');
  return isSameSecret(signature, expected);
}

function parseEnvelope(rawBody: Buffer) {
  try {
    return envelopeSchema.validateSync(JSON.parse(rawBody.toString()), { strict: true });
  } catch {
    return undefined;
  }
}

export function parseWebhook(secret: string, request: WebhookRequest): WebhookEvent | undefined {
  const envelope = hasValidSignature(secret, request) && parseEnvelope(request.rawBody);
  if (!envelope) return undefined;
  const { id, name, data } = envelope;
  const intentId = name.startsWith('payment_intent.')
    ? data.object.id
    : data.object.payment_intent_id;
  return { id, name, intentId: intentId ?? undefined, object: data.object };
}
