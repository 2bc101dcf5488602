import { createAuthClient } from './authClient';
import { createCallableClient } from './callableClient';
import { createDatabaseClient } from './databaseClient';
import type { FirebaseClient } from './firebaseClient';

/** The app's only access to Firebase. */
export function createBackend(firebase: FirebaseClient) {
  return {
    auth: createAuthClient(firebase.auth),
    database: createDatabaseClient(firebase),
    call: createCallableClient(firebase.functions),
  };
}

export type Backend = ReturnType<typeof createBackend>;
