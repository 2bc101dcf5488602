import { SEN_PER_RINGGIT } from '@/domain/common/money';

import type { GatewayRefund, PaymentIntent } from './types';

export const CURRENCY = 'MYR';

// The fields of Airwallex's JSON that Petik reads. Amounts are in ringgit.

export interface IntentResource {
  id: string;
  merchant_order_id: string;
  amount: number;
  currency: string;
  status: string;
  client_secret?: string;
  latest_payment_attempt?: { id: string; status: string };
  created_at: string;
}

export interface RefundResource {
  id: string;
  request_id?: string;
  payment_intent_id: string;
  amount: number;
  status: GatewayRefund['status'];
  created_at: string;
}

export interface Page<T> {
  has_more: boolean;
  items?: T[];
}

export function toRinggit(amountSen: number): number {
  return amountSen / SEN_PER_RINGGIT;
}

/** Rounds, because 16.1 × 100 is not an integer in binary floating point. */
export function toSen(amountRinggit: number): number {
  return Math.round(amountRinggit * SEN_PER_RINGGIT);
}

/** Airwallex writes offsets as `+0000` or `+00:00`; ECMAScript specifies only the latter. */
export function parseTimestamp(timestamp: string): Date {
  return new Date(timestamp.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
}

export function toPaymentIntent(resource: IntentResource): PaymentIntent {
  return {
    id: resource.id,
    paymentId: resource.merchant_order_id,
    amountSen: toSen(resource.amount),
    currency: resource.currency,
    status: resource.status,
    latestAttemptStatus: resource.latest_payment_attempt?.status,
    clientSecret: resource.client_secret,
    createdAt: parseTimestamp(resource.created_at),
  };
}

export function toGatewayRefund(resource: RefundResource): GatewayRefund {
  return {
    id: resource.id,
    requestId: resource.request_id,
    intentId: resource.payment_intent_id,
    amountSen: toSen(resource.amount),
    status: resource.status,
    createdAt: parseTimestamp(resource.created_at),
  };
}
