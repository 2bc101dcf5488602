import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { formatSen } from '@/domain/common/money';
import { getCheapestSize, pickDietaryTags } from '@/domain/menu/browsing';
import {
  DIETARY_TAGS,
  MERCHANDISE_CATEGORY,
  type DietaryTag,
  type MenuItem,
} from '@/domain/menu/types';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

import { DietaryBadges } from './DietaryBadges';
import { DrinkImage } from './DrinkImage';
import { QuickAddButton } from './QuickAddButton';

interface MenuItemRowProps {
  item: MenuItem;
  isSoldOut: boolean;
}

/** Vegan implies dairy-free, so that badge gives way when all three would need a second line. */
function listRowTags(item: MenuItem): DietaryTag[] {
  const tags = pickDietaryTags(item.tags);
  return tags.length === DIETARY_TAGS.length ? tags.filter((tag) => tag !== 'dairy-free') : tags;
}

export const MenuItemRow = memo(function MenuItemRow({ item, isSoldOut }: MenuItemRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const imageSize = useIsNarrow() ? 88 : 108;
  const { priceSen, kcal } = getCheapestSize(item);
  const tone = isSoldOut ? 'secondaryText' : 'text';
  const pricePrefix = item.sizes.length > 1 ? t('menu.from') : '';
  const kcalText = item.category === MERCHANDISE_CATEGORY ? '' : t('menu.kcal', { kcal });
  const accessibleParts = [
    item.name,
    isSoldOut && t('menu.soldOut'),
    `${pricePrefix} ${formatSen(priceSen)}`.trim(),
    kcalText,
    ...pickDietaryTags(item.tags).map((tag) => t(`menu.tags.${tag}`)),
  ];

  // The add button is a sibling of the card: a screen reader cannot reach a button inside another.
  return (
    <View style={styles.row}>
      <Card
        aria-label={accessibleParts.filter(Boolean).join(', ')}
        padding={spacing.md}
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        style={styles.card}
      >
        <View style={styles.details}>
          <Text variant="cardTitle" tone={tone} numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {item.ingredients.join(', ') || item.description}
          </Text>
          <DietaryBadges tags={listRowTags(item)} isMuted={isSoldOut} />
          <View style={styles.priceLine}>
            {pricePrefix ? <Text variant="secondary">{pricePrefix}</Text> : null}
            <Text variant="cardTitle" tone={tone}>
              {formatSen(priceSen)}
            </Text>
            {kcalText ? <Text variant="secondary">{`· ${kcalText}`}</Text> : null}
          </View>
        </View>
        <View style={styles.imageArea}>
          <DrinkImage
            imageUrl={item.imageUrl}
            tileColor={item.tileColor}
            size={imageSize}
            isGreyed={isSoldOut}
          />
          {isSoldOut && (
            <View style={styles.soldOut}>
              <Badge label={t('menu.soldOut')} tone="inverse" />
            </View>
          )}
        </View>
      </Card>
      {!isSoldOut && <QuickAddButton item={item} style={styles.addButton} />}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginHorizontal: spacing.lg, marginBottom: 10 },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1, gap: 2, paddingLeft: 2 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  imageArea: { alignSelf: 'flex-end', alignItems: 'center', justifyContent: 'center' },
  soldOut: { position: 'absolute', maxWidth: '100%' },
  addButton: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    borderWidth: 3,
    borderColor: colors.surface,
  },
}));
