export const ILLUSTRATIONS = {
  emptyCup: require('@/assets/illustrations/empty-cup.webp') as number,
  spilledCup: require('@/assets/illustrations/spilled-cup.webp') as number,
  fruitGroup: require('@/assets/illustrations/fruit-group.webp') as number,
  giftBox: require('@/assets/illustrations/gift-box.webp') as number,
  twoCups: require('@/assets/illustrations/two-cups.webp') as number,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
