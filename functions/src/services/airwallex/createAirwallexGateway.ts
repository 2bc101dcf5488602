import { randomUUID } from 'node:crypto';

import type { Clock } from '@/functions/src/services/types';

import type { AirwallexConfig } from './config';
import { createHttpClient, hasErrorCode } from './httpClient';
import { renderLauncherPage } from './launcherPage';
import {
  CURRENCY,
  toGatewayRefund,
  toPaymentIntent,
  toRinggit,
  type IntentResource,
  type RefundResource,
} from './resources';
import type { PaymentGateway, TimeRange } from './types';
import { parseWebhook } from './webhook';

const STATEMENT_DESCRIPTOR = 'Petik';
const CANCEL_REFUSAL_CODES = [
  'invalid_status_for_operation',
  'provider_declined',
  'issuer_declined',
];

function toRangeFilter({ from, to }: TimeRange) {
  return { from_created_at: from.toISOString(), to_created_at: to.toISOString() };
}

/** `getConfig` is called on use, because secrets have no value during deployment. */
export function createAirwallexGateway(
  getConfig: () => AirwallexConfig,
  clock: Clock,
): PaymentGateway {
  const client = createHttpClient(getConfig, clock);

  const gateway: PaymentGateway = {
    async createIntent({ paymentId, amountSen, returnUrl }) {
      try {
        const resource = await client.post<IntentResource>('/payment_intents/create', {
          request_id: paymentId,
          merchant_order_id: paymentId,
          amount: toRinggit(amountSen),
          currency: CURRENCY,
          descriptor: STATEMENT_DESCRIPTOR,
          return_url: returnUrl,
        });
        return toPaymentIntent(resource);
      } catch (error) {
        const original =
          hasErrorCode(error, 'duplicate_request') && (await gateway.findIntent(paymentId));
        if (!original) throw error;
        return original;
      }
    },

    async findIntent(paymentId) {
      const [match] = await client.listAll<IntentResource>('/payment_intents', {
        merchant_order_id: paymentId,
      });
      // Only create and retrieve return `client_secret`.
      return match && gateway.getIntent(match.id);
    },

    async getIntent(intentId) {
      const path = `/payment_intents/${encodeURIComponent(intentId)}`;
      return toPaymentIntent(await client.get<IntentResource>(path));
    },

    async cancelIntent(intentId) {
      const path = `/payment_intents/${encodeURIComponent(intentId)}/cancel`;
      try {
        // Cancelling twice is harmless, whereas a fixed `request_id` would make one refusal final.
        const resource = await client.post<IntentResource>(path, { request_id: randomUUID() });
        return toPaymentIntent(resource);
      } catch (error) {
        if (!hasErrorCode(error, 'duplicate_request', ...CANCEL_REFUSAL_CODES)) throw error;
        return gateway.getIntent(intentId);
      }
    },

    async listIntents(range) {
      const filter = toRangeFilter(range);
      return (await client.listAll<IntentResource>('/payment_intents', filter)).map(
        toPaymentIntent,
      );
    },

    async createRefund({ requestId, intentId, amountSen }) {
      try {
        const resource = await client.post<RefundResource>('/refunds/create', {
          request_id: requestId,
          payment_intent_id: intentId,
          amount: toRinggit(amountSen),
        });
        return toGatewayRefund(resource);
      } catch (error) {
        if (!hasErrorCode(error, 'duplicate_request')) throw error;
        const refunds = await gateway.listRefunds({ intentId });
        const original = refunds.find((refund) => refund.requestId === requestId);
        if (!original) throw error;
        return original;
      }
    },

    async listRefunds(criteria) {
      const filter =
        'intentId' in criteria ? { payment_intent_id: criteria.intentId } : toRangeFilter(criteria);
      return (await client.listAll<RefundResource>('/refunds', filter)).map(toGatewayRefund);
    },

    parseWebhook: (request) => parseWebhook(getConfig().webhookSecret, request),
    renderLauncherPage: (session) => renderLauncherPage(getConfig(), session),
  };
  return gateway;
}
