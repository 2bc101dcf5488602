import type { Member } from '@/domain/accounts/types';
import { PHONE, receiveCode } from '@/test/functions/accounts/signInCodes';
import { createTestServer, type TestServer } from '@/test/support/server';

import { deleteAccount } from './deleteAccount';
import { createOrderSteps, type OrderSteps } from './orderSteps';

let server: TestServer;
let steps: OrderSteps;
let referrer: Member;

beforeEach(async () => {
  server = await createTestServer();
  steps = await createOrderSteps(server);
  referrer = await server.createMember({ referralCode: 'AINA2345' });
});
afterEach(() => server.stop());

async function signUp(referralCode?: string, phone?: string): Promise<string> {
  const userId = await server.createAuthUser({ phone });
  await server.call('createProfile', userId, { name: 'Priya Nair', referralCode });
  return userId;
}

async function listVoucherOwnerIds(): Promise<(string | undefined)[]> {
  const vouchers = await server.readDocuments('vouchers');
  return vouchers.map(({ userId }) => userId).sort();
}

describe('signing up', () => {
  test('records the referral under the first name, whatever the spelling of the code', async () => {
    const userId = await signUp(' aina-2345 ');
    expect(await server.readDocument('referrals', userId)).toMatchObject({
      referrerId: referrer.id,
      referredName: 'Priya',
      status: 'joined',
    });
  });

  test('gives the new member a code that refers others', async () => {
    const userId = await signUp();
    const { referralCode } = await server.readDocument('users', userId);
    const friendId = await signUp(referralCode);
    expect(await server.readDocument('users', friendId)).toMatchObject({ referredBy: userId });
  });

  test('finds a code that the operator typed with a hyphen', async () => {
    const { id: referredBy } = await server.createMember({ referralCode: 'mei-88' });
    const userId = await signUp('MEI88');
    expect(await server.readDocument('users', userId)).toMatchObject({ referredBy });
  });

  test('refuses an unknown code', async () => {
    await expect(signUp('NOBODY22')).rejects.toMatchObject({ reason: 'referralCodeNotFound' });
  });

  test('refuses the code of a member who has asked for deletion', async () => {
    await server.call('requestDeletion', referrer.id, {});
    await expect(signUp('AINA2345')).rejects.toMatchObject({ reason: 'referralCodeNotFound' });
  });

  test('does not let a member refer themselves', async () => {
    await server.call('createProfile', referrer.id, { name: 'Aina', referralCode: 'AINA2345' });
    expect(await server.readDocuments('referrals')).toEqual([]);
  });

  test('keeps the first referrer when the request repeats with another code', async () => {
    const userId = await signUp('AINA2345');
    const { referralCode } = await server.createMember();
    await server.call('createProfile', userId, { name: 'Priya Nair', referralCode });
    expect(await server.readDocuments('referrals')).toMatchObject([{ referrerId: referrer.id }]);
  });
});

describe('the reward', () => {
  test('is not issued for an order that is only paid', async () => {
    const order = await steps.placeOrder(await signUp('AINA2345'));
    await server.completePayment(order.id);
    expect(await listVoucherOwnerIds()).toEqual([]);
  });

  test('is RM5 for each member after the first collected order', async () => {
    await steps.collectNewOrder(await signUp('AINA2345'));
    const terms = { kind: 'fixedSen', value: 500, source: 'referral' };
    expect(await server.readDocuments('vouchers')).toMatchObject([terms, terms]);
  });

  test('is not repeated for the second collected order', async () => {
    const userId = await signUp('AINA2345');
    await steps.collectNewOrder(userId);
    await steps.collectNewOrder(userId);
    expect(await listVoucherOwnerIds()).toEqual([referrer.id, userId].sort());
  });

  test('is issued to a member who has `referredBy` and no referral document', async () => {
    const member = await server.createMember({ referredBy: referrer.id });
    await steps.collectNewOrder(member.id);
    expect(await listVoucherOwnerIds()).toEqual([referrer.id, member.id].sort());
  });

  test('is issued while Firebase Auth is unavailable', async () => {
    const userId = await signUp('AINA2345');
    jest.spyOn(server.auth, 'getUsers').mockRejectedValue(new Error('Auth is unavailable'));
    await steps.collectNewOrder(userId);
    expect(await listVoucherOwnerIds()).toEqual([referrer.id, userId].sort());
  });

  test('skips a referrer who has asked for deletion', async () => {
    const userId = await signUp('AINA2345');
    await server.call('requestDeletion', referrer.id, {});
    await steps.collectNewOrder(userId);
    expect(await listVoucherOwnerIds()).toEqual([userId]);
  });
});

describe('after a referred account is deleted', () => {
  beforeEach(async () => {
    const userId = await signUp('AINA2345', PHONE);
    await steps.collectNewOrder(userId);
    await deleteAccount(server, userId);
  });

  test('its number cannot be referred again', async () => {
    await expect(signUp('AINA2345', PHONE)).rejects.toMatchObject({ reason: 'alreadyReferred' });
  });

  test('an account that links its number later earns no reward', async () => {
    const userId = await signUp('AINA2345');
    await server.call('linkPhone', userId, { phone: PHONE, code: await receiveCode(server) });
    await steps.collectNewOrder(userId);
    expect(await listVoucherOwnerIds()).toEqual([referrer.id]);
  });

  test('the stored history does not contain its number', async () => {
    const histories = await server.readDocuments('loyaltyHistory');
    expect(histories).toEqual([{ id: expect.stringMatching(/^[0-9a-f]{64}$/), wasReferred: true }]);
  });
});
