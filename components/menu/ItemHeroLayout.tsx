import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import type { MenuItem } from '@/domain/menu/types';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useScrollFade } from '@/hooks/theme/useScrollFade';

import { DrinkImage } from './DrinkImage';
import { DrinkTile } from './DrinkTile';

const MAX_IMAGE_SIZE = 260;
const IMAGE_HEIGHT_FRACTION = 0.3;

interface ItemHeroLayoutProps {
  item: MenuItem;
  isGreyed: boolean;
  headerAction: ReactNode;
  children: ReactNode;
}

/** A large image under a scrolling panel. The top bar fades in as the image scrolls away. */
export function ItemHeroLayout({ item, isGreyed, headerAction, children }: ItemHeroLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const imageSize = Math.min(MAX_IMAGE_SIZE, useWindowDimensions().height * IMAGE_HEIGHT_FRACTION);
  const panelAtBarOffset = imageSize - MIN_TOUCH_SIZE - spacing.md;
  const { onScroll, opacity } = useScrollFade(panelAtBarOffset - spacing.lg, panelAtBarOffset);

  return (
    <>
      <Animated.ScrollView onScroll={onScroll} scrollEventThrottle={16} bounces={false}>
        <View style={[styles.hero, { paddingTop: Math.max(top, spacing.md) }]}>
          <DrinkTile tileColor={item.tileColor} isVivid isGreyed={isGreyed} />
          <DrinkImage
            imageUrl={item.imageUrl}
            size={imageSize}
            hasTile={false}
            isGreyed={isGreyed}
          />
        </View>
        <View style={styles.panel}>{children}</View>
      </Animated.ScrollView>
      <View style={[styles.topBar, { paddingTop: top + spacing.sm }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.topBarFill, { opacity }]} />
        <IconButton
          icon="chevron-back"
          isRound
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <Animated.View aria-hidden style={[styles.topBarTitle, { opacity }]}>
          <Text variant="heading" align="center" numberOfLines={1}>
            {item.name}
          </Text>
        </Animated.View>
        {headerAction}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { alignItems: 'center', paddingBottom: radius.sheet + spacing.xs },
  panel: {
    gap: spacing.lg,
    marginTop: -radius.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  topBarFill: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  topBarTitle: { flex: 1 },
}));
