import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useRewardOffers, useRewardsQuery, type RewardOffer } from '@/hooks/loyalty/useRewards';
import { useSelectReward } from '@/hooks/loyalty/useSelectReward';
import { showToast } from '@/state/toastStore';

import { REWARD_IMAGE_SIZE, RewardTile } from './RewardTile';
import { SectionFallback } from './SectionFallback';

const MIN_TILE_WIDTH = 136;

/** Two columns, or one where large text would not fit in two. */
function useTileWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const fullWidth = width - 2 * spacing.lg;
  const halfWidth = Math.floor((fullWidth - spacing.md) / 2);
  return halfWidth >= MIN_TILE_WIDTH * fontScale ? halfWidth : fullWidth;
}

/** `points` is undefined for a guest, who sees the rewards without their buttons. */
export function RewardCatalog({ points }: { points: number | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRewardsQuery();
  const offers = useRewardOffers();
  const tileWidth = useTileWidth();
  const isOffline = useIsOffline();
  const selectReward = useSelectReward();
  const { lines, discount } = useCartStore((state) => state);

  function redeemReward(offer: RewardOffer) {
    if (selectReward(offer)) navigation.navigate('Checkout');
    else showToast(t('loyalty.rewards.cartFull'));
  }

  function isInCart({ reward, item }: RewardOffer): boolean {
    const isSelected = discount?.kind === 'reward' && discount.rewardId === reward.id;
    return isSelected && lines.some(({ itemId }) => itemId === item.id);
  }

  if (!offers) {
    const skeleton = <CatalogSkeleton tileWidth={tileWidth} />;
    const failureTitle = t('loyalty.rewards.loadFailed');
    return <SectionFallback query={query} failureTitle={failureTitle} skeleton={skeleton} />;
  }
  if (offers.length === 0) return <NoRewards />;

  return (
    <>
      {isOffline && points !== undefined && (
        <Notice icon="cloud-offline-outline" message={t('loyalty.offlineReason')} />
      )}
      <View style={styles.grid}>
        {offers.map((offer) => (
          <RewardTile
            key={offer.reward.id}
            offer={offer}
            points={points}
            isSelected={isInCart(offer)}
            isDisabled={isOffline}
            width={tileWidth}
            onRedeem={() => redeemReward(offer)}
          />
        ))}
      </View>
      <Text variant="caption">{t('loyalty.rewards.terms')}</Text>
    </>
  );
}

function NoRewards() {
  const { t } = useTranslation();
  return (
    <Card padding={0}>
      <ListRow
        icon="leaf-outline"
        title={t('loyalty.rewards.emptyTitle')}
        subtitle={t('loyalty.rewards.emptyMessage')}
      />
    </Card>
  );
}

function CatalogSkeleton({ tileWidth }: { tileWidth: number }) {
  return (
    <SkeletonGroup style={styles.grid}>
      {[0, 1, 2, 3].map((index) => (
        <Card key={index} padding={spacing.sm} style={[styles.skeleton, { width: tileWidth }]}>
          <Skeleton height={REWARD_IMAGE_SIZE} borderRadius={radius.input} />
          <Skeleton width="70%" height={16} />
          <Skeleton width="35%" height={16} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  skeleton: { gap: spacing.md, paddingBottom: spacing.xl },
});
