import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { deepenColor } from '@/constants/theme/deepenColor';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

// A pastel glares on a dark surface and turns grey when faded, so it is saturated and then faded.
const TILE_SHADES = {
  light: { startDepth: 1, endDepth: 2.6, opacity: 1 },
  dark: { startDepth: 4, endDepth: 6, opacity: 0.2 },
};

interface DrinkTileProps {
  tileColor?: string;
  /** Deepens the colour towards the bottom right, for a large area. */
  isVivid?: boolean;
  isGreyed?: boolean;
}

/** Fills its parent with a menu item's tile colour. */
export function DrinkTile({ tileColor, isVivid, isGreyed }: DrinkTileProps) {
  const { colors, isDark } = useAppTheme();
  if (!tileColor || isGreyed) {
    const backgroundColor = isGreyed ? colors.surfaceMuted : colors.tint;
    return <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
  }

  const { startDepth, endDepth, opacity } = TILE_SHADES[isDark ? 'dark' : 'light'];
  const startColor = deepenColor(tileColor, startDepth);
  if (!isVivid)
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: startColor, opacity }]} />;
  return (
    <LinearGradient
      colors={[startColor, deepenColor(tileColor, endDepth)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { opacity }]}
    />
  );
}
