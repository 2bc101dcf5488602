import { randomBytes } from 'node:crypto';

import type { IntentResource, RefundResource } from '@/functions/src/services/airwallex/resources';
import type { Clock } from '@/functions/src/services/types';

import type { Faults } from './faults';

export interface FakeIntent extends IntentResource {
  request_id: string;
  captured_amount: number;
  return_url?: string;
  latest_payment_attempt?: {
    id: string;
    payment_intent_id: string;
    amount: number;
    status: string;
    failure_code?: string;
  };
}

export interface FakeRefund extends RefundResource {
  currency: string;
  failure_details?: { code: string; message: string };
}

/** What the parts of the fake share. */
export interface FakeContext {
  clock: Clock;
  faults: Faults;
  emitEvent(name: string, object: { amount: number }): void;
}

/** An error response of the API. */
export class RefusalError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function generateId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

/** Airwallex's format: whole seconds, and an offset without a colon. */
export function formatTimestamp(instant: Date): string {
  return instant.toISOString().replace(/\.\d+Z$/, '+0000');
}

export function assertUnusedRequestId(resources: { request_id?: string }[], requestId: string) {
  if (resources.some((resource) => resource.request_id === requestId)) {
    throw new RefusalError(400, 'duplicate_request', `request_id ${requestId} was already used`);
  }
}
