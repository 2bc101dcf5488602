import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useAppTheme } from '@/hooks/theme/useAppTheme';

interface DividerProps {
  isDashed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ isDashed, style }: DividerProps) {
  const { colors } = useAppTheme();
  if (!isDashed) return <View style={[{ height: 1, backgroundColor: colors.border }, style]} />;

  // iOS cannot dash a single border edge.
  return (
    <View style={style}>
      <Svg width="100%" height={2}>
        <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.inputBorder} strokeDasharray="4 4" />
      </Svg>
    </View>
  );
}
