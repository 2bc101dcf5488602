import { createContext, useContext } from 'react';

import { lightTheme, type AppTheme } from '@/constants/theme';

export const AppThemeContext = createContext(lightTheme);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
