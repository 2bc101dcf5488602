import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { ApiFailure } from '@/domain/api';
import type { DocumentFields } from '@/domain/common/documents';
import { getValidValue } from '@/domain/common/parsing';
import { addMilliseconds, DAY_MS } from '@/domain/common/time';
import { findVoucherProblem } from '@/domain/loyalty/discounts';
import { parseVoucher } from '@/domain/loyalty/parseVoucher';
import type { Voucher } from '@/domain/loyalty/types';
import type { Order } from '@/domain/orders/types';
import { getTypedCollection, readDocument } from '@/functions/src/common/firestore';
import { deriveDocumentId } from '@/functions/src/common/hashing';
import type { ServerServices } from '@/functions/src/services/types';

import { getUnparsedVouchers } from './voucherLookup';

const EXTENSION_MS = 7 * DAY_MS;

/** One member's use of a public voucher. A personal voucher records `usedOrderId` instead. */
interface VoucherRedemption {
  voucherId: string;
  orderId: string;
}

export interface VoucherUse {
  voucher: Voucher;
  userId: string;
}

function getRedemptions({ firestore }: ServerServices) {
  return getTypedCollection<VoucherRedemption>(firestore, 'voucherRedemptions');
}

function getRedemptionReference(services: ServerServices, voucherId: string, userId: string) {
  return getRedemptions(services).doc(deriveDocumentId(voucherId, userId));
}

async function hasReachedTotalLimit(
  services: ServerServices,
  transaction: Transaction,
  { id, totalLimit }: Voucher,
): Promise<boolean> {
  if (totalLimit === undefined) return false;
  const redemptions = getRedemptions(services).where('voucherId', '==', id);
  const aggregate = await transaction.get(redemptions.count());
  return aggregate.data().count >= totalLimit;
}

/** Throws unless the member can use the voucher now, on a cart that meets its conditions. */
export async function assertVoucherUsable(
  services: ServerServices,
  transaction: Transaction,
  use: VoucherUse,
): Promise<void> {
  const problem = findVoucherProblem(use.voucher, services.clock.now());
  if (problem) throw new ApiFailure(problem);
  if (use.voucher.userId) return;

  const [redemption, isLimitReached] = await Promise.all([
    readDocument(getRedemptionReference(services, use.voucher.id, use.userId), transaction),
    hasReachedTotalLimit(services, transaction, use.voucher),
  ]);
  if (redemption) throw new ApiFailure('voucherUsed');
  if (isLimitReached) throw new ApiFailure('voucherLimitReached');
}

export function recordVoucherUse(
  services: ServerServices,
  transaction: Transaction,
  use: VoucherUse,
  orderId: string,
): void {
  const voucherId = use.voucher.id;
  if (use.voucher.userId) {
    transaction.update(getUnparsedVouchers(services).doc(voucherId), { usedOrderId: orderId });
  } else {
    transaction.create(getRedemptionReference(services, voucherId, use.userId), {
      voucherId,
      orderId,
    });
  }
}

/** Returns a new `validTo`, 7 days from `now`, if the voucher has expired. */
function getExtendedValidTo(fields: DocumentFields, now: Date): Date | undefined {
  const voucher = getValidValue(parseVoucher({ ...fields, isExcluded: undefined }));
  return voucher && now >= voucher.validTo ? addMilliseconds(now, EXTENSION_MS) : undefined;
}

/**
 * Returns the function that reverts `recordVoucherUse` for `order`. A deleted voucher is skipped.
 * An invalid one is released too, because the operator can still correct it.
 */
export async function prepareVoucherRelease(
  services: ServerServices,
  transaction: Transaction,
  { id: orderId, userId, voucherId }: Pick<Order, 'id' | 'userId' | 'voucherId'>,
): Promise<() => void> {
  if (!voucherId) return () => {};
  const reference = getUnparsedVouchers(services).doc(voucherId);
  const fields = await readDocument(reference, transaction);
  if (!fields) return () => {};

  if (fields.usedOrderId !== orderId) {
    return () => transaction.delete(getRedemptionReference(services, voucherId, userId));
  }
  const validTo = getExtendedValidTo(fields, services.clock.now());
  return () => transaction.update(reference, { usedOrderId: FieldValue.delete(), validTo });
}
