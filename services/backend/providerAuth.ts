import { FirebaseError } from 'firebase/app';
import {
  GoogleAuthProvider,
  linkWithCredential,
  OAuthProvider,
  signInWithCredential,
  type Auth,
  type AuthCredential,
} from 'firebase/auth';

import { ApiFailure, type FailureReason } from '@/domain/api';
import type { SocialCredential, SocialProvider } from '@/services/socialSignIn/types';

const PROVIDER_IDS: Record<SocialProvider, string> = { apple: 'apple.com', google: 'google.com' };

const REASONS_BY_ERROR_CODE: Record<string, FailureReason> = {
  'auth/account-exists-with-different-credential': 'providerInUse',
  'auth/credential-already-in-use': 'providerInUse',
  'auth/email-already-in-use': 'providerInUse',
  'auth/network-request-failed': 'unreachable',
  'auth/user-disabled': 'accountDisabled',
};

function throwApiFailure(error: unknown): never {
  const reason = error instanceof FirebaseError ? REASONS_BY_ERROR_CODE[error.code] : undefined;
  throw new ApiFailure(reason ?? 'providerFailed');
}

function toAuthCredential(credential: SocialCredential): AuthCredential {
  if (credential.provider === 'google') return GoogleAuthProvider.credential(credential.idToken);
  const { idToken, rawNonce } = credential;
  return new OAuthProvider(PROVIDER_IDS.apple).credential({ idToken, rawNonce });
}

/** Apple and Google accounts in Firebase Auth. Each method rejects only with `ApiFailure`. */
export function createProviderAuth(auth: Auth) {
  async function requireCurrentUser() {
    await auth.authStateReady();
    if (!auth.currentUser) throw new ApiFailure('signInRequired');
    return auth.currentUser;
  }

  return {
    async signInWithProvider(credential: SocialCredential): Promise<void> {
      await signInWithCredential(auth, toAuthCredential(credential)).catch(throwApiFailure);
    },

    async linkProvider(credential: SocialCredential): Promise<void> {
      const user = await requireCurrentUser();
      await linkWithCredential(user, toAuthCredential(credential)).catch(throwApiFailure);
    },

    async getLinkedProviders(): Promise<SocialProvider[]> {
      const { providerData } = await requireCurrentUser();
      return (Object.keys(PROVIDER_IDS) as SocialProvider[]).filter((provider) =>
        providerData.some(({ providerId }) => providerId === PROVIDER_IDS[provider]),
      );
    },
  };
}
