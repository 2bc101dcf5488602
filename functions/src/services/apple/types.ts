export interface AppleTokenRevoker {
  /** Exchanges a fresh Sign in with Apple authorization code for a token, and revokes it. */
  revoke(authorizationCode: string): Promise<void>;
}
