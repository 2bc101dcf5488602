import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES, type AppTheme } from './index';

const fonts = configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } });

export function createPaperTheme({ isDark, colors }: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.border,
      error: colors.error,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.inverseLink,
    },
  };
}
