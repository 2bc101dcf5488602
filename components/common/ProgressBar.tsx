import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

interface ProgressBarProps {
  /** A fraction from 0 to 1. */
  progress: number;
  label: string;
  isOnPrimary?: boolean;
}

export function ProgressBar({ progress, label, isOnPrimary }: ProgressBarProps) {
  const { colors } = useAppTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const trackColor = isOnPrimary ? colors.overlayDark : colors.border;
  const fillColor = isOnPrimary ? colors.progressOnPrimary : colors.accent;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
