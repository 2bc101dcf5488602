import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { AppConfig } from '@/services/config';

import type { SocialCredential, SocialSignInService } from './types';

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestAppleCredential(): Promise<SocialCredential | null> {
  // Apple signs the hash and Firebase receives the original, so a stolen token cannot be replayed.
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.FULL_NAME],
    });
    if (!identityToken) throw new Error('Sign in with Apple returned no identityToken');
    return {
      provider: 'apple',
      idToken: identityToken,
      rawNonce,
      authorizationCode: authorizationCode ?? undefined,
      name: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
    };
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

async function requestGoogleCredential(): Promise<SocialCredential | null> {
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  if (!data) return null;
  // Firebase keeps the session. Google's own would skip the account chooser at the next sign-in.
  await GoogleSignin.signOut();
  if (!data.idToken) throw new Error('Google sign-in returned no idToken; check webClientId');
  return { provider: 'google', idToken: data.idToken, name: data.user.name ?? undefined };
}

export function createSocialSignIn(googleConfig: AppConfig['googleSignIn']): SocialSignInService {
  GoogleSignin.configure(googleConfig);
  return {
    availableProviders: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    requestCredential: (provider) =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(),
  };
}
