import { createStore, type StateCreator } from 'zustand';
import { persist, type StorageValue } from 'zustand/middleware';

import { deserialize, serialize } from '@/services/cache/serialization';
import type { KeyValueStorage } from '@/services/device/types';

interface PersistenceOptions {
  name: string;
  storage: KeyValueStorage;
  /** Stored state that fails this check is discarded. */
  isValid(storedState: unknown): boolean;
}

/** Creates a store that saves each change. Call `persist.rehydrate()` before reading it. */
export function createPersistedStore<State extends object>(
  { name, storage, isValid }: PersistenceOptions,
  initialize: StateCreator<State, [['zustand/persist', unknown]]>,
) {
  return createStore<State>()(
    persist(initialize, {
      name: `petik.${name}`,
      version: 1,
      skipHydration: true,
      storage: {
        async getItem(key) {
          const text = await storage.getItem(key);
          return text === null ? null : deserialize<StorageValue<State>>(text);
        },
        setItem: (key, value) => storage.setItem(key, serialize(value)),
        removeItem: (key) => storage.removeItem(key),
      },
      merge: (stored, current) => (stored && isValid(stored) ? { ...current, ...stored } : current),
    }),
  );
}
