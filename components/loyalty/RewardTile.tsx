import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { DrinkImage } from '@/components/menu/DrinkImage';
import { DrinkTile } from '@/components/menu/DrinkTile';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import type { RewardOffer } from '@/hooks/loyalty/useRewards';

export const REWARD_IMAGE_SIZE = 116;

interface RewardTileProps {
  offer: RewardOffer;
  /** Undefined for a guest. */
  points: number | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  width: number;
  onRedeem(): void;
}

export function RewardTile(props: RewardTileProps) {
  const { t } = useTranslation();
  const { reward, item, isSoldOut } = props.offer;

  return (
    <Card padding={spacing.sm} style={{ width: props.width }}>
      <View style={styles.picture}>
        <DrinkTile tileColor={item.tileColor} />
        <DrinkImage
          imageUrl={item.imageUrl}
          size={REWARD_IMAGE_SIZE}
          hasTile={false}
          isGreyed={isSoldOut}
        />
      </View>
      <Text variant="label" weight="bold" style={styles.name}>
        {reward.name}
      </Text>
      <View style={[styles.footer, props.points !== undefined && styles.footerWithAction]}>
        <View
          accessible
          aria-label={t('loyalty.points.amount', { count: reward.pointsCost })}
          style={styles.cost}
        >
          <Icon name="star" size={15} tone="star" />
          <Text variant="label" weight="bold">
            {reward.pointsCost}
          </Text>
        </View>
        <RewardAction {...props} />
      </View>
    </Card>
  );
}

function RewardAction({ offer, points, isSelected, isDisabled, onRedeem }: RewardTileProps) {
  const { t } = useTranslation();
  if (points === undefined) return null;
  const { name, pointsCost } = offer.reward;

  if (offer.isSoldOut || points < pointsCost) {
    return (
      <Text variant="secondary" style={styles.status}>
        {offer.isSoldOut
          ? t('loyalty.rewards.soldOut')
          : t('loyalty.rewards.toGo', { missingPoints: pointsCost - points })}
      </Text>
    );
  }

  const state = isSelected ? 'selected' : 'redeem';
  return (
    <Button
      label={t(`loyalty.rewards.${state}`)}
      aria-label={t(`loyalty.rewards.${state}Label`, { name })}
      variant={isSelected ? 'secondary' : 'primary'}
      isCompact
      isDisabled={isDisabled}
      onPress={onRedeem}
    />
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', borderRadius: radius.input, overflow: 'hidden' },
  name: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  footerWithAction: { minHeight: MIN_TOUCH_SIZE },
  cost: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingLeft: spacing.xs },
  status: { paddingHorizontal: spacing.xs },
});
