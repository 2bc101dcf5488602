import { ALWAYS_OPEN_STORE_ID } from '@/dev/seed/stores';
import { addMilliseconds, HOUR_MS } from '@/domain/common/time';
import type { NotificationEvent } from '@/domain/notifications/types';
import { ORDERING_VARIANTS, type Stage } from '@/test/screenshots/stage';
import { createMember, readDocument } from '@/test/support/backend';
import { createNotification } from '@/test/support/backend/messaging';
import { holdFirestoreRequests } from '@/test/support/browser/holdFirestoreRequests';
import { refuseFirestoreQueries } from '@/test/support/browser/refuseFirestoreQueries';
import { waitUntil } from '@/test/support/waitUntil';

const EVENTS: NotificationEvent[] = [
  { kind: 'orderReady', orderId: 'order-1', pickupNumber: '042', storeName: 'Petik Bangsar' },
  { kind: 'giftReceived', giftCardId: 'card-1', amountSen: 5000 },
  {
    kind: 'offer',
    text: {
      en: {
        title: 'Mango week is here',
        body: 'Take 20% off every mango drink until Sunday with MANGO20.',
      },
      ms: {
        title: 'Minggu mangga kembali',
        body: 'Diskaun 20% untuk semua minuman mangga hingga Ahad dengan MANGO20.',
      },
    },
  },
  { kind: 'supportReply', ticketId: 'ticket-1' },
  { kind: 'refundCompleted', orderId: 'order-2', amountSen: 1600 },
  { kind: 'orderCancelled', orderId: 'order-2' },
  { kind: 'voucherIssued', voucherId: 'voucher-1', source: 'birthday' },
];

export async function captureNotificationList(stage: Stage) {
  const member = await createMember();
  for (const [index, event] of EVENTS.entries()) {
    const createdAt = addMilliseconds(new Date(), -index * 7 * HOUR_MS);
    await createNotification(member, event, { createdAt, isRead: index > 1, pushStatus: 'sent' });
  }
  const phone = await stage.openPhone({ user: member, storeId: ALWAYS_OPEN_STORE_ID });
  await phone.press('Notifications, unread');
  await phone.waitForText('Order 042 is ready');
  await phone.capture('list', ORDERING_VARIANTS);

  await phone.page.evaluate(() => {
    petik.push.permission.state = 'denied';
    petik.lifecycle.enterForeground();
  });
  await phone.waitForText('Notifications are off');
  await phone.capture('list-permission-denied');
}

export async function captureForegroundPush(stage: Stage) {
  const member = await createMember();
  const phone = await stage.openPhone({ user: member, storeId: ALWAYS_OPEN_STORE_ID });
  await phone.page.evaluate(() => {
    petik.push.permission.state = 'granted';
    petik.lifecycle.enterForeground();
  });
  await waitUntil(async () => (await readDocument('users', member.id))?.pushToken);

  await createNotification(member, { kind: 'giftReceived', giftCardId: 'card-1', amountSen: 5000 });
  await phone.waitForText(/received a gift card/);
  await phone.capture('toast-and-unread-bell');
}

export async function captureEmptyNotifications(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember() });
  await phone.press('Notifications');
  await phone.waitForText('Nothing new yet');
  await phone.capture('empty');
}

export async function captureUnloadedNotifications(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember() });
  await holdFirestoreRequests(phone.page);
  await phone.press('Notifications');
  await phone.capture('loading');

  await phone.setConnected(false);
  await phone.waitForText('Try again');
  await phone.capture('offline');
}

export async function captureGuestNotifications(stage: Stage) {
  const phone = await stage.openPhone();
  await phone.press('Notifications');
  await phone.waitForText('Stay in the loop');
  await phone.capture('guest');
}

export async function captureRefusedNotifications(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember() });
  await refuseFirestoreQueries(phone.page, 'notifications');
  await phone.press('Notifications');
  await phone.waitForText('Something went wrong on our side');
  await phone.capture('error');
}
