import { object, string } from 'yup';

import { SECOND_MS } from '@/domain/common/time';

import type { AppleTokenRevoker } from './types';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface AppleConfig {
  teamId: string;
  /** The app's bundle identifier. */
  clientId: string;
  keyId: string;
  /** The contents of the Sign in with Apple `.p8` key. */
  privateKey: string;
  /** Defaults to Apple's server. */
  baseUrl?: string;
}

const tokenResponseSchema = object({ refresh_token: string().required() });

async function createClientSecret(config: AppleConfig): Promise<string> {
  const { importPKCS8, SignJWT } = await import('jose');
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
    .setIssuer(config.teamId)
    .setSubject(config.clientId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(config.privateKey, 'ES256'));
}

async function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned status ${response.status}: ${await response.text()}`);
  }
  return response;
}

export function createAppleTokenRevoker(getConfig: () => AppleConfig): AppleTokenRevoker {
  return {
    async revoke(authorizationCode) {
      const config = getConfig();
      const baseUrl = config.baseUrl ?? APPLE_ORIGIN;
      const client = {
        client_id: config.clientId,
        client_secret: await createClientSecret(config),
      };

      const tokenResponse = await postForm(`${baseUrl}/auth/token`, {
        ...client,
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      const tokens = await tokenResponseSchema.validate(await tokenResponse.json());
      await postForm(`${baseUrl}/auth/revoke`, {
        ...client,
        token: tokens.refresh_token,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
