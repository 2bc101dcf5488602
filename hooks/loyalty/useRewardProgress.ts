import { useTranslation } from 'react-i18next';

import { getRewardProgress } from '@/domain/loyalty/rewardProgress';

import { useRewardOffers } from './useRewards';

/** The progress of `points` towards the next reward, and its caption in the given `wording`. */
export function useRewardProgress(points: number, wording: 'toNextReward' | 'toNamedReward') {
  const { t } = useTranslation();
  const rewards = useRewardOffers()?.map(({ reward }) => reward) ?? [];
  const { nextReward, missingPoints, ratio } = getRewardProgress(rewards, points);

  const caption = nextReward
    ? t(`loyalty.points.${wording}`, { missingPoints, name: nextReward.name })
    : t(rewards.length > 0 ? 'loyalty.points.coversAll' : 'loyalty.points.earningRule');
  return { ratio, caption };
}
