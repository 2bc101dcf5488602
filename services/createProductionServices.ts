import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { createBackend } from './backend/createBackend';
import { createFirebaseClient } from './backend/firebaseClient';
import { readAppConfig } from './config';
import { createDeviceServices } from './createDeviceServices';
import { createMapboxStoreMap } from './map/createMapboxStoreMap';
import { createPushService } from './push/createPushService';
import { createSocialSignIn } from './socialSignIn/createSocialSignIn';
import type { AppServices } from './types';

export function createProductionServices(): AppServices {
  const config = readAppConfig();
  const device = createDeviceServices();
  const authPersistence = getReactNativePersistence(device.secureStorage);
  return {
    ...device,
    backend: createBackend(createFirebaseClient(initializeApp(config.firebase), authPersistence)),
    push: createPushService(),
    socialSignIn: createSocialSignIn(config.googleSignIn),
    StoreMap: createMapboxStoreMap(config.mapboxAccessToken),
  };
}
