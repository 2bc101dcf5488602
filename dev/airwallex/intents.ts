import {
  assertUnusedRequestId,
  formatTimestamp,
  generateId,
  RefusalError,
  type FakeContext,
  type FakeIntent,
} from './resources';

export const ATTEMPT_OUTCOMES = [
  'succeeded',
  'declined',
  'expired',
  'pending',
  'redirected',
] as const;
export type AttemptOutcome = (typeof ATTEMPT_OUTCOMES)[number];

interface AttemptEffect {
  intentStatus: string;
  attempt: { status: string; failure_code?: string };
  /** The `payment_attempt.*` event that precedes the event for `intentStatus`. */
  attemptEventName?: string;
}

const ATTEMPT_EFFECTS: Record<AttemptOutcome, AttemptEffect> = {
  succeeded: { intentStatus: 'SUCCEEDED', attempt: { status: 'CAPTURE_REQUESTED' } },
  declined: {
    intentStatus: 'REQUIRES_PAYMENT_METHOD',
    attempt: { status: 'FAILED', failure_code: 'authorization_failed' },
    attemptEventName: 'payment_attempt.authorization_failed',
  },
  expired: {
    intentStatus: 'REQUIRES_PAYMENT_METHOD',
    attempt: { status: 'EXPIRED' },
    attemptEventName: 'payment_attempt.expired',
  },
  pending: { intentStatus: 'PENDING', attempt: { status: 'PENDING_AUTHORIZATION' } },
  redirected: {
    intentStatus: 'REQUIRES_CUSTOMER_ACTION',
    attempt: { status: 'AUTHENTICATION_REDIRECTED' },
  },
};

type IntentRequest = Pick<
  FakeIntent,
  'request_id' | 'merchant_order_id' | 'amount' | 'currency' | 'return_url'
>;

function createStatusRefusal({ id, status }: FakeIntent) {
  return new RefusalError(400, 'invalid_status_for_operation', `Intent ${id} is ${status}`);
}

export function createIntentStore({ clock, faults, emitEvent }: FakeContext) {
  const intents: FakeIntent[] = [];
  const refusedCancellationIds = new Set<string>();

  function getIntent(intentId: string): FakeIntent {
    const intent = intents.find(({ id }) => id === intentId);
    if (!intent) throw new RefusalError(404, 'resource_not_found', `No intent has ID ${intentId}`);
    return intent;
  }

  function setStatus(intent: FakeIntent, status: string): FakeIntent {
    intent.status = status;
    emitEvent(`payment_intent.${status.toLowerCase()}`, intent);
    return intent;
  }

  function applyAttempt(intent: FakeIntent, outcome: AttemptOutcome): FakeIntent {
    const { intentStatus, attempt, attemptEventName } = ATTEMPT_EFFECTS[outcome];
    const { id: payment_intent_id, amount } = intent;
    intent.latest_payment_attempt = {
      ...attempt,
      id: generateId('att'),
      payment_intent_id,
      amount,
    };
    if (outcome === 'succeeded') intent.captured_amount = amount;
    if (attemptEventName) emitEvent(attemptEventName, intent.latest_payment_attempt);
    return setStatus(intent, intentStatus);
  }

  return {
    /** Oldest first. */
    intents,
    getIntent,

    createIntent(request: IntentRequest): FakeIntent {
      assertUnusedRequestId(intents, request.request_id);
      if (request.currency !== 'MYR') {
        throw new RefusalError(400, 'currency_not_supported', 'currency must be MYR');
      }
      const intent: FakeIntent = {
        ...request,
        id: generateId('int'),
        client_secret: generateId('secret'),
        status: 'REQUIRES_PAYMENT_METHOD',
        captured_amount: 0,
        created_at: formatTimestamp(clock.now()),
      };
      intents.push(intent);
      emitEvent('payment_intent.requires_payment_method', intent);
      return intent;
    },

    cancelIntent(intentId: string): FakeIntent {
      const intent = getIntent(intentId);
      if (intent.status.startsWith('REQUIRES_')) return setStatus(intent, 'CANCELLED');
      if (intent.status === 'PENDING') {
        faults.record('uncancellableIntent');
        refusedCancellationIds.add(intentId);
      }
      throw createStatusRefusal(intent);
    },

    /** The shopper's attempt on the hosted page, or the provider's answer to a pending one. */
    submitAttempt(intentId: string, outcome: AttemptOutcome): FakeIntent {
      const intent = getIntent(intentId);
      if (['SUCCEEDED', 'CANCELLED'].includes(intent.status)) throw createStatusRefusal(intent);
      if (outcome === 'succeeded' && refusedCancellationIds.has(intentId)) {
        faults.record('lateSuccess');
      }
      return applyAttempt(intent, outcome);
    },

    /** A bank debits the shopper although the intent was cancelled. */
    succeedAfterCancellation(intentId: string): FakeIntent {
      const intent = getIntent(intentId);
      if (intent.status !== 'CANCELLED') throw createStatusRefusal(intent);
      faults.record('lateSuccess');
      return applyAttempt(intent, 'succeeded');
    },
  };
}

export type IntentStore = ReturnType<typeof createIntentStore>;
