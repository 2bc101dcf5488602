import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from './types';

// Readable while the phone is locked, so that a launch in the background keeps the session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore rejects the colons and brackets in Firebase Auth's keys. */
function toSecureStoreKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(toSecureStoreKey(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(toSecureStoreKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(toSecureStoreKey(key), OPTIONS),
};
