import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import type { Clock } from '@/functions/src/services/types';

import { FAKE_CREDENTIALS } from './config';
import { formatTimestamp, generateId, RefusalError } from './resources';

const TOKEN_LIFETIME_MS = 30 * MINUTE_MS;

export function createAccessTokens(clock: Clock) {
  const expiryByToken = new Map<string, Date>();

  return {
    getLoginCount: () => expiryByToken.size,

    logIn(clientId?: string, apiKey?: string) {
      if (clientId !== FAKE_CREDENTIALS.clientId || apiKey !== FAKE_CREDENTIALS.apiKey) {
        throw new RefusalError(401, 'credentials_invalid', 'x-client-id or x-api-key is wrong');
      }
      const token = generateId('token');
      const expiresAt = addMilliseconds(clock.now(), TOKEN_LIFETIME_MS);
      expiryByToken.set(token, expiresAt);
      return { token, expires_at: formatTimestamp(expiresAt) };
    },

    expireTokens(): void {
      for (const token of expiryByToken.keys()) expiryByToken.set(token, new Date(0));
    },

    assertAuthorized(authorizationHeader = ''): void {
      const expiresAt = expiryByToken.get(authorizationHeader.replace('Bearer ', ''));
      if (!expiresAt || expiresAt <= clock.now()) {
        throw new RefusalError(401, 'unauthorized', 'The access token is missing or expired');
      }
    },
  };
}

export type AccessTokens = ReturnType<typeof createAccessTokens>;
