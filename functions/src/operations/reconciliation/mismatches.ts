import * as logger from 'firebase-functions/logger';

export const MISMATCH_KINDS = [
  'unknownCapture',
  'captureNotRecorded',
  'captureMissing',
  'paymentOverdue',
  'amountMismatch',
  'captureWithoutPurchase',
  'purchaseWithoutPayment',
  'refundedPurchase',
  'refundMissing',
  'refundOverdue',
  'dashboardRefund',
  'dispute',
  'orderTotals',
  'ledgerMismatch',
  'balanceMismatch',
  'checkFailed',
] as const;

export type MismatchKind = (typeof MISMATCH_KINDS)[number];

export interface Mismatch {
  kind: MismatchKind;
  /** A document path, or an Airwallex ID. */
  subject: string;
  detail: string;
}

// Per kind, so that one widespread fault hides no other. These keep a report below 1 MiB.
export const MAX_LISTED_COUNT = 50;
const MAX_DETAIL_LENGTH = 300;

/** Counts every mismatch, and lists the first `MAX_LISTED_COUNT` of each kind. */
export function summarizeMismatches(mismatches: Mismatch[]) {
  const groups = MISMATCH_KINDS.map((kind) => ({
    kind,
    matches: mismatches.filter((mismatch) => mismatch.kind === kind),
  })).filter(({ matches }) => matches.length > 0);

  return {
    mismatchCount: mismatches.length,
    mismatchCountsByKind: Object.fromEntries(
      groups.map(({ kind, matches }) => [kind, matches.length]),
    ),
    mismatches: groups
      .flatMap(({ matches }) => matches.slice(0, MAX_LISTED_COUNT))
      .map((mismatch) => ({ ...mismatch, detail: mismatch.detail.slice(0, MAX_DETAIL_LENGTH) })),
  };
}

/** Turns an error into a mismatch, so that one bad document neither stops nor escapes the report. */
export async function runCheck(
  subject: string,
  check: () => Promise<Mismatch[]>,
): Promise<Mismatch[]> {
  try {
    return await check();
  } catch (error) {
    logger.error(`Reconciling ${subject} failed`, error);
    return [{ kind: 'checkFailed', subject, detail: String(error) }];
  }
}
