import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { jwtVerify } from 'jose';

import { createAppleTokenRevoker } from './createAppleTokenRevoker';

const VALID_CODE = 'authorization-code';
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let server: Server;
let revocations: Record<string, string>[];

const revoker = createAppleTokenRevoker(() => ({
  teamId: 'TEAM123456',
  clientId: 'my.petik.app',
  keyId: 'KEY1234567',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
}));

beforeEach(async () => {
  revocations = [];
  server = express()
    .use(express.urlencoded())
    .post('/auth/token', ({ body }, response) => {
      const isValid = body.grant_type === 'authorization_code' && body.code === VALID_CODE;
      if (isValid) response.json({ access_token: 'access-token', refresh_token: 'refresh-token' });
      else response.status(400).json({ error: 'invalid_grant' });
    })
    .post('/auth/revoke', ({ body }, response) => {
      revocations.push(body);
      response.end();
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.close().closeAllConnections();
});

test('revokes the refresh token that the authorization code is exchanged for', async () => {
  await revoker.revoke(VALID_CODE);

  expect(revocations).toMatchObject([
    { client_id: 'my.petik.app', token: 'refresh-token', token_type_hint: 'refresh_token' },
  ]);
});

test('signs the client secret with the configured key', async () => {
  await revoker.revoke(VALID_CODE);

  const clientSecret = await jwtVerify(revocations[0]?.client_secret ?? '', publicKey);
  expect(clientSecret).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', sub: 'my.petik.app', aud: 'https://appleid.apple.com' },
  });
});

test('rejects with the status and error when the authorization code is refused', async () => {
  await expect(revoker.revoke('used-code')).rejects.toThrow(/status 400.*invalid_grant/);
});
