import type { Reward } from './types';

export interface RewardProgress {
  /** The cheapest reward that `points` does not cover. Absent once it covers all of them. */
  nextReward?: Reward;
  missingPoints: number;
  /** From 0 to 1. */
  ratio: number;
}

export function getRewardProgress(rewards: Reward[], points: number): RewardProgress {
  const [nextReward] = rewards
    .filter(({ pointsCost }) => pointsCost > points)
    .sort((first, second) => first.pointsCost - second.pointsCost);
  if (!nextReward) return { missingPoints: 0, ratio: rewards.length > 0 ? 1 : 0 };
  const { pointsCost } = nextReward;
  return { nextReward, missingPoints: pointsCost - points, ratio: points / pointsCost };
}
