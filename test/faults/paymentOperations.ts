import fc from 'fast-check';

import type { AttemptOutcome } from '@/dev/airwallex/intents';
import type { FakeIntent } from '@/dev/airwallex/resources';
import { HOUR_MS } from '@/domain/common/time';

import { defineOperation, elementIndex, findTarget, getElement, target } from './operation';
import { getOutcome, type Simulation } from './simulation';

const PAYMENT_CALLABLES = ['syncPayment', 'cancelPayment', 'createPayment'] as const;
type PaymentCallable = (typeof PAYMENT_CALLABLES)[number];

export function isPayable({ status }: FakeIntent): boolean {
  return status !== 'SUCCEEDED' && status !== 'CANCELLED';
}

function findIntent(
  { server }: Simulation,
  index: number,
  isMatch: (intent: FakeIntent) => boolean,
) {
  return getElement(server.airwallex.intents.filter(isMatch), index);
}

export async function callAsPayer(
  { server }: Simulation,
  name: PaymentCallable,
  paymentId: string,
) {
  const { userId } = await server.readDocument('payments', paymentId);
  const request = name === 'createPayment' ? { orderId: paymentId } : { paymentId };
  const outcome = await getOutcome(server.call(name, userId, request));
  expect(['ok', 'paymentUnavailable', 'paymentInProgress', 'paymentClosed']).toContain(outcome);
}

const submitAttempt = defineOperation(
  { name: 'submitAttempt', weight: 22 },
  fc.record({
    index: elementIndex,
    outcome: fc.oneof(
      { weight: 3, arbitrary: fc.constant<AttemptOutcome>('succeeded') },
      {
        weight: 2,
        arbitrary: fc.constantFrom<AttemptOutcome>(
          'declined',
          'expired',
          'redirected',
          'pending',
          'pending',
        ),
      },
    ),
    followUp: fc.constantFrom('webhooks', 'webhooks', 'syncPayment', 'cancelPayment', 'none'),
  }),
  async (simulation, { index, outcome, followUp }) => {
    const intent = findIntent(simulation, index, isPayable);
    if (!intent) return;
    simulation.server.airwallex.submitAttempt(intent.id, outcome);
    if (followUp === 'webhooks') await simulation.server.deliverWebhooks();
    else if (followUp !== 'none') await callAsPayer(simulation, followUp, intent.merchant_order_id);
  },
);

const callPaymentCallable = defineOperation(
  { name: 'callAsPayer', weight: 7 },
  fc.record({ name: fc.constantFrom(...PAYMENT_CALLABLES), target }),
  async (simulation, input) => {
    const payments = await simulation.server.readDocuments('payments');
    const payment = findTarget(payments, input.target, ({ status }) => status === 'pending');
    if (payment) await callAsPayer(simulation, input.name, payment.id);
  },
);

const debitCancelledIntent = defineOperation(
  { name: 'debitCancelledIntent', weight: 2 },
  elementIndex,
  async (simulation, index) => {
    const { server } = simulation;
    const intent = findIntent(simulation, index, ({ status }) => status === 'CANCELLED');
    if (!intent) return;
    // After an hour the server stops polling a cancelled intent, and a webhook may be lost.
    const { failedAt } = await server.readDocument('payments', intent.merchant_order_id);
    if (failedAt && server.clock.now().getTime() - failedAt.getTime() >= HOUR_MS) return;
    server.airwallex.succeedAfterCancellation(intent.id);
  },
);

function findRefundableIntent(simulation: Simulation, index: number) {
  const disputedIds = simulation.openDisputes.map((dispute) => dispute.payment_intent_id);
  return findIntent(
    simulation,
    index,
    ({ id, status }) =>
      status === 'SUCCEEDED' &&
      !disputedIds.includes(id) &&
      simulation.server.airwallex.getRefundedSen(id) === 0,
  );
}

const refundInDashboard = defineOperation(
  { name: 'refundInDashboard', weight: 2 },
  fc.record({ index: elementIndex, amountSen: fc.constantFrom(150, undefined) }),
  (simulation, { index, amountSen }) => {
    const intent = findRefundableIntent(simulation, index);
    if (intent) simulation.server.airwallex.refundInDashboard(intent.id, amountSen);
  },
);

const openDispute = defineOperation(
  { name: 'openDispute', weight: 1 },
  elementIndex,
  (simulation, index) => {
    const intent = findRefundableIntent(simulation, index);
    if (intent) simulation.openDisputes.push(simulation.server.airwallex.openDispute(intent.id));
  },
);

export const paymentOperations = [
  submitAttempt,
  callPaymentCallable,
  debitCancelledIntent,
  refundInDashboard,
  openDispute,
];
