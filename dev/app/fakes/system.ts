import type { Coordinates } from '@/domain/stores/types';
import type { KeyValueStorage } from '@/services/device/types';

import { createEmitter } from './emitter';
import { createFakePermission } from './permission';

const NEAR_BANGSAR: Coordinates = { lat: 3.1259, lng: 101.6749 };

export function createMemoryStorage(): KeyValueStorage & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}

/** Follows real time, from wherever `set` moves it. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(instant: Date | string) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
  };
}

export function createFakeConnectivity() {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    onChange(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      changes.emit(isConnected);
    },
  };
}

export function createFakeLifecycle() {
  const { subscribe, emit } = createEmitter();
  return { onForeground: subscribe, enterForeground: emit };
}

export function createFakeLinks() {
  const { subscribe, emit } = createEmitter<string>();
  const links = {
    openedUrls: [] as string[],
    /** Schemes that no installed app handles. */
    missingSchemes: [] as string[],
    settingsOpenCount: 0,
    async openUrl(url: string) {
      if (links.missingSchemes.some((scheme) => url.startsWith(`${scheme}:`))) {
        throw new Error(`No app handles ${url}`);
      }
      links.openedUrls.push(url);
    },
    async openSettings() {
      links.settingsOpenCount += 1;
    },
    onUrl: subscribe,
    deliverUrl: emit,
  };
  return links;
}

export function createFakeSharing() {
  const sharedTexts: string[] = [];
  const copiedTexts: string[] = [];
  return {
    sharedTexts,
    copiedTexts,
    shareText: async (message: string) => void sharedTexts.push(message),
    copyText: async (text: string) => void copiedTexts.push(text),
  };
}

export function createFakeDisplay() {
  const state = { isBrightened: false, isKeptAwake: false };
  function enable(flag: keyof typeof state) {
    state[flag] = true;
    return () => void (state[flag] = false);
  }
  return { state, brighten: () => enable('isBrightened'), keepAwake: () => enable('isKeptAwake') };
}

export function createFakeSound() {
  const sound = { playCount: 0, playNewOrder: () => void (sound.playCount += 1) };
  return sound;
}

export function createFakeLocation() {
  const location = {
    ...createFakePermission(),
    position: NEAR_BANGSAR as Coordinates | 'switchedOff' | 'neverArrives',
    async getPosition(): Promise<Coordinates> {
      if (location.position === 'switchedOff') throw new Error('Location services are disabled');
      return location.position === 'neverArrives' ? new Promise(() => {}) : location.position;
    },
  };
  return location;
}
