import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

import { ScalePressable } from './ScalePressable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  padding?: number;
  isSelected?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, padding = spacing.lg, isSelected, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, { padding }, isSelected && styles.selected, style];

  if (!onPress) return <View {...props} style={cardStyle} />;
  return <ScalePressable {...props} onPress={() => onPress()} style={cardStyle} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  // An inset shadow draws the outline without moving the content, as a border would.
  selected: { boxShadow: `inset 0 0 0 1.5px ${colors.primary}` },
}));
