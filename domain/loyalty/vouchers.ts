import {
  addMilliseconds,
  DAY_MS,
  getMalaysianDate,
  getStartOfMalaysianDay,
  type IsoDate,
} from '@/domain/common/time';
import type { OrderLine } from '@/domain/orders/types';

import { evaluateVoucher, findVoucherProblem, type DiscountResult } from './discounts';
import type { Voucher } from './types';

export interface RankedVoucher {
  voucher: Voucher;
  result: DiscountResult;
}

function compareExpiry(first: Voucher, second: Voucher): number {
  return first.validTo.getTime() - second.validTo.getTime();
}

/** True for a voucher that is neither used nor expired. It may not have started yet. */
export function isVoucherActive(voucher: Voucher, now: Date): boolean {
  return findVoucherProblem(voucher, now) !== 'voucherUsed' && now < voucher.validTo;
}

/** Lists the active vouchers, the first to expire first. */
export function listActiveVouchers(vouchers: Voucher[], now: Date): Voucher[] {
  return vouchers.filter((voucher) => isVoucherActive(voucher, now)).sort(compareExpiry);
}

/** Orders the active vouchers by what they save on `lines`, then by the first to expire. */
export function rankVouchers(vouchers: Voucher[], lines: OrderLine[], now: Date): RankedVoucher[] {
  const getSavingSen = ({ result }: RankedVoucher) =>
    result.isApplicable ? result.discountSen : -1;
  return vouchers
    .filter((voucher) => isVoucherActive(voucher, now))
    .map((voucher) => ({ voucher, result: evaluateVoucher(voucher, lines, now) }))
    .sort(
      (first, second) =>
        getSavingSen(second) - getSavingSen(first) || compareExpiry(first.voucher, second.voucher),
    );
}

/** `validTo` is exclusive, so a voucher that ends at 00:00 was last valid the day before. */
export function getLastValidDate({ validTo }: Voucher): IsoDate {
  return getMalaysianDate(addMilliseconds(validTo, -1));
}

/** Returns 0 on the voucher's last valid day, 1 on the day before, and so on. */
export function countRemainingDays(voucher: Voucher, now: Date): number {
  const lastDay = getStartOfMalaysianDay(getLastValidDate(voucher));
  const today = getStartOfMalaysianDay(getMalaysianDate(now));
  return (lastDay.getTime() - today.getTime()) / DAY_MS;
}
