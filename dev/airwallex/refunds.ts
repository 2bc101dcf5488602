import { toRinggit, toSen } from '@/functions/src/services/airwallex/resources';

import type { IntentStore } from './intents';
import {
  assertUnusedRequestId,
  formatTimestamp,
  generateId,
  RefusalError,
  type FakeContext,
  type FakeRefund,
} from './resources';

interface RefundRequest {
  request_id: string;
  payment_intent_id: string;
  amount?: number;
}

export function createRefundStore(
  { clock, faults, emitEvent }: FakeContext,
  { intents, getIntent }: IntentStore,
) {
  const refunds: FakeRefund[] = [];
  const disputedIntentIds = new Set<string>();

  /** The sum of the intent's refunds that have not failed. */
  function getRefundedSen(intentId: string): number {
    return refunds
      .filter((refund) => refund.payment_intent_id === intentId && refund.status !== 'FAILED')
      .reduce((totalSen, refund) => totalSen + toSen(refund.amount), 0);
  }

  function getRefundableSen(intentId: string): number {
    const intent = intents.find(({ id }) => id === intentId);
    if (!intent) throw new RefusalError(400, 'resource_not_found', `No intent has ID ${intentId}`);
    if (intent.status !== 'SUCCEEDED' || disputedIntentIds.has(intentId)) {
      const message = `Intent ${intentId} is not captured, or is in dispute`;
      throw new RefusalError(400, 'invalid_status_for_operation', message);
    }
    return toSen(intent.captured_amount) - getRefundedSen(intentId);
  }

  function createRefund({ request_id, payment_intent_id, amount }: RefundRequest): FakeRefund {
    assertUnusedRequestId(refunds, request_id);
    const refundableSen = getRefundableSen(payment_intent_id);
    const amountSen = amount === undefined ? refundableSen : toSen(amount);
    if (amountSen === 0 || amountSen > refundableSen) {
      const message = `The refundable amount is ${toRinggit(refundableSen)}`;
      throw new RefusalError(400, 'amount_above_limit', message);
    }
    const refund: FakeRefund = {
      id: generateId('rfd'),
      request_id,
      payment_intent_id,
      amount: toRinggit(amountSen),
      currency: 'MYR',
      status: 'RECEIVED',
      created_at: formatTimestamp(clock.now()),
    };
    refunds.push(refund);
    emitEvent('refund.received', refund);
    return refund;
  }

  return {
    /** Oldest first. */
    refunds,
    getRefundedSen,
    createRefund,

    getRefund(refundId: string): FakeRefund {
      const refund = refunds.find(({ id }) => id === refundId);
      if (refund) return refund;
      throw new RefusalError(404, 'resource_not_found', `No refund has ID ${refundId}`);
    },

    /** The providers' answers: each `RECEIVED` refund becomes `ACCEPTED` or `FAILED`. */
    processRefunds(): void {
      for (const refund of refunds.filter(({ status }) => status === 'RECEIVED')) {
        refund.status = faults.consume('refundFailed', 'createRefund') ? 'FAILED' : 'ACCEPTED';
        if (refund.status === 'FAILED') {
          refund.failure_details = { code: 'insufficient_fund', message: 'Insufficient balance' };
        }
        emitEvent(`refund.${refund.status.toLowerCase()}`, refund);
      }
    },

    /** The operator refunds in Airwallex's dashboard: `amountSen`, or the remainder. */
    refundInDashboard(intentId: string, amountSen?: number): FakeRefund {
      const refund = createRefund({
        request_id: generateId('dashboard'),
        payment_intent_id: intentId,
        amount: amountSen === undefined ? undefined : toRinggit(amountSen),
      });
      faults.record('dashboardRefund');
      return refund;
    },

    /** The shopper disputes a captured payment. Refunds are refused until `winDispute`. */
    openDispute(intentId: string) {
      const { captured_amount: amount, currency, merchant_order_id } = getIntent(intentId);
      const dispute = {
        id: generateId('dst'),
        payment_intent_id: intentId,
        merchant_order_id,
        amount,
        currency,
        stage: 'CHARGEBACK',
        status: 'REQUIRES_RESPONSE',
        reason: { type: 'PRODUCT_NOT_RECEIVED' },
        created_at: formatTimestamp(clock.now()),
      };
      disputedIntentIds.add(intentId);
      faults.record('dispute');
      emitEvent('payment_dispute.requires_response', dispute);
      return dispute;
    },

    winDispute(dispute: { payment_intent_id: string; amount: number }): void {
      const wonDispute = { ...dispute, status: 'WON' };
      disputedIntentIds.delete(dispute.payment_intent_id);
      emitEvent('payment_dispute.won', wonDispute);
    },
  };
}

export type RefundStore = ReturnType<typeof createRefundStore>;
