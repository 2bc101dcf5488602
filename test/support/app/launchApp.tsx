import { randomUUID } from 'node:crypto';

import { render } from '@testing-library/react-native';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import type { ComponentType, PropsWithChildren } from 'react';

import { App } from '@/app/App';
import { createFakeDevice } from '@/dev/app/createFakeDevice';
import { createEmulatorClient, EMULATOR_OPTIONS } from '@/dev/app/emulatorClient';
import { createMemoryStorage } from '@/dev/app/fakes/system';
import { PORTS } from '@/dev/common/addresses';
import type { CartLine } from '@/domain/orders/types';
import { createBackend, type Backend } from '@/services/backend/createBackend';
import { createCartStore } from '@/state/cartStore';
import { createPreferencesStore } from '@/state/preferencesStore';
import { auth } from '@/test/support/backend';
import { addCleanup } from '@/test/support/cleanups';
import { waitUntil } from '@/test/support/waitUntil';

import { createFakeWebView } from './fakeWebView';

/** A phone: its fakes and storage outlive a launch. */
export function createDevice() {
  return {
    ...createFakeDevice(),
    ...createFakeWebView(),
    id: randomUUID(),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
  };
}

export type Device = ReturnType<typeof createDevice>;

export interface LaunchOptions {
  device?: Device;
  /** Signs in as this user before the launch. */
  user?: { id: string };
  storeId?: string;
  cart?: CartLine[];
  ports?: Partial<typeof PORTS>;
  /** Reads another project of the Firestore emulator. */
  projectId?: string;
  wrapper?: ComponentType<PropsWithChildren>;
  /** Wraps the backend, to count calls or to lose a response. */
  wrapBackend?(backend: Backend): Backend;
}

/** Renders the whole app against the running backend, and waits for its first screen. */
export async function launchApp({
  device = createDevice(),
  user,
  storeId,
  cart,
  projectId = EMULATOR_OPTIONS.projectId,
  ...options
}: LaunchOptions = {}) {
  if (storeId)
    createPreferencesStore(device.storage).getState().update({ selectedStoreId: storeId });
  if (cart) createCartStore(device.storage).getState().setLines(cart);

  // Auth keys the stored session by the Firebase app's name.
  const firebaseApp = initializeApp({ ...EMULATOR_OPTIONS, projectId }, device.id);
  const persistence = getReactNativePersistence(device.secureStorage);
  const firebase = createEmulatorClient(firebaseApp, persistence, { ...PORTS, ...options.ports });
  const backend = createBackend(firebase);
  if (user) await backend.auth.signInWithToken(await auth.createCustomToken(user.id));

  const view = render(
    <App services={{ ...device, backend: options.wrapBackend?.(backend) ?? backend }} />,
    { wrapper: options.wrapper },
  );

  async function close() {
    if (!getApps().includes(firebaseApp)) return;
    view.unmount();
    await terminate(firebase.firestore);
    await deleteApp(firebaseApp);
  }
  addCleanup(close);

  await waitUntil(() => view.toJSON());
  if (user)
    await waitUntil(() => device.secureStorage.entries.get('petik.session')?.includes('"member":'));

  return {
    view,
    device,
    close,
    async restart(restartOptions: LaunchOptions = {}) {
      await close();
      return launchApp({ ...restartOptions, device });
    },
  };
}
