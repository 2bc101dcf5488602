import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { Text } from '@/components/common/Text';
import { DrinkImage } from '@/components/menu/DrinkImage';
import { radius, spacing } from '@/constants/theme';
import { isSeasonal, isSoldOut } from '@/domain/menu/availability';
import { getCheapestSize } from '@/domain/menu/browsing';
import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { useOfferedItems } from '@/hooks/menu/useOfferedItems';

const CARD_COUNT = 4;
const CARD_GAP = 10;

/** The first year-round items on the menu that the selected store can make. */
export function EverydayDrinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, hasFailed } = useOfferedItems();
  const storeId = usePreferencesStore((preferences) => preferences.selectedStoreId);
  const cardWidth = Math.floor((useWindowDimensions().width - 2 * spacing.lg - CARD_GAP) / 2);

  if (hasFailed) return null;
  if (!items) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width={150} height={22} />
        <View style={styles.grid}>
          <Skeleton width={cardWidth} height={cardWidth} borderRadius={radius.card} />
          <Skeleton width={cardWidth} height={cardWidth} borderRadius={radius.card} />
        </View>
      </SkeletonGroup>
    );
  }
  const everydayItems = items.filter((item) => !isSeasonal(item) && !isSoldOut(item, storeId));
  if (everydayItems.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('home.everyday')} />
      <View style={styles.grid}>
        {everydayItems.slice(0, CARD_COUNT).map((item) => (
          <Card
            key={item.id}
            padding={spacing.sm}
            onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
            style={{ width: cardWidth }}
          >
            <DrinkImage
              imageUrl={item.imageUrl}
              tileColor={item.tileColor}
              size={cardWidth - 2 * spacing.sm}
            />
            <View style={styles.text}>
              <Text variant="label" weight="bold" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {item.name}
              </Text>
              <Text variant="secondary">
                {t('home.priceFrom', { priceSen: getCheapestSize(item).priceSen })}
              </Text>
            </View>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  text: { padding: spacing.xs, paddingTop: spacing.sm },
});
