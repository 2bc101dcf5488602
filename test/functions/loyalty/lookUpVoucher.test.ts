import type { Member } from '@/domain/accounts/types';
import { MINUTE_MS } from '@/domain/common/time';
import { createTestServer, type TestServer } from '@/test/support/server';

let server: TestServer;
let member: Member;

beforeEach(async () => {
  server = await createTestServer();
  member = await server.createMember();
});
afterEach(() => server.stop());

async function lookUpVoucherId(code: string, userId = member.id): Promise<string> {
  const { voucher } = await server.call('lookUpVoucher', userId, { code });
  return voucher.id;
}

function expectFailure(code: string, reason: string) {
  return expect(lookUpVoucherId(code)).rejects.toMatchObject({ reason });
}

describe('spelling', () => {
  test.each(['JUICE10', 'juice 10', ' Juice-10 '])(
    '"%s" finds a stored "juice-10" before its trigger has run',
    async (code) => {
      const { id } = await server.createVoucher({ code: 'juice-10' });
      expect(await lookUpVoucherId(code)).toBe(id);
    },
  );

  test('any stored spelling is found after its trigger has run', async () => {
    const { id } = await server.createVoucher({ code: 'Hari Raya-Treat' });
    await server.runTriggers();
    expect(await lookUpVoucherId('harirayatreat')).toBe(id);
  });

  test('a replaced code stops working at once', async () => {
    const { id } = await server.createVoucher({ code: 'OLD' });
    await server.runTriggers();
    await server.firestore.doc(`vouchers/${id}`).update({ code: 'NEW' });
    await expectFailure('OLD', 'voucherNotFound');
  });
});

describe('ownership', () => {
  test("another member's voucher is not found", async () => {
    const { code } = await server.createVoucher({ userId: 'someone-else' });
    await expectFailure(code, 'voucherNotFound');
  });

  test('each member finds their own voucher when many hold one code', async () => {
    const otherIds = Array.from({ length: 25 }, (_, index) => `a-${index}`);
    await Promise.all(
      otherIds.map((id) => server.createVoucher({ id, userId: id, code: 'SORRY' })),
    );
    const { id } = await server.createVoucher({ userId: member.id, code: 'SORRY' });
    expect(await lookUpVoucherId('sorry')).toBe(id);
  });
});

describe('operator mistakes', () => {
  test('an invalid document is excluded', async () => {
    const { code } = await server.createVoucher({ kind: 'percent', value: 150 });
    await expectFailure(code, 'voucherNotFound');
  });

  test('a later document with the same code is excluded', async () => {
    await server.createVoucher({ id: 'original', code: 'JUICE10' });
    await server.createVoucher({ id: 'duplicate', code: 'juice-10' });
    expect(await lookUpVoucherId('juice-10')).toBe('original');
  });
});

describe('validity', () => {
  test('an expired voucher is reported as expired', async () => {
    const { code, validTo } = await server.createVoucher();
    server.clock.set(validTo);
    await expectFailure(code, 'voucherExpired');
  });

  test('a used voucher is reported as used', async () => {
    const { code } = await server.createVoucher({ userId: member.id, usedOrderId: 'order' });
    await expectFailure(code, 'voucherUsed');
  });
});

describe('after ten wrong codes', () => {
  beforeEach(async () => {
    for (let index = 0; index < 10; index += 1) {
      await expectFailure(`WRONG${index}`, 'voucherNotFound');
    }
  });

  test('a correct public code is refused', async () => {
    const { code } = await server.createVoucher();
    await expectFailure(code, 'rateLimited');
  });

  test("the member's own voucher still works", async () => {
    const { id, code } = await server.createVoucher({ userId: member.id });
    expect(await lookUpVoucherId(code)).toBe(id);
  });

  test('public codes work again after 15 minutes', async () => {
    const { id, code } = await server.createVoucher();
    server.clock.advance(15 * MINUTE_MS);
    expect(await lookUpVoucherId(code)).toBe(id);
  });
});
