import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { deepenColor } from '@/constants/theme/deepenColor';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

/** Tile colours are pastels, which glare on a dark surface at full strength. */
const DARK_THEME_OPACITY = 0.18;

interface DrinkTileProps {
  tileColor?: string;
  /** Deepens the colour towards the bottom right, for a large area. */
  isVivid?: boolean;
}

/** Fills its parent with a menu item's tile colour. */
export function DrinkTile({ tileColor, isVivid }: DrinkTileProps) {
  const { colors, isDark } = useAppTheme();
  if (!tileColor)
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.tint }]} />;

  const style = [StyleSheet.absoluteFill, isDark && { opacity: DARK_THEME_OPACITY }];
  if (!isVivid) return <View style={[style, { backgroundColor: tileColor }]} />;
  return (
    <LinearGradient
      colors={[tileColor, deepenColor(tileColor)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
    />
  );
}
