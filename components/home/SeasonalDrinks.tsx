import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radius, spacing } from '@/constants/theme';
import { isSeasonal, isSoldOut } from '@/domain/menu/availability';
import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { useOfferedItems } from '@/hooks/menu/useOfferedItems';

import { SEASONAL_CARD_HEIGHT, SeasonalCard } from './SeasonalCard';

const MAX_CARD_COUNT = 6;
const MAX_CARD_WIDTH = 340;
const CARD_GAP = 10;
/** The screen margin, plus room for the edge of the next card. */
const CARD_INSET = 64;

/** The seasonal specials. Also shows the menu's loading and error states on Home. */
export function SeasonalDrinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, hasFailed, isOffline, retry } = useOfferedItems();
  const storeId = usePreferencesStore((preferences) => preferences.selectedStoreId);
  const cardWidth = Math.min(useWindowDimensions().width - CARD_INSET, MAX_CARD_WIDTH);

  if (hasFailed) {
    return (
      <Notice
        title={t('menu.loadFailed')}
        message={t(isOffline ? 'common.offlineMessage' : 'common.errorMessage')}
        actionLabel={t('common.retry')}
        onActionPress={retry}
      />
    );
  }
  if (!items) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width={120} height={22} />
        <Skeleton height={SEASONAL_CARD_HEIGHT} borderRadius={radius.banner} />
      </SkeletonGroup>
    );
  }
  const seasonalItems = items.filter(isSeasonal);
  if (seasonalItems.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('home.inSeason')}
        actionLabel={t('home.seeMenu')}
        onActionPress={() => navigation.navigate('Tabs', { screen: 'Menu' })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {seasonalItems.slice(0, MAX_CARD_COUNT).map((item) => (
          <SeasonalCard
            key={item.id}
            item={item}
            isSoldOut={isSoldOut(item, storeId)}
            width={cardWidth}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: spacing.md },
  carousel: { flexGrow: 0, marginHorizontal: -spacing.lg },
  cards: { gap: CARD_GAP, paddingHorizontal: spacing.lg },
});
