import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, type GradientName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

interface BrandHeaderProps {
  children: ReactNode;
  /** Replaces the orange fill and its circle. */
  gradient?: GradientName;
  /** Extra bottom padding, for a card that a negative margin pulls over the header. */
  overlap?: number;
}

export function BrandHeader({ children, gradient, overlap = 0 }: BrandHeaderProps) {
  const styles = useStyles();
  const { gradients } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top + spacing.sm, paddingBottom: spacing.lg + overlap },
      ]}
    >
      {gradient ? (
        <LinearGradient colors={gradients[gradient]} style={StyleSheet.absoluteFill} />
      ) : (
        <View style={styles.circle} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  // White on the circle is below 4.5:1, so it stays in the corner, clear of small text.
  circle: {
    position: 'absolute',
    top: -90,
    left: '68%',
    width: 260,
    height: 260,
    borderRadius: radius.pill,
    backgroundColor: colors.headerCircle,
  },
}));
