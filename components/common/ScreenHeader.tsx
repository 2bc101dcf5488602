import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** `none` shows the large title of a tab screen. */
  navigationIcon?: 'back' | 'close' | 'none';
  onNavigationPress?: () => void;
  right?: ReactNode;
}

export function ScreenHeader({ title, navigationIcon = 'back', ...props }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      {navigationIcon !== 'none' && (
        <IconButton
          icon={navigationIcon === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${navigationIcon}`)}
          onPress={props.onNavigationPress ?? navigation.goBack}
        />
      )}
      <Text
        role="heading"
        variant={navigationIcon === 'none' ? 'pageTitle' : 'heading'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {props.right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    // Keeps the button's shadow above the body.
    zIndex: 1,
  },
  title: { flex: 1 },
});
