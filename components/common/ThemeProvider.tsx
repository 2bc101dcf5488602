import Ionicons from '@expo/vector-icons/Ionicons';
import { useMemo, type ComponentProps, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '@/constants/theme';
import { createPaperTheme } from '@/constants/theme/paperTheme';
import { AppThemeContext } from '@/hooks/theme/useAppTheme';
import { ReducedMotionContext, useSystemReducedMotion } from '@/hooks/theme/useReducedMotion';

import type { IconName } from './Icon';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <Ionicons name={name as IconName} color={color} size={size} />,
};

export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const isReducedMotion = useSystemReducedMotion();

  return (
    <AppThemeContext value={theme}>
      <ReducedMotionContext value={isReducedMotion}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </ReducedMotionContext>
    </AppThemeContext>
  );
}
