export const FAULT_NAMES = [
  // API requests
  'timeoutBeforeAction',
  'timeoutAfterAction',
  'tooManyRequests',
  'serverError',
  'expiredToken',
  'duplicateRequest',
  // Payments and refunds
  'uncancellableIntent',
  'lateSuccess',
  'refundFailed',
  // Webhooks
  'webhookLost',
  'webhookDuplicated',
  'webhookReordered',
  'webhookLate',
  'webhookWrongSignature',
  'webhookWrongAmount',
  // Actions of third parties
  'dashboardRefund',
  'dispute',
] as const;
export type FaultName = (typeof FAULT_NAMES)[number];

/** The other faults are not injected: they are counted when the situation arises. */
export type InjectableFaultName = Exclude<
  FaultName,
  'uncancellableIntent' | 'lateSuccess' | 'dashboardRefund' | 'dispute'
>;

export type ApiOperation =
  | 'createIntent'
  | 'getIntent'
  | 'listIntents'
  | 'cancelIntent'
  | 'createRefund'
  | 'getRefund'
  | 'listRefunds';

interface InjectionOptions {
  /** How many times the fault occurs. `Infinity` lasts until `clear`. */
  count?: number;
  /** Limits the fault to one API operation or one webhook event name. */
  target?: ApiOperation | `${string}.${string}`;
}

export function createFaults() {
  let injections: { name: FaultName; remainingCount: number; target?: string }[] = [];
  const counts = Object.fromEntries(FAULT_NAMES.map((name) => [name, 0])) as Record<
    FaultName,
    number
  >;

  function record(name: FaultName): void {
    counts[name] += 1;
  }

  return {
    /** How many times each fault has occurred. */
    counts,
    record,

    inject(name: InjectableFaultName, { count = 1, target }: InjectionOptions = {}): void {
      injections.push({ name, remainingCount: count, target });
    },

    /** Removes the injections that have not occurred yet. */
    clear(): void {
      injections = [];
    },

    /** Returns whether the fault `name` occurs now, and counts it if so. */
    consume(name: InjectableFaultName, target: string): boolean {
      const injection = injections.find(
        (candidate) => candidate.name === name && (candidate.target ?? target) === target,
      );
      if (!injection) return false;
      injection.remainingCount -= 1;
      injections = injections.filter(({ remainingCount }) => remainingCount > 0);
      record(name);
      return true;
    },
  };
}

export type Faults = ReturnType<typeof createFaults>;
