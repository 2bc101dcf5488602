import type { SocialCredential, SocialProvider } from '@/services/socialSignIn/types';

/** `account` is the phone's Apple and Google account, and `outcome` is how their sheets end. */
export function createFakeSocialSignIn() {
  const socialSignIn = {
    availableProviders: ['apple', 'google'] as SocialProvider[],
    account: { id: 'dev-account', name: 'Priya Nair' },
    outcome: 'approved' as 'approved' | 'dismissed' | 'failed',

    async requestCredential(provider: SocialProvider): Promise<SocialCredential | null> {
      if (socialSignIn.outcome === 'failed') throw new Error(`The ${provider} sheet failed`);
      if (socialSignIn.outcome === 'dismissed') return null;
      const { id, name } = socialSignIn.account;
      // The Auth emulator accepts a JSON string as an ID token.
      const idToken = JSON.stringify({ sub: `${provider}-${id}` });
      if (provider === 'google') return { provider, idToken, name };
      return { provider, idToken, name, authorizationCode: `code-${id}` };
    },
  };
  return socialSignIn;
}
