import fc from 'fast-check';
import * as logger from 'firebase-functions/logger';

import { FAULT_NAMES } from '@/dev/airwallex/faults';
import { MINUTE_MS } from '@/domain/common/time';

import { environmentOperations } from './environmentOperations';
import { enableInterleavings, recordCallsInTransactions } from './instrumentation';
import { checkInvariants } from './invariants';
import type { Operation } from './operation';
import { EXPECTED_TRANSITIONS, listTransitions, observeOrders } from './orderModel';
import { orderOperations } from './orderOperations';
import { paymentOperations } from './paymentOperations';
import { placementOperations } from './placementOperations';
import { createSimulation, isInjectedError, type Simulation } from './simulation';

jest.mock('firebase-functions/logger');

const SEED = Number(process.env.FAULT_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 600);
const SEQUENCE_LENGTH = 100;
const SEQUENCE_COUNT = Math.ceil(OPERATION_COUNT / SEQUENCE_LENGTH);
const SEQUENCE_TIMEOUT_MS = MINUTE_MS;

/** Covers the latest pickup time, the three-hour limit and the longest refund backoff. */
const RECOVERY_STEP_MINUTES = 9 * 60;
const RECOVERY_STEP_COUNT = 3;

const operation = fc.oneof(
  ...placementOperations,
  ...paymentOperations,
  ...orderOperations,
  ...environmentOperations,
);

/** Ends the faults and lets the jobs catch up. They must not depend on any further webhook. */
async function recover(simulation: Simulation): Promise<void> {
  const { server } = simulation;
  server.airwallex.faults.clear();
  simulation.interleavings.length = 0;
  simulation.openDisputes.forEach((dispute) => server.airwallex.winDispute(dispute));
  for (let stepCount = 0; stepCount < RECOVERY_STEP_COUNT; stepCount += 1) {
    server.advanceMinutes(RECOVERY_STEP_MINUTES);
    await simulation.runJobs();
    await server.runTriggers();
    server.airwallex.processRefunds();
  }
  await observeOrders(simulation);
}

/** Jobs and webhooks log an error and carry on, so a defect could otherwise go unnoticed. */
function listUnexpectedErrors(simulation: Simulation): unknown[] {
  const loggedErrors = jest.mocked(logger.error).mock.calls.map(([, error]) => error);
  return [...simulation.errors, ...loggedErrors.filter((error) => !isInjectedError(error))];
}

async function runSequence(simulation: Simulation, operations: Operation[]): Promise<void> {
  const callsInTransactions = recordCallsInTransactions(simulation);
  enableInterleavings(simulation);
  for (const { run } of operations) {
    await run(simulation);
    await observeOrders(simulation);
  }
  await recover(simulation);
  await checkInvariants(simulation);
  expect(listUnexpectedErrors(simulation)).toEqual([]);
  expect(callsInTransactions).toEqual([]);
}

async function addCounts(counts: Map<string, number>, { server, orders, faultCounts }: Simulation) {
  const cards = await server.readDocuments('giftCards');
  const increments: [string, number][] = [
    ...orders.flatMap(listTransitions).map((name): [string, number] => [name, 1]),
    ['gift card issued', cards.filter(({ status }) => status !== 'pendingPayment').length],
    ['gift card redeemed', cards.filter((card) => card.isGift && card.redeemedBy).length],
    ...Object.entries({ ...server.airwallex.faults.counts, ...faultCounts }),
  ];
  for (const [name, count] of increments) counts.set(name, (counts.get(name) ?? 0) + count);
}

it(
  `accounts for every sen over ${OPERATION_COUNT} operations with seed ${SEED}`,
  async () => {
    const counts = new Map<string, number>(
      [...EXPECTED_TRANSITIONS, ...FAULT_NAMES].map((name) => [name, 0]),
    );
    const sequence = fc.array(operation, {
      minLength: SEQUENCE_LENGTH,
      maxLength: SEQUENCE_LENGTH,
    });

    await fc.assert(
      fc.asyncProperty(sequence, async (operations) => {
        const simulation = await createSimulation();
        try {
          await runSequence(simulation, operations);
          await addCounts(counts, simulation);
        } finally {
          await simulation.server.stop();
        }
      }),
      // Shrinking would repeat a sequence of several seconds hundreds of times.
      { seed: SEED, numRuns: SEQUENCE_COUNT, unbiased: true, endOnFailure: true },
    );

    const rows = [...counts].map(([name, count]) => `${String(count).padStart(6)}  ${name}\n`);
    process.stdout.write(`Seed ${SEED}, ${OPERATION_COUNT} operations\n${rows.join('')}`);
    expect([...counts].filter(([, count]) => count === 0)).toEqual([]);
  },
  SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS,
);
