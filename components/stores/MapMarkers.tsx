import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ScalePressable } from '@/components/common/ScalePressable';
import { MIN_TOUCH_SIZE, radius } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

interface StorePinProps {
  name: string;
  isSelected: boolean;
  onPress(): void;
}

export function StorePin({ name, isSelected, onPress }: StorePinProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={t('stores.pin', { name })}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Icon name="leaf" size={isSelected ? 24 : 15} tone="onPrimary" />
      </View>
    </ScalePressable>
  );
}

export function UserPositionDot() {
  const styles = useStyles();
  return (
    <View style={[styles.target, styles.halo]}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => {
  const marker = {
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radius.pill,
  } as const;
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  return {
    target: { ...centered, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
    pin: {
      ...marker,
      ...centered,
      width: 34,
      height: 34,
      backgroundColor: colors.primary,
      boxShadow: shadows.raised,
    },
    selectedPin: { width: 52, height: 52, boxShadow: shadows.floating },
    halo: {
      borderRadius: radius.pill,
      backgroundColor: colors.mapLocationHalo,
      pointerEvents: 'none',
    },
    dot: { ...marker, width: 18, height: 18, backgroundColor: colors.mapLocation },
  };
});
