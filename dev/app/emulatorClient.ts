import type { FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_PROJECT_ID, LOOPBACK_HOST, PORTS } from '@/dev/common/addresses';
import { createFirebaseClient, type FirebaseClient } from '@/services/backend/firebaseClient';

export const BACKEND_HOST = process.env.EXPO_PUBLIC_BACKEND_HOST ?? LOOPBACK_HOST;
export const EMULATOR_OPTIONS = { projectId: DEV_PROJECT_ID, apiKey: 'emulator' };

export function createEmulatorClient(
  app: FirebaseApp,
  persistence: Persistence,
  ports = PORTS,
): FirebaseClient {
  const client = createFirebaseClient(app, persistence);
  connectAuthEmulator(client.auth, `http://${BACKEND_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, BACKEND_HOST, ports.firestore);
  connectFunctionsEmulator(client.functions, BACKEND_HOST, ports.functions);
  return client;
}
