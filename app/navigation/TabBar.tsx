import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ScalePressable } from '@/components/common/ScalePressable';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { useActiveOrders } from '@/hooks/orders/useActiveOrders';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { playHaptic } from '@/services/haptics';

import type { TabRoutes } from './types';

const TAB_ICONS = {
  Home: 'home',
  Menu: 'grid',
  Orders: 'receipt',
  Rewards: 'star',
  Profile: 'person',
} as const;

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tab = t(`navigation.tabs.${name}`);
  const tone = isSelected ? 'link' : 'secondaryText';

  // Five labels cannot grow on one row, so they keep their size, as in the system's tab bars.
  return (
    <ScalePressable
      role="tab"
      aria-label={badgeCount > 0 ? t('navigation.activeOrders', { tab, count: badgeCount }) : tab}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={25}
          tone={tone}
        />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="badge" tone="onAccent" allowFontScaling={false}>
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" weight="semiBold" tone={tone} allowFontScaling={false}>
        {tab}
      </Text>
    </ScalePressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const activeOrderCount = useActiveOrders().data?.length ?? 0;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabRoutes}
          isSelected={index === state.index}
          badgeCount={route.name === 'Orders' ? activeOrderCount : 0}
          onPress={() => {
            playHaptic('selection');
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: -4,
    right: -11,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
