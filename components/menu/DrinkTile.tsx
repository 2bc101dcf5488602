import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/theme/useAppTheme';

/** Tile colours are pastels, which glare on a dark surface at full strength. */
const DARK_THEME_OPACITY = 0.16;

/** Fills its parent with a menu item's tile colour. */
export function DrinkTile({ tileColor }: { tileColor?: string }) {
  const { colors, isDark } = useAppTheme();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: tileColor ?? colors.tint,
          opacity: isDark && tileColor ? DARK_THEME_OPACITY : 1,
        },
      ]}
    />
  );
}
