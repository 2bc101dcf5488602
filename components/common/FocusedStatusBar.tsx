import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/hooks/theme/useAppTheme';

/** Sets the status bar style while its screen is focused; unfocused screens stay mounted. */
export function FocusedStatusBar({ barStyle }: { barStyle?: 'light' | 'dark' }) {
  const isFocused = useIsFocused();
  const { isDark } = useAppTheme();
  // The offline banner takes the top inset, and puts the page background behind the status bar.
  const isBehindStatusBar = useSafeAreaInsets().top > 0;
  const themeStyle = isDark ? 'light' : 'dark';

  if (!isFocused) return null;
  return <StatusBar style={barStyle && isBehindStatusBar ? barStyle : themeStyle} />;
}
