import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/common/ThemeProvider';
import { FONT_SOURCES } from '@/constants/fonts';
import { RuntimeContext } from '@/hooks/common/useRuntime';
import type { AppServices } from '@/services/types';
import { createRuntime, restoreRuntime } from '@/state/runtime';

import { AppContent } from './AppContent';
import { CrashBoundary } from './CrashBoundary';
import { LanguageSync } from './LanguageSync';

/** Waits only for local storage and fonts, never for the network. */
export function App({ services }: { services: AppServices }) {
  const [runtime] = useState(() => createRuntime(services));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreRuntime(runtime).then(() => setIsRestored(true));
  }, [runtime]);

  useEffect(() => {
    if (!isReady) return undefined;
    SplashScreen.hide();
    return runtime.queryPersistence.startSaving();
  }, [isReady, runtime]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={runtime.translator}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <CrashBoundary>
                <AppContent />
              </CrashBoundary>
              <LanguageSync />
            </ThemeProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
