import { initializeApp } from 'firebase/app';
import { browserSessionPersistence } from 'firebase/auth';

import { createBackend } from '@/services/backend/createBackend';
import type { KeyValueStorage } from '@/services/device/types';
import type { AppServices } from '@/services/types';

import { createFakeDevice } from './createFakeDevice';
import { createEmulatorClient, EMULATOR_OPTIONS } from './emulatorClient';
import { PaymentFrame } from './fakes/PaymentFrame';
import { createFontScaleControl } from './fakes/textSize';
import { trackListeners } from './listenerTracking';
import { startPushDelivery } from './pushDelivery';

/** Each tab is a phone of its own, so a member and staff can be signed in side by side. */
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export function createBrowserServices() {
  const firebase = createEmulatorClient(initializeApp(EMULATOR_OPTIONS), browserSessionPersistence);
  const { backend, stopListeners } = trackListeners(createBackend(firebase));
  const services = {
    ...createFakeDevice(),
    storage: tabStorage,
    secureStorage: tabStorage,
    PaymentWebView: PaymentFrame,
    backend,
  } satisfies AppServices;
  startPushDelivery(services.push);

  // The screenshot run and the browser console reach the fakes' controls here.
  Object.assign(globalThis, {
    petik: { ...services, stopListeners, setFontScale: createFontScaleControl() },
  });
  return services;
}
