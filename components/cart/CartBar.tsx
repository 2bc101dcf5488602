import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ScalePressable } from '@/components/common/ScalePressable';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { countUnits } from '@/domain/cart/cartLines';
import { formatSen } from '@/domain/common/money';
import { useCartBarMotion } from '@/hooks/cart/useCartBarMotion';
import { usePricedCart } from '@/hooks/cart/usePricedCart';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useSelectedStore } from '@/hooks/common/useCatalog';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useBottomInset } from '@/hooks/theme/useBottomInset';

/** The bottom padding that lets a list's last row scroll clear of the bar. */
export const CART_BAR_CLEARANCE = 96;
/** Keeps the bar within `CART_BAR_CLEARANCE`. Checkout shows the same text at full size. */
const TEXT_LIMITS = { maxFontSizeMultiplier: 1.4, numberOfLines: 1 };

/** Floats over a browsing screen while the cart has lines. */
export function CartBar() {
  const unitCount = useCartStore((cart) => countUnits(cart.lines));
  return unitCount > 0 ? <FilledCartBar unitCount={unitCount} /> : null;
}

function FilledCartBar({ unitCount }: { unitCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const bottom = useBottomInset() + spacing.md;
  const transform = useCartBarMotion(unitCount);
  const store = useSelectedStore();
  const cart = usePricedCart();
  const countText = t('cart.itemCount', { count: unitCount });
  const subtotalText = cart && formatSen(cart.subtotalSen);

  return (
    <Animated.View style={[styles.container, { bottom, transform }]}>
      <ScalePressable
        aria-label={[t('cart.viewCart'), countText, subtotalText].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Checkout')}
        style={styles.bar}
      >
        <View style={styles.countTile}>
          <Text variant="label" weight="extraBold" tone="onAccent" {...TEXT_LIMITS}>
            {unitCount}
          </Text>
        </View>
        <View style={styles.summary}>
          <Text variant="label" weight="bold" tone="onInverse" {...TEXT_LIMITS}>
            {store?.name ?? countText}
          </Text>
          <Text variant="secondary" tone="onInverseSecondary" {...TEXT_LIMITS}>
            {subtotalText}
          </Text>
        </View>
        <View style={styles.action}>
          <Text variant="label" weight="extraBold" tone="inverseLink" {...TEXT_LIMITS}>
            {t('cart.viewCart')}
          </Text>
          <Icon name="chevron-forward" size={16} tone="inverseLink" />
        </View>
      </ScalePressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  bar: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  countTile: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 10,
    backgroundColor: colors.accent,
  },
  summary: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
