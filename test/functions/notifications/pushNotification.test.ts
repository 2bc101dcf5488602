import type { Member } from '@/domain/accounts/types';
import { HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import type { NotificationEvent } from '@/domain/notifications/types';
import { pushNotification } from '@/functions/src/notifications/pushNotification';
import { recordNotification } from '@/functions/src/notifications/recordNotification';
import { createPushSender } from '@/functions/src/services/push/createPushSender';
import type { ServerServices } from '@/functions/src/services/types';
import { createTestServer, type TestServer } from '@/test/support/server';

import { startFakeApnsServer } from './fakeApnsServer';

jest.mock('firebase-functions/logger');

const ORDER_READY: NotificationEvent = {
  kind: 'orderReady',
  orderId: 'order-1',
  pickupNumber: '042',
  storeName: 'Petik Bangsar',
};
const OFFER: NotificationEvent = {
  kind: 'offer',
  text: { en: { title: 'Mango week', body: '20% off' } },
};

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});
afterEach(() => server.stop());

/** Records `event` for a new member. `runTrigger` is one run of the push trigger for it. */
async function recordForMember(event: NotificationEvent, overrides: Partial<Member> = {}) {
  const member = await server.createMember({ pushTokens: ['ios:phone'], ...overrides });
  await server.firestore.runTransaction(async (transaction) =>
    recordNotification(server.services, transaction, member.id, event),
  );
  const [{ id } = { id: '' }] = await server.readDocuments('notifications');
  const runTrigger = (services: ServerServices = server.services) =>
    pushNotification.run(services, { id });
  return { member, notificationId: id, runTrigger };
}

function getPushedTokens(): string[] {
  return server.pushSender.messages.map(({ token }) => token);
}

describe('content', () => {
  it('holds the text and the screen to open', async () => {
    const { notificationId, runTrigger } = await recordForMember(ORDER_READY);

    await runTrigger();

    expect(server.pushSender.messages).toEqual([
      {
        token: 'ios:phone',
        title: 'Order 042 is ready',
        body: 'Show your QR code at the Petik Bangsar counter.',
        data: { notificationId, target: 'order', orderId: 'order-1' },
        category: 'orders',
        timeToLiveMs: HOUR_MS,
      },
    ]);
  });

  it('is in the member’s language', async () => {
    const { runTrigger } = await recordForMember(ORDER_READY, { language: 'ms' });

    await runTrigger();

    expect(server.pushSender.messages).toMatchObject([{ title: 'Pesanan 042 sudah siap' }]);
  });
});

describe('recipients', () => {
  it.each<[string, Partial<Member>, string[]]>([
    [
      'every device',
      { pushTokens: ['ios:a', 'android:b'], pushToken: 'android:b' },
      ['ios:a', 'android:b'],
    ],
    ['a member who has only pushToken', { pushTokens: undefined, pushToken: 'b' }, ['b']],
    ['nobody when the member has no device', { pushTokens: undefined }, []],
    ['nobody when the member asked for deletion', { deletionRequestedAt: new Date(0) }, []],
  ])('are %s', async (_description, overrides, expectedTokens) => {
    const { runTrigger } = await recordForMember(ORDER_READY, overrides);

    await runTrigger();

    expect(getPushedTokens()).toEqual(expectedTokens);
  });

  it('are nobody when the member no longer exists', async () => {
    const { member, runTrigger } = await recordForMember(ORDER_READY);
    await server.firestore.doc(`users/${member.id}`).delete();

    await runTrigger();

    expect(getPushedTokens()).toEqual([]);
  });

  it.each<[NotificationEvent, boolean, boolean, number]>([
    [ORDER_READY, false, true, 0],
    [ORDER_READY, true, false, 1],
    [OFFER, true, false, 0],
    [OFFER, false, true, 1],
    [{ kind: 'voucherIssued', voucherId: 'voucher-1', source: 'promo' }, true, false, 0],
    [{ kind: 'supportReply', ticketId: 'ticket-1' }, false, false, 1],
  ])(
    'of %j with pushOrders %s and pushPromos %s number %i',
    async (event, pushOrders, pushPromos, pushCount) => {
      const { runTrigger } = await recordForMember(event, { pushOrders, pushPromos });

      await runTrigger();

      expect(getPushedTokens()).toHaveLength(pushCount);
    },
  );
});

describe('a repeated trigger', () => {
  it('sends nothing twice', async () => {
    const { runTrigger } = await recordForMember(ORDER_READY);

    await runTrigger();
    await runTrigger();

    expect(getPushedTokens()).toEqual(['ios:phone']);
  });

  it('sends nothing twice when both runs are concurrent', async () => {
    const { runTrigger } = await recordForMember(ORDER_READY);

    await Promise.all([runTrigger(), runTrigger()]);

    expect(getPushedTokens()).toEqual(['ios:phone']);
  });
});

describe('after a failure', () => {
  it('retries only the device that failed', async () => {
    const { runTrigger } = await recordForMember(ORDER_READY, {
      pushTokens: ['ios:a', 'android:b'],
    });
    server.pushSender.failedTokens.add('android:b');
    await expect(runTrigger()).rejects.toThrow('failed for 1 device');
    server.pushSender.failedTokens.clear();

    await runTrigger();

    expect(getPushedTokens()).toEqual(['ios:a', 'android:b']);
  });

  it('stops retrying once the message is stale', async () => {
    const { notificationId, runTrigger } = await recordForMember(ORDER_READY);
    server.pushSender.error = new Error('APNs is unavailable');
    await expect(runTrigger()).rejects.toThrow('failed for 1 device');
    server.clock.advance(61 * MINUTE_MS);

    await runTrigger();

    const { pushStatus } = await server.readDocument('notifications', notificationId);
    expect(pushStatus).toBe('skipped');
  });
});

describe('an invalid token', () => {
  it('is removed from the member when APNs reports it', async () => {
    const { member, runTrigger } = await recordForMember(ORDER_READY, {
      pushTokens: ['ios:current', 'ios:uninstalled'],
      pushToken: 'ios:uninstalled',
    });
    const apns = await startFakeApnsServer();
    apns.reject('uninstalled', 410, 'Unregistered');

    await runTrigger({
      ...server.services,
      pushSender: createPushSender(() => apns.config),
    }).finally(apns.stop);

    expect(await server.readDocument('users', member.id)).toMatchObject({
      pushTokens: ['ios:current'],
      pushToken: 'ios:current',
    });
  });

  it('is removed when it is the only pushToken', async () => {
    const { member, runTrigger } = await recordForMember(ORDER_READY, {
      pushTokens: undefined,
      pushToken: 'uninstalled',
    });
    server.pushSender.invalidTokens.add('uninstalled');

    await runTrigger();

    expect(await server.readDocument('users', member.id)).not.toHaveProperty('pushToken');
  });
});
