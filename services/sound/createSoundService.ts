import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { SoundService } from './types';

const NEW_ORDER_SOUND: number = require('@/assets/sounds/new-order.wav');

export function createSoundService(): SoundService {
  // Created on first use, so that a member's phone never opens an audio session.
  let player: AudioPlayer | undefined;

  async function playFromStart() {
    // A counter device may be on silent, or playing the store's music.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    player ??= createAudioPlayer(NEW_ORDER_SOUND);
    await player.seekTo(0);
    player.play();
  }

  return {
    playNewOrder() {
      // The system refuses audio during a phone call; the haptic and the card still report the order.
      playFromStart().catch(() => undefined);
    },
  };
}
