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

/** Returns the function that undoes `change`. Neither is essential, so a refusal is ignored. */
function createUndo<T>(change: Promise<T>, undo: (result: T) => Promise<void>): () => void {
  change.catch(() => undefined);
  return () => void change.then(undo).catch(() => undefined);
}

export const display: DisplayService = {
  brighten: () => createUndo(maximizeBrightness(), restoreBrightness),
  keepAwake: () =>
    createUndo(activateKeepAwakeAsync(KEEP_AWAKE_TAG), () => deactivateKeepAwake(KEEP_AWAKE_TAG)),
};
