import { calculateSubtotalSen } from '@/domain/cart/linePricing';
import { MERCHANDISE_CATEGORY } from '@/domain/menu/types';
import type { OrderLine } from '@/domain/orders/types';

import type { LoyaltyFailureReason } from './api';
import type { Reward, Voucher } from './types';

export type DiscountResult =
  | { isApplicable: true; discountSen: number }
  | { isApplicable: false; reason: LoyaltyFailureReason; params?: Record<string, number> };

/** Covers the size price of one unit of the most expensive of `eligibleLines`. */
function discountOneUnit(eligibleLines: OrderLine[]): DiscountResult {
  if (eligibleLines.length === 0) return { isApplicable: false, reason: 'noEligibleItem' };
  const discountSen = Math.max(...eligibleLines.map((line) => line.sizePriceSen));
  return { isApplicable: true, discountSen };
}

/** Returns why `voucher` cannot be used on any cart at `now`, if it cannot. */
export function findVoucherProblem(voucher: Voucher, now: Date): LoyaltyFailureReason | undefined {
  if (voucher.userId && voucher.usedOrderId) return 'voucherUsed';
  if (now < voucher.validFrom) return 'voucherNotStarted';
  if (now >= voucher.validTo) return 'voucherExpired';
  return undefined;
}

export function evaluateVoucher(voucher: Voucher, lines: OrderLine[], now: Date): DiscountResult {
  const problem = findVoucherProblem(voucher, now);
  if (problem) return { isApplicable: false, reason: problem };
  const subtotalSen = calculateSubtotalSen(lines);
  if (subtotalSen < voucher.minSpendSen) {
    const params = { shortfallSen: voucher.minSpendSen - subtotalSen };
    return { isApplicable: false, reason: 'minimumSpendNotMet', params };
  }

  switch (voucher.kind) {
    case 'percent':
      return { isApplicable: true, discountSen: Math.floor((subtotalSen * voucher.value) / 100) };
    case 'fixedSen':
      return { isApplicable: true, discountSen: Math.min(voucher.value, subtotalSen) };
    case 'freeItem':
      return discountOneUnit(
        lines.filter(
          (line) =>
            voucher.eligibleItemIds?.includes(line.itemId) ??
            line.category !== MERCHANDISE_CATEGORY,
        ),
      );
  }
}

export function evaluateReward(reward: Reward, lines: OrderLine[], points: number): DiscountResult {
  if (!reward.active) return { isApplicable: false, reason: 'rewardUnavailable' };
  if (points < reward.pointsCost) {
    const params = { missingPoints: reward.pointsCost - points };
    return { isApplicable: false, reason: 'notEnoughPoints', params };
  }
  return discountOneUnit(lines.filter((line) => line.itemId === reward.grantsItemId));
}
