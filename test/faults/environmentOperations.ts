import fc from 'fast-check';

import type { InjectableFaultName } from '@/dev/airwallex/faults';

import { defineOperation, noInput } from './operation';
import { callAsPayer, isPayable } from './paymentOperations';
import { isInjectedError, type Simulation } from './simulation';

const API_FAULT_NAMES: InjectableFaultName[] = [
  'timeoutBeforeAction',
  'timeoutAfterAction',
  'tooManyRequests',
  'serverError',
  'expiredToken',
  'duplicateRequest',
];
const OTHER_FAULT_NAMES: InjectableFaultName[] = [
  'refundFailed',
  'webhookLost',
  'webhookDuplicated',
  'webhookReordered',
  'webhookLate',
  'webhookWrongSignature',
  'webhookWrongAmount',
];

/** What can happen to a payment between Airwallex's answer and the server's use of it. */
const INTERLEAVINGS = {
  async succeed({ server }: Simulation, paymentId: string) {
    if (isPayable(server.getIntent(paymentId))) await server.completePayment(paymentId);
  },
  sync: (simulation: Simulation, id: string) => callAsPayer(simulation, 'syncPayment', id),
  cancel: (simulation: Simulation, id: string) => callAsPayer(simulation, 'cancelPayment', id),
  async runJobsLater(simulation: Simulation) {
    simulation.server.advanceMinutes(15);
    await simulation.runJobs();
  },
};

const faultCount = fc.integer({ min: 1, max: 3 });

const injectApiFault = defineOperation(
  { name: 'injectApiFault', weight: 7 },
  fc.record({
    name: fc.constantFrom(...API_FAULT_NAMES),
    count: faultCount,
    target: fc.constantFrom(undefined, undefined, 'cancelIntent', 'createRefund'),
  }),
  ({ server }, { name, ...options }) => server.airwallex.faults.inject(name, options),
);

const injectOtherFault = defineOperation(
  { name: 'injectOtherFault', weight: 7 },
  fc.record({ name: fc.constantFrom(...OTHER_FAULT_NAMES), count: faultCount }),
  ({ server }, { name, count }) => server.airwallex.faults.inject(name, { count }),
);

const interleaveRequest = defineOperation(
  { name: 'interleaveRequest', weight: 5 },
  fc.constantFrom('succeed', 'sync', 'sync', 'cancel', 'runJobsLater'),
  (simulation, name) => {
    simulation.interleavings.push((paymentId) => INTERLEAVINGS[name](simulation, paymentId));
  },
);

const advanceClock = defineOperation(
  { name: 'advanceClockAndRunJobs', weight: 6 },
  fc.constantFrom(1, 1, 1, 2, 2, 5, 15, 15, 180),
  async (simulation, minutes) => {
    simulation.server.advanceMinutes(minutes);
    await simulation.runJobs();
  },
);

const runTriggers = defineOperation(
  { name: 'runTriggers', weight: 3 },
  fc.record({ isPushDown: fc.boolean() }),
  async ({ server, faultCounts }, { isPushDown }) => {
    server.pushSender.error = isPushDown ? new Error('The push service is down') : undefined;
    await server.runTriggers().catch((error: unknown) => {
      if (!isInjectedError(error)) throw error;
      if (/push/i.test(String(error))) faultCounts.pushFailure += 1;
    });
    server.pushSender.error = undefined;
  },
);

const decideRefunds = defineOperation(
  { name: 'decideRefundsAndDeliverWebhooks', weight: 4 },
  noInput,
  async ({ server }) => {
    server.airwallex.processRefunds();
    await server.deliverWebhooks();
  },
);

export const environmentOperations = [
  injectApiFault,
  injectOtherFault,
  interleaveRequest,
  advanceClock,
  runTriggers,
  decideRefunds,
];
