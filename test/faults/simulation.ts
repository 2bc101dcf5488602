import type { Member } from '@/domain/accounts/types';
import { ApiFailure, type FailureReason } from '@/domain/api';
import type { Order } from '@/domain/orders/types';
import { createOrderServer } from '@/test/support/orders/createOrderServer';

const INITIAL_POINTS = 220;
const INITIAL_GIFT_BALANCES_SEN = [0, 1500, 4000];

/** Other features' jobs move no money. */
const JOB_NAMES = ['checkPayments', 'retryRefunds', 'refreshDueQueues', 'closeOverdueOrders'];

/** One store, three members and the fake Airwallex, with the test's model of them. */
export async function createSimulation() {
  const server = await createOrderServer();
  // Fixed IDs make order IDs, and so the order in which jobs visit them, the same on every run.
  const members = await Promise.all(
    INITIAL_GIFT_BALANCES_SEN.map((giftBalanceSen, index) =>
      server.createMember({
        id: `member-${index}`,
        phone: `+6012345678${index}`,
        points: INITIAL_POINTS,
        giftBalanceSen,
        pushTokens: [`ios:token-${index}`],
      }),
    ),
  );
  await Promise.all([
    server.createVoucher({ id: 'PUBLIC', code: 'PUBLIC' }),
    ...members.map(({ id }) => server.createVoucher({ id, code: getPersonalCode(id), userId: id })),
  ]);
  let requestCount = 0;

  return {
    server,
    members,
    reward: await server.createReward(server.item.id),
    /** The orders as last observed. Operations predict the server's answers from them. */
    orders: [] as Order[],
    /** Each repeats a request that the server has acted on. */
    replays: [] as (() => Promise<unknown>)[],
    openDisputes: [] as ReturnType<typeof server.airwallex.openDispute>[],
    /** Each runs while the server waits for an answer from Airwallex about `paymentId`. */
    interleavings: [] as ((paymentId: string) => Promise<unknown>)[],
    /** Errors of the interleavings. */
    errors: [] as unknown[],
    /** The faults that the fake Airwallex does not count. */
    faultCounts: { interleavedRequest: 0, lostResponse: 0, pushFailure: 0 },

    createRequestId(): string {
      requestCount += 1;
      return `request-${requestCount}`;
    },

    async runJobs(): Promise<void> {
      for (const name of JOB_NAMES) await server.runJob(name);
    },
  };
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

export function getPersonalCode(userId: Member['id']): string {
  return userId.replace('-', '').toUpperCase();
}

/** An order that holds its payment, points, voucher and gift balance. */
export function isLive({ status }: Order): boolean {
  return status !== 'failed' && status !== 'cancelled';
}

/** Returns `'ok'` or the failure reason. Any other error fails the test. */
export async function getOutcome(request: Promise<unknown>): Promise<FailureReason | 'ok'> {
  try {
    await request;
    return 'ok';
  } catch (error) {
    if (error instanceof ApiFailure) return error.reason;
    throw error;
  }
}

/** True for the errors that injected faults cause. */
export function isInjectedError(error: unknown): boolean {
  return /^(AirwallexError|TypeError: fetch failed|ApiFailure: .*paymentUnavailable)|push/i.test(
    String(error),
  );
}
