import type { Member } from '@/domain/accounts/types';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@/domain/common/time';
import { createTestServer, type TestServer } from '@/test/support/server';

import { createOrderSteps, type OrderSteps } from './orderSteps';

let server: TestServer;
let steps: OrderSteps;
let member: Member;

beforeEach(async () => {
  server = await createTestServer();
  steps = await createOrderSteps(server);
  member = await server.createMember({ points: 120 });
});
afterEach(() => server.stop());

async function listOutcomes(requests: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(requests);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'placed' : result.reason.reason))
    .sort();
}

describe('a personal voucher', () => {
  test('is marked with the order that uses it', async () => {
    const voucher = await server.createVoucher({ userId: member.id });
    const order = await steps.placeVoucherOrder(member.id, voucher.code);
    expect(await server.readDocument('vouchers', voucher.id)).toMatchObject({
      usedOrderId: order.id,
    });
  });

  test('applies to one of two simultaneous orders', async () => {
    const { code } = await server.createVoucher({ userId: member.id });
    const requests = [1, 2].map(() => steps.placeVoucherOrder(member.id, code));
    expect(await listOutcomes(requests)).toEqual(['placed', 'voucherUsed']);
  });

  test('keeps its end date when it is released before that date', async () => {
    const { id, code, validTo } = await server.createVoucher({ userId: member.id });
    const order = await steps.placeVoucherOrder(member.id, code);
    await server.completePayment(order.id, 'declined');
    expect((await server.readDocument('vouchers', id)).validTo).toEqual(validTo);
  });

  test('gets 7 more days when it is released after it has expired', async () => {
    const validTo = addMilliseconds(server.clock.now(), MINUTE_MS);
    const voucher = await server.createVoucher({ userId: member.id, validTo });
    const order = await steps.placeVoucherOrder(member.id, voucher.code);
    await server.completePayment(order.id);
    server.clock.set(validTo);
    await steps.cancelOrder(order.id);

    const released = await server.readDocument('vouchers', voucher.id);
    expect(released.usedOrderId).toBeUndefined();
    expect(released.validTo).toEqual(addMilliseconds(validTo, 7 * DAY_MS));
  });

  test('is skipped on cancellation when the operator has deleted it', async () => {
    const voucher = await server.createVoucher({ userId: member.id });
    const order = await steps.placeVoucherOrder(member.id, voucher.code);
    await server.completePayment(order.id);
    await server.firestore.doc(`vouchers/${voucher.id}`).delete();

    expect(await steps.cancelOrder(order.id)).toEqual({ status: 'cancelled' });
    expect(await server.readDocuments('vouchers')).toEqual([]);
  });
});

describe('a public voucher', () => {
  test('works for each member', async () => {
    const { code } = await server.createVoucher();
    const otherMember = await server.createMember();
    await steps.placeVoucherOrder(member.id, code);
    expect(await steps.placeVoucherOrder(otherMember.id, code)).toMatchObject({ discountSen: 500 });
  });

  test('applies to one of two simultaneous orders of one member', async () => {
    const { code } = await server.createVoucher();
    const requests = [1, 2].map(() => steps.placeVoucherOrder(member.id, code));
    expect(await listOutcomes(requests)).toEqual(['placed', 'voucherUsed']);
  });

  test('gives its last use to one of two simultaneous members', async () => {
    const { code } = await server.createVoucher({ totalLimit: 1 });
    const otherMember = await server.createMember();
    const requests = [member, otherMember].map(({ id }) => steps.placeVoucherOrder(id, code));
    expect(await listOutcomes(requests)).toEqual(['placed', 'voucherLimitReached']);
  });

  test('gets its use back when the payment is declined', async () => {
    const { code } = await server.createVoucher({ totalLimit: 1 });
    const order = await steps.placeVoucherOrder(member.id, code);
    await server.completePayment(order.id, 'declined');
    expect(await steps.placeVoucherOrder(member.id, code)).toMatchObject({ discountSen: 500 });
  });

  test('is refused below its minimum spend', async () => {
    const { code } = await server.createVoucher({ minSpendSen: 2000 });
    await expect(steps.placeVoucherOrder(member.id, code)).rejects.toMatchObject({
      reason: 'minimumSpendNotMet',
      params: { shortfallSen: 800 },
    });
  });

  test('wrong codes in refused orders count towards the limit', async () => {
    for (let index = 0; index < 10; index += 1) {
      await expect(steps.placeVoucherOrder(member.id, `WRONG${index}`)).rejects.toMatchObject({
        reason: 'voucherNotFound',
      });
    }
    await expect(steps.placeVoucherOrder(member.id, 'WRONG')).rejects.toMatchObject({
      reason: 'rateLimited',
    });
  });
});

test.each(['personal', 'public'])(
  'a %s voucher that is invalid during the cancellation works once it is corrected',
  async (kind) => {
    const userId = kind === 'personal' ? member.id : undefined;
    const { id, code } = await server.createVoucher({ userId });
    const order = await steps.placeVoucherOrder(member.id, code);
    await server.completePayment(order.id);

    await server.firestore.doc(`vouchers/${id}`).update({ minSpendSen: '10.00' });
    await steps.cancelOrder(order.id);
    await server.firestore.doc(`vouchers/${id}`).update({ minSpendSen: 1000 });

    expect(await steps.placeVoucherOrder(member.id, code)).toMatchObject({ discountSen: 500 });
  },
);

describe('a reward', () => {
  const placeRewardOrder = (rewardId: string, voucherCode?: string) =>
    steps.placeOrder(member.id, { rewardId, voucherCode, expectedPaidSen: 0 });

  test('deducts its cost when the order is placed', async () => {
    const reward = await server.createReward(steps.item.id);
    await placeRewardOrder(reward.id);
    expect(await server.readDocument('users', member.id)).toMatchObject({ points: 20 });
  });

  test('applies to one of two simultaneous orders when the points cover one', async () => {
    const reward = await server.createReward(steps.item.id);
    const requests = [1, 2].map(() => placeRewardOrder(reward.id));
    expect(await listOutcomes(requests)).toEqual(['notEnoughPoints', 'placed']);
  });

  test('is unavailable when its document is invalid', async () => {
    const reward = await server.createReward(steps.item.id, { pointsCost: -5 });
    await expect(placeRewardOrder(reward.id)).rejects.toMatchObject({
      reason: 'rewardUnavailable',
    });
  });

  test('cannot be combined with a voucher', async () => {
    const reward = await server.createReward(steps.item.id);
    const { code } = await server.createVoucher();
    await expect(placeRewardOrder(reward.id, code)).rejects.toMatchObject({
      reason: 'oneDiscountOnly',
    });
  });
});
