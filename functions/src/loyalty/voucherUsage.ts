import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { ApiFailure } from '@/domain/api';
import { addMilliseconds, DAY_MS } from '@/domain/common/time';
import { findVoucherProblem } from '@/domain/loyalty/discounts';
import type { Voucher } from '@/domain/loyalty/types';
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

function getRedemptionReference(services: ServerServices, { voucher, userId }: VoucherUse) {
  return getRedemptions(services).doc(deriveDocumentId(voucher.id, userId));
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
    readDocument(getRedemptionReference(services, use), transaction),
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
    transaction.create(getRedemptionReference(services, use), { voucherId, orderId });
  }
}

/** Reverts `recordVoucherUse`. A personal voucher that has expired meanwhile gets 7 more days. */
export function revertVoucherUse(
  services: ServerServices,
  transaction: Transaction,
  use: VoucherUse,
  orderId: string,
): void {
  const { voucher } = use;
  if (!voucher.userId) {
    transaction.delete(getRedemptionReference(services, use));
  } else if (voucher.usedOrderId === orderId) {
    const now = services.clock.now();
    transaction.update(getUnparsedVouchers(services).doc(voucher.id), {
      usedOrderId: FieldValue.delete(),
      validTo: now >= voucher.validTo ? addMilliseconds(now, EXTENSION_MS) : undefined,
    });
  }
}
