import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ScalePressable } from '@/components/common/ScalePressable';
import { Text } from '@/components/common/Text';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { getOpeningStatus } from '@/domain/stores/openingHours';
import type { Store } from '@/domain/stores/types';
import { useSelectedStore, useWaitMinutes } from '@/hooks/common/useCatalog';
import { useNow } from '@/hooks/common/useNow';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

/** The selector shares a fixed header with other controls. */
const MAX_FONT_SCALE = 1.5;

function useStoreCaption(store: Store | undefined): string {
  const { t } = useTranslation();
  const now = useNow();
  const minutes = useWaitMinutes(store);
  if (!store) return t('menu.store.pickUpAt');

  const { blockedReason } = getOpeningStatus(store, now);
  return blockedReason ? t(`menu.store.${blockedReason}`) : t('menu.store.readyIn', { minutes });
}

/** The selected store and its live wait time, for a `BrandHeader`. Opens Stores. */
export function StoreSelector() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const store = useSelectedStore();
  const caption = useStoreCaption(store);
  const name = store?.name ?? t('menu.store.choose');

  return (
    <ScalePressable
      aria-label={store ? t('menu.store.change', { name, caption }) : name}
      onPress={() => navigation.navigate('Stores')}
      style={styles.selector}
    >
      <View style={styles.pin}>
        <Icon name="location" tone="onPrimary" />
      </View>
      <View style={styles.shrink}>
        <Text
          variant="caption"
          tone="onPrimary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {caption}
        </Text>
        <View style={styles.nameRow}>
          <Text
            variant="cardTitle"
            tone="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.shrink}
          >
            {name}
          </Text>
          <Icon name="chevron-down" size={15} tone="onPrimary" />
        </View>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selector: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  pin: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.overlayLight,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
}));
