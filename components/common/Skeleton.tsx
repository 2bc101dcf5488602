import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '@/constants/theme';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block. `SkeletonGroup` animates a set of them. */
export function Skeleton({ width, height, borderRadius = radius.badge, style }: SkeletonProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[{ width, height, borderRadius, backgroundColor: colors.skeleton }, style]} />
  );
}
