import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CART_BAR_CLEARANCE, CartBar } from '@/components/cart/CartBar';
import { BrandHeader } from '@/components/common/BrandHeader';
import { Screen } from '@/components/common/Screen';
import { EverydayDrinks } from '@/components/home/EverydayDrinks';
import { FavouritesSection } from '@/components/home/FavouritesSection';
import { Greeting } from '@/components/home/Greeting';
import { SeasonalDrinks } from '@/components/home/SeasonalDrinks';
import { ShortcutTiles } from '@/components/home/ShortcutTiles';
import { PointsSummaryCard } from '@/components/loyalty/PointsSummaryCard';
import { StoreSelector } from '@/components/menu/StoreSelector';
import { StoreStatusNotice } from '@/components/menu/StoreStatusNotice';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { ActiveOrderCards } from '@/components/orders/ActiveOrderCards';
import { ReorderCard } from '@/components/orders/ReorderCard';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useScrollFade } from '@/hooks/theme/useScrollFade';

const CARD_OVERLAP = 40;
const OVERSCROLL_HEIGHT = 600;

export function HomeScreen() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { onScroll, opacity } = useScrollFade(0, spacing.lg);

  return (
    <Screen body="fixed" statusBarStyle="light" overlay={<CartBar />}>
      <Animated.ScrollView onScroll={onScroll} scrollEventThrottle={16}>
        <View style={styles.overscrollFill} />
        <BrandHeader overlap={CARD_OVERLAP}>
          <View style={styles.headerRow}>
            <StoreSelector />
            <NotificationBell />
          </View>
          <Greeting />
        </BrandHeader>
        <View style={styles.sections}>
          <PointsSummaryCard />
          <ActiveOrderCards />
          <StoreStatusNotice />
          <SeasonalDrinks />
          <ReorderCard />
          <FavouritesSection />
          <ShortcutTiles />
          <EverydayDrinks />
        </View>
      </Animated.ScrollView>
      <Animated.View style={[styles.statusBarFill, { height: top, opacity }]} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Continues the header while iOS bounces at the top.
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.primary,
  },
  // Keeps the light status bar legible once the header has scrolled away.
  statusBarFill: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.primary },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  sections: {
    gap: spacing.md,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: CART_BAR_CLEARANCE,
  },
}));
