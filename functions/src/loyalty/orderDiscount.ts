import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import { ApiFailure } from '@/domain/api';
import { evaluateReward, evaluateVoucher, type DiscountResult } from '@/domain/loyalty/discounts';
import { parseReward } from '@/domain/loyalty/parseReward';
import type { Voucher } from '@/domain/loyalty/types';
import type { Order, OrderLine } from '@/domain/orders/types';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

import { requireVoucher } from './voucherLookup';
import { assertVoucherUsable, recordVoucherUse } from './voucherUsage';

export interface DiscountRequest {
  member: Member;
  orderId: string;
  lines: OrderLine[];
  voucherCode?: string;
  /** What `findVoucherByCode` returned for `voucherCode`. */
  voucherMatch?: Voucher;
  rewardId?: string;
}

export interface PreparedDiscount {
  discountSen: number;
  orderFields: Pick<Order, 'voucherId' | 'voucherCode' | 'rewardId' | 'rewardName' | 'pointsSpent'>;
  /** Marks the voucher, if any, as used. The caller deducts `orderFields.pointsSpent`. */
  reserveVoucher(): void;
}

const NO_DISCOUNT: PreparedDiscount = { discountSen: 0, orderFields: {}, reserveVoucher: () => {} };

function requireDiscountSen(result: DiscountResult): number {
  if (!result.isApplicable) throw new ApiFailure(result.reason, result.params);
  return result.discountSen;
}

async function prepareVoucherDiscount(
  services: ServerServices,
  transaction: Transaction,
  { member, orderId, lines, voucherMatch }: DiscountRequest,
): Promise<PreparedDiscount> {
  const voucher = await requireVoucher(services, transaction, member.id, voucherMatch);
  const use = { voucher, userId: member.id };
  await assertVoucherUsable(services, transaction, use);
  return {
    discountSen: requireDiscountSen(evaluateVoucher(voucher, lines, services.clock.now())),
    orderFields: { voucherId: voucher.id, voucherCode: voucher.code },
    reserveVoucher: () => recordVoucherUse(services, transaction, use, orderId),
  };
}

async function prepareRewardDiscount(
  { firestore }: ServerServices,
  { member, lines }: DiscountRequest,
  rewardId: string,
): Promise<PreparedDiscount> {
  const fields = await readDocument(getCollection(firestore, 'rewards').doc(rewardId));
  const parsed = fields && parseReward(fields);
  if (!parsed?.isValid) throw new ApiFailure('rewardUnavailable');
  const reward = parsed.value;
  return {
    ...NO_DISCOUNT,
    discountSen: requireDiscountSen(evaluateReward(reward, lines, member.points)),
    orderFields: { rewardId, rewardName: reward.name, pointsSpent: reward.pointsCost },
  };
}

/** Prices the order's voucher or reward. `request.member` must have been read in `transaction`. */
export async function prepareDiscount(
  services: ServerServices,
  transaction: Transaction,
  request: DiscountRequest,
): Promise<PreparedDiscount> {
  const { voucherCode, rewardId } = request;
  if (voucherCode && rewardId) throw new ApiFailure('oneDiscountOnly');
  if (voucherCode) return prepareVoucherDiscount(services, transaction, request);
  if (rewardId) return prepareRewardDiscount(services, request, rewardId);
  return NO_DISCOUNT;
}
