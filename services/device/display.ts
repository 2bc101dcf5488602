import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { DisplayService } from './types';

const KEEP_AWAKE_TAG = 'petik';

async function maximizeBrightness(): Promise<number> {
  const previousBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  return previousBrightness;
}

/** Android overrides the brightness per window; iOS changes it for the whole phone. */
function restoreBrightness(previousBrightness: number): Promise<void> {
  return Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(previousBrightness);
}

export const display: DisplayService = {
  brighten() {
    const previousBrightness = maximizeBrightness();
    return () => void previousBrightness.then(restoreBrightness);
  },
  keepAwake() {
    const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return () => void activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG));
  },
};
