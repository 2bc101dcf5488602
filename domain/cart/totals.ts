import { SEN_PER_RINGGIT } from '@/domain/common/money';
import type { OrderTotals } from '@/domain/orders/types';

export const MINIMUM_CHARGE_SEN = 200;

interface TotalsInput {
  subtotalSen: number;
  discountSen: number;
  giftBalanceSen: number;
}

/** Splits the total between gift balance and payment, using less balance to reach RM2. */
export function calculateTotals(input: TotalsInput): OrderTotals {
  const discountSen = Math.min(input.discountSen, input.subtotalSen);
  const totalSen = input.subtotalSen - discountSen;
  const remainderSen = Math.max(0, totalSen - input.giftBalanceSen);
  const paidSen =
    remainderSen === 0 ? 0 : Math.min(totalSen, Math.max(remainderSen, MINIMUM_CHARGE_SEN));
  return {
    subtotalSen: input.subtotalSen,
    discountSen,
    giftAppliedSen: totalSen - paidSen,
    paidSen,
  };
}

/** How much must be added to the cart before the payment reaches the minimum charge. */
export function getMinimumChargeShortfallSen({ paidSen }: OrderTotals): number {
  return paidSen > 0 && paidSen < MINIMUM_CHARGE_SEN ? MINIMUM_CHARGE_SEN - paidSen : 0;
}

export function calculatePointsEarned({ paidSen, giftAppliedSen }: OrderTotals): number {
  return Math.floor((paidSen + giftAppliedSen) / SEN_PER_RINGGIT);
}
