import { Filter, type Transaction } from 'firebase-admin/firestore';

import { ApiFailure } from '@/domain/api';
import { normalizeCode } from '@/domain/common/codes';
import type { DocumentFields } from '@/domain/common/documents';
import { getValidValue, keepValid } from '@/domain/common/parsing';
import { MINUTE_MS } from '@/domain/common/time';
import { parseVoucher } from '@/domain/loyalty/parseVoucher';
import type { Voucher } from '@/domain/loyalty/types';
import { listCodeSpellings } from '@/domain/loyalty/voucherCodes';
import { getTypedCollection, readDocument } from '@/functions/src/common/firestore';
import { checkRateLimit, consumeRateLimit, type RateLimit } from '@/functions/src/common/rateLimit';
import type { ServerServices } from '@/functions/src/services/types';

const WRONG_CODE_LIMIT: RateLimit = {
  name: 'wrongVoucherCode',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};
const MAX_MATCH_COUNT = 20;

/** The operator writes vouchers too, so these documents are untyped until parsed. */
export function getUnparsedVouchers({ firestore }: ServerServices) {
  return getTypedCollection<DocumentFields>(firestore, 'vouchers');
}

/** Returns undefined for a voucher that does not exist or is invalid. */
async function readVoucher(
  services: ServerServices,
  transaction: Transaction,
  voucherId: string,
): Promise<Voucher | undefined> {
  const fields = await readDocument(getUnparsedVouchers(services).doc(voucherId), transaction);
  return fields && getValidValue(parseVoucher(fields));
}

/**
 * Finds the valid voucher with `typedCode` among the public ones and those of `userId`. Of several,
 * the oldest document keeps the code. `userId` undefined searches the public ones only.
 */
export async function findVoucherByCode(
  services: ServerServices,
  userId: string | undefined,
  typedCode: string,
): Promise<Voucher | undefined> {
  const normalizedCode = normalizeCode(typedCode);
  const matches = getUnparsedVouchers(services)
    .where(
      Filter.or(
        Filter.where('normalizedCode', '==', normalizedCode),
        // Finds a new voucher before its trigger has written `normalizedCode`.
        Filter.where('code', 'in', listCodeSpellings(typedCode)),
      ),
    )
    .limit(MAX_MATCH_COUNT);
  // Many members can hold a voucher with one code, so the first page may lack this member's.
  const { docs } = await matches.get();
  const mayLackOwnVoucher = userId && docs.length === MAX_MATCH_COUNT;
  const ownDocs = mayLackOwnVoucher ? (await matches.where('userId', '==', userId).get()).docs : [];
  const snapshots = [...docs, ...ownDocs].sort(
    (first, second) => first.createTime.toMillis() - second.createTime.toMillis(),
  );

  return keepValid(snapshots.map((snapshot) => parseVoucher(snapshot.data()))).find(
    (voucher) => voucher.code === normalizedCode && (!voucher.userId || voucher.userId === userId),
  );
}

/** Confirms `match`, the result of `findVoucherByCode`. A wrong code counts against a limit. */
export async function requireVoucher(
  services: ServerServices,
  transaction: Transaction,
  userId: string,
  match: Voucher | undefined,
): Promise<Voucher> {
  if (!match) {
    // Counted outside `transaction`, which the failure rolls back.
    await consumeRateLimit(services, WRONG_CODE_LIMIT, userId);
    throw new ApiFailure('voucherNotFound');
  }
  if (!match.userId) {
    // A correct guess is refused too, or the limit would not stop guessing.
    await checkRateLimit(services, transaction, WRONG_CODE_LIMIT, userId);
    return match;
  }

  // Reading it in `transaction` serialises two orders that use one personal voucher.
  const voucher = await readVoucher(services, transaction, match.id);
  if (!voucher) throw new ApiFailure('voucherNotFound');
  return voucher;
}
