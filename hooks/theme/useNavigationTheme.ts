import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { FONT_FAMILIES } from '@/constants/theme';

import { useAppTheme } from './useAppTheme';

const fonts: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.extraBold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const { isDark, colors } = useAppTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts,
      colors: {
        primary: colors.link,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [isDark, colors],
  );
}
