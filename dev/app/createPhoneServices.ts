import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { createBackend } from '@/services/backend/createBackend';
import { createDeviceServices } from '@/services/createDeviceServices';
import type { AppServices } from '@/services/types';

import { createEmulatorClient, EMULATOR_OPTIONS } from './emulatorClient';
import { createFakePush } from './fakes/push';
import { createFakeSocialSignIn } from './fakes/socialSignIn';
import { SvgStoreMap } from './fakes/SvgStoreMap';
import { startPushDelivery } from './pushDelivery';

/** The phone's own modules, with fakes only for the services that need an account. */
export function createPhoneServices(): AppServices {
  const device = createDeviceServices();
  const authPersistence = getReactNativePersistence(device.secureStorage);
  const push = createFakePush();
  startPushDelivery(push);
  return {
    ...device,
    backend: createBackend(createEmulatorClient(initializeApp(EMULATOR_OPTIONS), authPersistence)),
    push,
    socialSignIn: createFakeSocialSignIn(),
    StoreMap: SvgStoreMap,
  };
}
