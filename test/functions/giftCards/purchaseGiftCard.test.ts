import type { Member } from '@/domain/accounts/types';
import type { PurchaseGiftCardRequest } from '@/domain/giftCards/api';
import { createTestServer, type TestServer } from '@/test/support/server';

const RECIPIENT_PHONE = '+60123456789';
const GIFT = { recipientPhone: '012-345 6789', message: 'Congratulations!' };

let server: TestServer;
let buyer: Member;

beforeEach(async () => {
  server = await createTestServer();
  buyer = await server.createMember();
});
afterEach(() => server.stop());

function purchaseCard(overrides: Partial<PurchaseGiftCardRequest> = {}) {
  return server.call('purchaseGiftCard', buyer.id, {
    requestId: 'request-1',
    amountSen: 5000,
    paymentMethod: 'card',
    ...overrides,
  });
}

async function purchasePaidCard(overrides: Partial<PurchaseGiftCardRequest> = {}) {
  const { giftCardId } = await purchaseCard(overrides);
  await server.completePayment(giftCardId);
  return server.readDocument('giftCards', giftCardId);
}

describe('payment', () => {
  test('charges the full amount, whatever the gift balance', async () => {
    buyer = await server.createMember({ giftBalanceSen: 10000 });
    const { giftCardId } = await purchaseCard();
    expect(server.getIntent(giftCardId)).toMatchObject({ amount: 50 });
  });

  test('a decline issues nothing', async () => {
    const { giftCardId } = await purchaseCard();
    await server.completePayment(giftCardId, 'declined');
    expect(await server.readDocument('giftCards', giftCardId)).toMatchObject({
      status: 'pendingPayment',
    });
  });

  test('a success after the member has cancelled issues the card', async () => {
    const { giftCardId } = await purchaseCard(GIFT);
    await server.call('cancelPayment', buyer.id, { paymentId: giftCardId });
    server.airwallex.succeedAfterCancellation(server.getIntent(giftCardId).id);
    await server.deliverWebhooks();
    expect(await server.readDocument('giftCards', giftCardId)).toMatchObject({ status: 'issued' });
  });
});

describe("the buyer's own card", () => {
  test('is credited at once and earns no points', async () => {
    await purchasePaidCard();
    expect(await server.readDocument('users', buyer.id)).toMatchObject({
      giftBalanceSen: 5000,
      points: 0,
    });
  });

  test('is credited once when the webhook is duplicated', async () => {
    server.airwallex.faults.inject('webhookDuplicated', { target: 'payment_intent.succeeded' });
    const card = await purchasePaidCard();
    expect(await server.readDocuments('ledgerEntries')).toMatchObject([{ giftCardId: card.id }]);
  });

  test('stays issued when the buyer has asked for deletion meanwhile', async () => {
    const { giftCardId } = await purchaseCard();
    await server.call('requestDeletion', buyer.id, {});
    await server.completePayment(giftCardId);
    expect(await server.readDocument('giftCards', giftCardId)).toMatchObject({ status: 'issued' });
  });
});

describe('a gift', () => {
  test('gets a 16-character code', async () => {
    expect((await purchasePaidCard(GIFT)).code).toMatch(/^[A-Z2-9]{16}$/);
  });

  test('notifies a recipient who is a member', async () => {
    const recipient = await server.createMember({ phone: RECIPIENT_PHONE });
    const card = await purchasePaidCard(GIFT);
    expect(await server.readDocuments('notifications')).toMatchObject([
      { userId: recipient.id, event: { kind: 'giftReceived', giftCardId: card.id } },
    ]);
  });

  test('tells the buyer to share the code when the recipient is not a member', async () => {
    await purchasePaidCard(GIFT);
    expect(await server.readDocuments('notifications')).toMatchObject([
      { userId: buyer.id, event: { kind: 'giftIssued' } },
    ]);
  });

  test('is hidden from its recipient until it is paid', async () => {
    await server.createMember({ phone: RECIPIENT_PHONE });
    const { giftCardId } = await purchaseCard(GIFT);
    expect((await server.readDocument('giftCards', giftCardId)).recipientId).toBeUndefined();
  });
});

describe('a repeated requestId', () => {
  test('creates one card and one intent', async () => {
    await Promise.all([purchaseCard(GIFT), purchaseCard(GIFT)]);
    expect(await server.readDocuments('giftCards')).toHaveLength(1);
    expect(server.airwallex.intents).toHaveLength(1);
  });

  test('reports a finished payment instead of starting another', async () => {
    const card = await purchasePaidCard();
    expect(await purchaseCard()).toEqual({ giftCardId: card.id, paymentStatus: 'succeeded' });
  });

  test('is refused with a different amount', async () => {
    await purchaseCard();
    await expect(purchaseCard({ amountSen: 2000 })).rejects.toMatchObject({
      reason: 'requestIdReused',
    });
  });
});

describe('refusals', () => {
  test.each<[string, Partial<PurchaseGiftCardRequest>, string]>([
    ['another amount', { amountSen: 3000 }, 'invalidRequest'],
    ['a 141-character message', { ...GIFT, message: 'a'.repeat(141) }, 'invalidRequest'],
    ['a landline', { recipientPhone: '03-2282 1234' }, 'invalidPhone'],
  ])('%s', async (_, overrides, reason) => {
    await expect(purchaseCard(overrides)).rejects.toMatchObject({ reason });
  });

  test('the 21st purchase in an hour', async () => {
    for (let index = 0; index < 20; index += 1) await purchaseCard({ requestId: `r-${index}` });
    await expect(purchaseCard()).rejects.toMatchObject({ reason: 'rateLimited' });
  });
});
