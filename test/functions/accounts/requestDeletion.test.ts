import { DAY_MS } from '@/domain/common/time';
import { createTestServer, type TestServer } from '@/test/support/server';

import { PHONE, signInByPhone } from './signInCodes';

jest.mock('firebase-functions/logger');

let server: TestServer;
let uid: string;

beforeEach(async () => {
  server = await createTestServer();
  const pushToken = 'ios:token';
  uid = (await server.createMember({ phone: PHONE, pushToken, pushTokens: [pushToken] })).id;
});

afterEach(() => server.stop());

test('refuses a later sign-in', async () => {
  await server.call('requestDeletion', uid, {});

  await expect(signInByPhone(server)).rejects.toMatchObject({ reason: 'accountDisabled' });
});

test('refuses later requests with an ID token that is still valid', async () => {
  await server.call('requestDeletion', uid, {});

  await expect(server.call('setBirthday', uid, { birthday: '1996-03-12' })).rejects.toMatchObject({
    reason: 'accountDisabled',
  });
});

test('revokes the session of every device', async () => {
  const revokeRefreshTokens = jest.spyOn(server.auth, 'revokeRefreshTokens');

  await server.call('requestDeletion', uid, {});

  expect(revokeRefreshTokens).toHaveBeenCalledWith(uid);
});

test('removes the push tokens', async () => {
  await server.call('requestDeletion', uid, {});

  const member = await server.readDocument('users', uid);
  expect([member.pushToken, member.pushTokens]).toEqual([undefined, undefined]);
});

test('revokes the Apple token', async () => {
  await server.call('requestDeletion', uid, { appleAuthorizationCode: 'apple-code' });

  expect(server.appleTokenRevoker.authorizationCodes).toEqual(['apple-code']);
});

test('proceeds when Apple refuses the revocation', async () => {
  server.appleTokenRevoker.error = new Error('invalid_grant');

  await server.call('requestDeletion', uid, { appleAuthorizationCode: 'apple-code' });

  expect(await server.auth.getUser(uid)).toMatchObject({ disabled: true });
});

test('keeps the time of the first request when repeated', async () => {
  const deletionRequestedAt = server.clock.now();
  await server.call('requestDeletion', uid, {});
  server.clock.advance(DAY_MS);

  await server.call('requestDeletion', uid, {});

  expect(await server.readDocument('users', uid)).toMatchObject({ deletionRequestedAt });
});

test('the eleventh request in an hour is refused', async () => {
  const { id } = await server.createMember();
  for (let count = 0; count < 10; count += 1) await server.call('requestDeletion', id, {});

  await expect(server.call('requestDeletion', id, {})).rejects.toMatchObject({
    reason: 'rateLimited',
  });
});
