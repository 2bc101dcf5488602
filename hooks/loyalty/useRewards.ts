import { useMemo } from 'react';

import { parseReward } from '@/domain/loyalty/parseReward';
import type { Reward } from '@/domain/loyalty/types';
import { isInSeason, isSoldOut } from '@/domain/menu/availability';
import type { MenuItem } from '@/domain/menu/types';
import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { useMenuItemsById } from '@/hooks/common/useCatalog';
import { useLiveQuery } from '@/hooks/common/useLiveData';
import { useNow } from '@/hooks/common/useNow';
import type { QuerySource } from '@/services/backend/sources';

const REWARDS_SOURCE: QuerySource<Reward> = {
  path: 'rewards',
  where: [['active', '==', true]],
  limit: 50,
  parse: parseReward,
  isPublic: true,
  isPersisted: true,
};

export interface RewardOffer {
  reward: Reward;
  item: MenuItem;
  /** At the selected store. */
  isSoldOut: boolean;
}

export function useRewardsQuery() {
  return useLiveQuery(REWARDS_SOURCE);
}

/** The rewards whose item is on today's menu, cheapest first. Undefined while either loads. */
export function useRewardOffers(): RewardOffer[] | undefined {
  const { data: rewards } = useRewardsQuery();
  const itemsById = useMenuItemsById();
  const storeId = usePreferencesStore((state) => state.selectedStoreId);
  const now = useNow();

  return useMemo(() => {
    if (!rewards || !itemsById) return undefined;
    return rewards
      .flatMap((reward) => {
        const item = itemsById.get(reward.grantsItemId);
        if (!item || !isInSeason(item, now)) return [];
        return [{ reward, item, isSoldOut: isSoldOut(item, storeId) }];
      })
      .sort((first, second) => first.reward.pointsCost - second.reward.pointsCost);
  }, [itemsById, now, rewards, storeId]);
}
