import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type AppTheme } from '@/constants/theme';

import { useAppTheme } from './useAppTheme';

/** Builds one style sheet per theme, and returns the hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));

  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
