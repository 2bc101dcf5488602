import { createDefaultSelection } from '@/domain/cart/selection';
import { useRuntime } from '@/hooks/common/useRuntime';
import { playHaptic } from '@/services/haptics';

import type { RewardOffer } from './useRewards';

/**
 * Returns the function that selects a reward for checkout and adds its item unless the cart has
 * one. That function returns false, and changes nothing, if the cart is full.
 */
export function useSelectReward(): (offer: RewardOffer) => boolean {
  const { cart } = useRuntime().stores;

  return ({ reward, item }) => {
    const { lines, addLine, setDiscount } = cart.getState();
    const hasItem = lines.some(({ itemId }) => itemId === item.id);
    if (!hasItem && !addLine({ ...createDefaultSelection(item), qty: 1 })) return false;
    setDiscount({ kind: 'reward', rewardId: reward.id });
    playHaptic('success');
    return true;
  };
}
