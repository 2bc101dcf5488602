import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/common/useRuntime';
import { playHaptic } from '@/services/haptics';

function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInBackground(state !== 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isInBackground;
}

/** Plays a haptic when the order becomes ready, and brightens the screen while its code is visible. */
export function useReadyEffects(isReady: boolean): void {
  const { display } = useServices();
  const isFocused = useIsFocused();
  // iOS applies the brightness to the whole phone, so it must not outlast the foreground.
  const isInBackground = useIsInBackground();
  const shouldBrighten = isReady && isFocused && !isInBackground;
  const wasReady = useRef(isReady);

  useEffect(() => (shouldBrighten ? display.brighten() : undefined), [display, shouldBrighten]);
  useEffect(() => {
    if (isReady && !wasReady.current) playHaptic('success');
    wasReady.current = isReady;
  }, [isReady]);
}
