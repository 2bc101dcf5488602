import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { ScalePressable } from '@/components/common/ScalePressable';
import { Text } from '@/components/common/Text';
import { DrinkImage } from '@/components/menu/DrinkImage';
import { DrinkTile } from '@/components/menu/DrinkTile';
import { radius, spacing } from '@/constants/theme';
import { getCheapestSize } from '@/domain/menu/browsing';
import type { MenuItem } from '@/domain/menu/types';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

export const SEASONAL_CARD_HEIGHT = 172;

interface SeasonalCardProps {
  item: MenuItem;
  isSoldOut: boolean;
  width: number;
}

export function SeasonalCard({ item, isSoldOut, width }: SeasonalCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  // Larger text takes its room from the image.
  const imageSize = Math.min(width / 2, SEASONAL_CARD_HEIGHT) / useWindowDimensions().fontScale;
  const { priceSen } = getCheapestSize(item);

  return (
    <ScalePressable
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={[styles.card, { width }]}
    >
      <DrinkTile tileColor={item.tileColor} isVivid isGreyed={isSoldOut} />
      <View style={styles.text}>
        {isSoldOut && <Badge label={t('menu.soldOut')} tone="inverse" />}
        {!isSoldOut && item.seasonalTo ? (
          <Badge label={t('home.until', { date: item.seasonalTo })} tone="surface" />
        ) : null}
        <Text variant="section" numberOfLines={3} maxFontSizeMultiplier={1.3}>
          {item.name}
        </Text>
        {item.farmOrigin ? (
          <Text variant="caption" tone="text" numberOfLines={2}>
            {t('menu.item.grownIn', { origin: item.farmOrigin })}
          </Text>
        ) : null}
        <Text variant="label" weight="bold" style={styles.price}>
          {t('home.priceFrom', { priceSen })}
        </Text>
      </View>
      <DrinkImage imageUrl={item.imageUrl} size={imageSize} hasTile={false} isGreyed={isSoldOut} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: SEASONAL_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.banner,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  // Stretched, so that badges and prices line up from card to card.
  text: {
    flex: 1,
    alignSelf: 'stretch',
    gap: 5,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.lg,
  },
  price: { marginTop: 'auto' },
}));
