import type { Member } from '@/domain/accounts/types';
import { MINUTE_MS } from '@/domain/common/time';
import { createTestServer, type TestServer } from '@/test/support/server';

const CODE = 'ABCDEFGHJKLM2345';

let server: TestServer;
let member: Member;

beforeEach(async () => {
  server = await createTestServer();
  member = await server.createMember({ giftBalanceSen: 1000 });
  await server.firestore
    .doc('giftCards/card')
    .set({ code: CODE, amountSen: 2000, buyerId: 'buyer', status: 'issued' });
});
afterEach(() => server.stop());

function redeemCode(code: string, userId = member.id) {
  return server.call('redeemGiftCard', userId, { code });
}

function expectFailure(code: string, reason: string) {
  return expect(redeemCode(code)).rejects.toMatchObject({ reason });
}

test('adds the amount to the balance through the ledger', async () => {
  await redeemCode(CODE);
  expect(await server.readDocument('users', member.id)).toMatchObject({ giftBalanceSen: 3000 });
  expect(await server.readDocuments('ledgerEntries')).toMatchObject([
    { account: 'giftBalanceSen', amount: 2000, balanceAfter: 3000, giftCardId: 'card' },
  ]);
});

test('ignores case, spaces and hyphens', async () => {
  expect(await redeemCode(' abcd-efgh jklm-2345 ')).toEqual({ amountSen: 2000 });
});

test('finds a card that the operator created with a lower-case code', async () => {
  await server.firestore.doc('giftCards/card').update({ code: CODE.toLowerCase() });
  expect(await redeemCode('ABCD-EFGH-JKLM-2345')).toEqual({ amountSen: 2000 });
});

test.each(['ZZZZZZZZZZZZZZZZ', 'ABCD', ''])('"%s" is not valid', async (code) => {
  await expectFailure(code, 'giftCodeNotValid');
});

test.each(['pendingPayment', 'redeemed'])('a card with status %s is not valid', async (status) => {
  await server.firestore.doc('giftCards/card').update({ status });
  await expectFailure(CODE, 'giftCodeNotValid');
});

test('two simultaneous redemptions credit the card once', async () => {
  const otherMember = await server.createMember();
  const results = await Promise.allSettled([redeemCode(CODE), redeemCode(CODE, otherMember.id)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await server.readDocuments('ledgerEntries')).toHaveLength(1);
});

describe('after ten wrong codes', () => {
  beforeEach(async () => {
    for (let index = 0; index < 10; index += 1) {
      await expectFailure(`WRONG${index}`, 'giftCodeNotValid');
    }
  });

  test('a correct code is refused', async () => {
    await expectFailure(CODE, 'rateLimited');
  });

  test('a correct code works after 15 minutes', async () => {
    server.clock.advance(15 * MINUTE_MS);
    expect(await redeemCode(CODE)).toEqual({ amountSen: 2000 });
  });
});
