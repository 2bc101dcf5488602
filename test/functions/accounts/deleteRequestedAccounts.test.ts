import { randomUUID } from 'node:crypto';

import type { Member } from '@/domain/accounts/types';
import { DAY_MS } from '@/domain/common/time';
import { createTestServer, type TestServer } from '@/test/support/server';

import { PHONE, signInByPhone } from './signInCodes';
import { findStoredText } from './storedData';

jest.mock('firebase-functions/logger');

const FRIEND_PHONE = '+60198765432';

let server: TestServer;
let uid: string;
let friend: Member;
let staff: Member;
let orderDetails: { storeId: string; itemId: string };

beforeEach(async () => {
  server = await createTestServer();
  const [store, item] = await Promise.all([server.createStore(), server.createMenuItem()]);
  orderDetails = { storeId: store.id, itemId: item.id };
  staff = await server.createStaff(store.id);
  friend = await server.createMember({ name: 'Mei Ling', phone: FRIEND_PHONE });
});

afterEach(() => server.stop());

async function signUp(): Promise<void> {
  uid = await signInByPhone(server);
  await server.call('createProfile', uid, {
    name: 'Zulaikha Kamaruddin',
    birthday: '1994-03-01',
    referralCode: friend.referralCode,
  });
}

async function placePaidOrder(): Promise<string> {
  const { storeId, itemId } = orderDetails;
  const { orderId } = await server.call('placeOrder', uid, {
    requestId: randomUUID(),
    storeId,
    lines: [{ itemId, sizeCode: 'M', choiceIds: [], addOns: [], qty: 1 }],
    paymentMethod: 'card',
    expectedPaidSen: 1200,
  });
  await server.completePayment(orderId);
  return orderId;
}

async function collectOrder(orderId: string): Promise<void> {
  await server.call('advanceOrder', staff.id, { orderId, expectedStatus: 'paid' });
  await server.call('advanceOrder', staff.id, { orderId, expectedStatus: 'preparing' });
  await server.call('handOverOrder', staff.id, { orderId });
}

async function sendGiftCard(buyerId: string, recipientPhone: string, message: string) {
  const { giftCardId } = await server.call('purchaseGiftCard', buyerId, {
    requestId: randomUUID(),
    amountSen: 2000,
    paymentMethod: 'card',
    recipientPhone,
    message,
  });
  await server.completePayment(giftCardId);
  return server.readDocument('giftCards', giftCardId);
}

/** Cancels a paid order as the member. Its refund stays pending until `completeRefunds`. */
async function cancelPaidOrder(reason?: string): Promise<void> {
  await server.call('cancelOrder', uid, { orderId: await placePaidOrder(), reason });
  await server.runTriggers();
}

async function completeRefunds(): Promise<void> {
  server.airwallex.processRefunds();
  await server.deliverWebhooks();
}

async function deleteAccount(): Promise<void> {
  await server.call('requestDeletion', uid, {});
  await server.runJob('deleteRequestedAccounts');
}

const hasProfile = async () => (await server.firestore.doc(`users/${uid}`).get()).exists;

test('leaves no name, phone, birthday, message or favourite in Firestore or Auth', async () => {
  await sendGiftCard(friend.id, PHONE, 'private text: sent before Zulaikha joined');
  await signUp();
  await collectOrder(await placePaidOrder());
  await cancelPaidOrder('private text: cancellation');
  await completeRefunds();
  await sendGiftCard(uid, FRIEND_PHONE, 'private text: sent');
  const receivedCard = await sendGiftCard(friend.id, PHONE, 'private text: received');
  await server.call('redeemGiftCard', uid, { code: receivedCard.code });
  await server.call('createSupportTicket', uid, {
    requestId: randomUUID(),
    topic: 'account',
    text: 'private text: support',
  });
  await server.firestore.doc(`users/${uid}/favourites/usual`).set({ itemId: 'favourite-item' });
  await server.runJob('issueBirthdayVouchers');
  await server.runTriggers();
  const personalTexts = [
    'Zulaikha',
    'Kamaruddin',
    PHONE.slice(3),
    '1994-03-01',
    'private text',
    'favourite-item',
    `"${uid}"`,
  ];
  const findPersonalTexts = () =>
    Promise.all(personalTexts.map((text) => findStoredText(server, text)));
  expect(await findPersonalTexts()).not.toContainEqual([]);

  await deleteAccount();
  await server.runTriggers();

  expect((await findPersonalTexts()).flat()).toEqual([]);
});

describe('the deletion job', () => {
  beforeEach(signUp);

  test('keeps the order, payment and ledger entries under one anonymous ID', async () => {
    const orderId = await placePaidOrder();
    await collectOrder(orderId);

    await deleteAccount();

    const { userId, paidSen } = await server.readDocument('orders', orderId);
    expect({ userId, paidSen }).toEqual({
      userId: expect.stringMatching(/^deleted-/),
      paidSen: 1200,
    });
    expect(await server.readDocuments('payments')).toMatchObject([{ userId }]);
    expect(await server.readDocuments('ledgerEntries')).toMatchObject([{ userId }, { userId }]);
  });

  test('records the forfeited balance in the ledger', async () => {
    await collectOrder(await placePaidOrder());

    await deleteAccount();

    expect(await server.readDocuments('ledgerEntries')).toContainEqual(
      expect.objectContaining({ reason: 'accountDeleted', amount: -12, balanceAfter: 0 }),
    );
  });

  test('keeps a sent gift card redeemable', async () => {
    const { code } = await sendGiftCard(uid, FRIEND_PHONE, 'Enjoy');

    await deleteAccount();

    expect(await server.call('redeemGiftCard', friend.id, { code })).toEqual({ amountSen: 2000 });
  });

  test('keeps the members who made no request', async () => {
    await deleteAccount();

    expect(await server.readDocument('users', friend.id)).toEqual(friend);
  });

  test('removes the uid from a member whom they referred', async () => {
    const { id: referredId } = await server.createMember({ referredBy: uid });

    await deleteAccount();

    const { referredBy } = await server.readDocument('users', referredId);
    expect(referredBy).toMatch(/^deleted-/);
  });

  test('waits until an active order is collected', async () => {
    const orderId = await placePaidOrder();
    await deleteAccount();
    expect(await hasProfile()).toBe(true);

    await collectOrder(orderId);
    await server.runJob('deleteRequestedAccounts');

    expect(await hasProfile()).toBe(false);
  });

  test('waits until a refund is completed', async () => {
    await cancelPaidOrder();
    await deleteAccount();
    expect(await hasProfile()).toBe(true);

    await completeRefunds();
    await server.runJob('deleteRequestedAccounts');

    expect(await hasProfile()).toBe(false);
  });

  test('stops waiting at its last run before day 30', async () => {
    await cancelPaidOrder();
    await deleteAccount();

    server.clock.advance(29 * DAY_MS);
    await server.runJob('deleteRequestedAccounts');

    expect(await hasProfile()).toBe(false);
  });

  test('completes on its next run after a failure', async () => {
    jest.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
    await deleteAccount();

    await server.runJob('deleteRequestedAccounts');

    expect(await findStoredText(server, PHONE)).toEqual([]);
  });

  test('lets the number sign up again, without a second referral', async () => {
    await deleteAccount();

    await expect(signUp()).rejects.toMatchObject({ reason: 'alreadyReferred' });
  });
});
