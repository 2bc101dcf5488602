import { useStore } from 'zustand';

import { ApiFailure } from '@/domain/api';
import { evaluateReward, evaluateVoucher, type DiscountResult } from '@/domain/loyalty/discounts';
import type { OrderLine } from '@/domain/orders/types';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useNow } from '@/hooks/common/useNow';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useMember } from '@/hooks/common/useSession';

import { useRewardsQuery } from './useRewards';

export interface CartDiscountState {
  discountSen: number;
  voucherCode?: string;
  rewardId?: string;
  /** Why the selected voucher or reward does not apply. The other fields are then empty. */
  problemText?: string;
  isLoading: boolean;
}

const REWARD_UNAVAILABLE: DiscountResult = { isApplicable: false, reason: 'rewardUnavailable' };

/** Previews the cart's selected voucher or reward on `lines`. The server checks it again. */
export function useCartDiscount(lines: OrderLine[]): CartDiscountState {
  const discount = useCartStore((state) => state.discount);
  const member = useMember();
  const now = useNow();
  const { data: rewards } = useRewardsQuery();
  const getFailureText = useFailureText();
  const isOrderInProgress = useStore(useRuntime().stores.checkout, (state) =>
    Boolean(state.unansweredRequestId ?? state.pendingOrderId),
  );

  function toState(result: DiscountResult, selection: Partial<CartDiscountState>) {
    if (result.isApplicable) {
      return { ...selection, discountSen: result.discountSen, isLoading: false };
    }
    const problemText = getFailureText(new ApiFailure(result.reason, result.params));
    return { discountSen: 0, problemText, isLoading: false };
  }

  if (!discount || !member) return { discountSen: 0, isLoading: false };
  if (discount.kind === 'voucher') {
    const { voucher } = discount;
    return toState(evaluateVoucher(voucher, lines, now), { voucherCode: voucher.code });
  }
  if (!rewards) return { discountSen: 0, isLoading: true };
  const reward = rewards.find(({ id }) => id === discount.rewardId);
  if (!reward) return toState(REWARD_UNAVAILABLE, {});
  // The order that this cart is placing may already have deducted the reward's points.
  const points = isOrderInProgress ? reward.pointsCost : member.points;
  return toState(evaluateReward(reward, lines, points), { rewardId: reward.id });
}
