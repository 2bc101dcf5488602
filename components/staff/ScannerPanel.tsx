import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { spacing, type ColorName } from '@/constants/theme';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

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
  const { colors } = useAppTheme();
  const { fill, content } = PANEL_COLORS[tone];

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors[fill] }]}
      contentContainerStyle={styles.panel}
    >
      <View accessible role="alert" style={styles.summary}>
        <Icon name={icon} size={72} tone={content} />
        <Text variant="pageTitle" tone={content} align="center">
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

const styles = StyleSheet.create({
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
});
