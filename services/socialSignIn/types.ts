export type SocialProvider = 'apple' | 'google';

export type SocialCredential =
  | {
      provider: 'apple';
      idToken: string;
      rawNonce?: string;
      authorizationCode?: string;
      name?: string;
    }
  | { provider: 'google'; idToken: string; name?: string };

export interface SocialSignInService {
  availableProviders: SocialProvider[];
  /** Shows the provider's sheet. Resolves to null if the user dismisses it. */
  requestCredential(provider: SocialProvider): Promise<SocialCredential | null>;
}
