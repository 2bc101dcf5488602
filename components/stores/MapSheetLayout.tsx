import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LayoutAnimation, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/common/useIsKeyboardVisible';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useReducedMotion } from '@/hooks/theme/useReducedMotion';

interface MapSheetLayoutProps {
  map: ReactNode;
  /** Buttons along the top of the map. */
  controls: ReactNode;
  /** Gives the sheet the full height, as an open keyboard also does. */
  shouldExpand: boolean;
  children: ReactNode;
}

/** A map with a sheet over its lower edge. The sheet's handle toggles its height. */
export function MapSheetLayout({ map, controls, shouldExpand, children }: MapSheetLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  const [isExpandedByUser, setIsExpandedByUser] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isExpanded = isExpandedByUser || shouldExpand || isKeyboardVisible;
  const controlsHeight = top + MIN_TOUCH_SIZE + 2 * spacing.sm;

  function toggleHeight() {
    if (!isReducedMotion) LayoutAnimation.easeInEaseOut();
    setIsExpandedByUser(!isExpanded);
  }

  return (
    <>
      <View style={[styles.map, { height: isExpanded ? controlsHeight + radius.sheet : '41%' }]}>
        {map}
        <View style={[styles.controls, { top: top + spacing.sm }]}>{controls}</View>
      </View>
      <View style={styles.sheet}>
        <Pressable
          role="button"
          aria-label={t(isExpanded ? 'stores.collapseList' : 'stores.expandList')}
          hitSlop={spacing.md}
          onPress={toggleHeight}
          style={styles.handleTarget}
        >
          <View style={styles.handle} />
        </Pressable>
        {children}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.mapLand },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 2,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  sheet: {
    flex: 1,
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.footer,
  },
  handleTarget: { height: spacing.xxl, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
}));
