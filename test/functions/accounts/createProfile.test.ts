import { REFERRAL_CODE_ATTEMPTS } from '@/functions/src/accounts/limits';
import { createTestServer, type TestServer } from '@/test/support/server';

import { PHONE } from './signInCodes';

let server: TestServer;
let uid: string;

beforeEach(async () => {
  server = await createTestServer();
  uid = await server.createAuthUser({ phone: PHONE });
});

afterEach(() => server.stop());

const readMember = () => server.readDocument('users', uid);

describe('createProfile', () => {
  test('creates a member with the verified number, no balance and offers off', async () => {
    await server.call('createProfile', uid, { name: 'Aina Rahman' });

    expect(await readMember()).toEqual({
      id: uid,
      authId: uid,
      phone: PHONE,
      name: 'Aina Rahman',
      dietaryPrefs: [],
      points: 0,
      giftBalanceSen: 0,
      referralCode: expect.any(String),
      role: 'member',
      locationEnabled: true,
      pushOrders: true,
      pushPromos: false,
      createdAt: server.clock.now(),
    });
  });

  test('removes surplus spaces from the name', async () => {
    await server.call('createProfile', uid, { name: '  Aina   Rahman ' });

    expect(await readMember()).toMatchObject({ name: 'Aina Rahman' });
  });

  test.each(['', '   ', 'a'.repeat(61)])('rejects the name %j', async (name) => {
    await expect(server.call('createProfile', uid, { name })).rejects.toMatchObject({
      reason: 'invalidRequest',
      params: { field: 'name' },
    });
  });

  test('stores the birthday with its month and day', async () => {
    await server.call('createProfile', uid, { name: 'Aina', birthday: '1996-02-29' });

    expect(await readMember()).toMatchObject({ birthday: '1996-02-29', birthdayMonthDay: '02-29' });
  });

  test('rejects a birthday in the future', async () => {
    const response = server.call('createProfile', uid, { name: 'Aina', birthday: '2027-03-02' });

    await expect(response).rejects.toMatchObject({ reason: 'invalidBirthday' });
  });

  test('rejects a field that only the server writes', async () => {
    const request = { name: 'Aina', role: 'staff' };

    await expect(server.call('createProfile', uid, request)).rejects.toMatchObject({
      reason: 'invalidRequest',
    });
  });

  test('changes nothing when repeated', async () => {
    await server.createMember({ referralCode: 'HAFIZ234' });
    await server.call('createProfile', uid, { name: 'Aina' });
    const expected = await readMember();

    await server.call('createProfile', uid, { name: 'Other', referralCode: 'HAFIZ234' });

    expect(await readMember()).toEqual(expected);
  });

  test('rejects the token of a deleted Auth user', async () => {
    await server.auth.deleteUser(uid);

    await expect(server.call('createProfile', uid, { name: 'Aina' })).rejects.toMatchObject({
      reason: 'accountDisabled',
    });
  });
});

describe('a referral code', () => {
  const submitReferralCode = (referralCode: string) =>
    server.call('createProfile', uid, { name: 'Aina', referralCode });

  test('records its owner as the referrer, ignoring case, spaces and hyphens', async () => {
    const referrer = await server.createMember({ referralCode: 'HAFIZ234' });

    await submitReferralCode(' hafiz-234 ');

    expect(await readMember()).toMatchObject({ referredBy: referrer.id });
  });

  test('that nobody owns creates no profile', async () => {
    await expect(submitReferralCode('UNKNOWN2')).rejects.toMatchObject({
      reason: 'referralCodeNotFound',
    });
    expect(await server.readDocuments('users')).toEqual([]);
  });

  test('is rate-limited', async () => {
    for (let index = 0; index < REFERRAL_CODE_ATTEMPTS.maxCount; index += 1) {
      await expect(submitReferralCode('UNKNOWN2')).rejects.toThrow();
    }

    await expect(submitReferralCode('UNKNOWN2')).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});

describe('cancelSignUp', () => {
  test('deletes an Auth user that has no profile', async () => {
    await server.call('cancelSignUp', uid, {});

    await expect(server.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('keeps the Auth user of a member', async () => {
    await server.call('createProfile', uid, { name: 'Aina' });

    await server.call('cancelSignUp', uid, {});

    expect(await server.auth.getUser(uid)).toMatchObject({ uid });
  });
});
