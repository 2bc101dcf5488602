import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { radius, spacing, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

/** Full-strength colours, so that staff can read the outcome from across the counter. */
const PANEL_COLORS = {
  success: { fill: 'ready', content: 'onPrimary' },
  warning: { fill: 'star', content: 'onAccent' },
  error: { fill: 'danger', content: 'onPrimary' },
  neutral: { fill: 'cameraBackground', content: 'onInverse' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface ScannerPanelProps {
  tone: keyof typeof PANEL_COLORS;
  icon: IconName;
  title: string;
  message?: string;
}

/** Covers the viewfinder. */
export function ScannerPanel({
  tone,
  icon,
  title,
  message,
  children,
}: PropsWithChildren<ScannerPanelProps>) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrow();
  const { fill, content } = PANEL_COLORS[tone];

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors[fill] }]}
      contentContainerStyle={styles.panel}
    >
      <View accessible role="alert" style={styles.summary}>
        {isNarrow ? (
          <Icon name={icon} size={64} tone={content} />
        ) : (
          <View style={[styles.halo, styles.outerHalo]}>
            <View style={styles.halo}>
              <Icon name={icon} size={80} tone={content} />
            </View>
          </View>
        )}
        <Text variant={isNarrow ? 'title' : 'pageTitle'} tone={content} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="bodyLarge" weight="semiBold" tone={content} align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  summary: { alignItems: 'center', gap: spacing.sm },
  halo: {
    width: 120,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.overlayLight,
  },
  outerHalo: { width: 164, marginBottom: spacing.md },
}));
