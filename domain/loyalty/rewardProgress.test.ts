import { getRewardProgress } from './rewardProgress';
import type { Reward } from './types';

function createReward(pointsCost: number): Reward {
  return { id: `${pointsCost}`, name: 'Free drink', pointsCost, grantsItemId: 'a', active: true };
}

const rewards = [300, 80, 120].map(createReward);

test('measures progress to the cheapest reward that the points do not cover', () => {
  expect(getRewardProgress(rewards, 90)).toEqual({
    nextReward: createReward(120),
    missingPoints: 30,
    ratio: 0.75,
  });
});

test('moves on to the next reward when the points equal a cost', () => {
  expect(getRewardProgress(rewards, 120).nextReward?.pointsCost).toBe(300);
});

test('is complete when the points cover every reward', () => {
  expect(getRewardProgress(rewards, 300)).toEqual({ missingPoints: 0, ratio: 1 });
});

test('is empty without rewards', () => {
  expect(getRewardProgress([], 300)).toEqual({ missingPoints: 0, ratio: 0 });
});
