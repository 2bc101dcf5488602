import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';

import type { Unsubscribe } from '@/services/device/types';

import { createProviderAuth } from './providerAuth';

export function createAuthClient(auth: Auth) {
  return {
    ...createProviderAuth(auth),
    /** Reports the restored user, then each sign-in and sign-out. */
    onUserChange(listener: (userId: string | undefined) => void): Unsubscribe {
      return onAuthStateChanged(auth, (user) => listener(user?.uid));
    },
    async signInWithToken(customToken: string): Promise<void> {
      await signInWithCustomToken(auth, customToken);
    },
    signOut: () => signOut(auth),
  };
}
