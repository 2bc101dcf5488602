import { LANGUAGES, type Language } from '@/domain/common/language';
import type { NotificationEvent } from '@/domain/notifications/types';

import { createTranslator } from './createTranslator';
import { notifications as english } from './en/notifications';
import { notifications as malay } from './ms/notifications';
import { getNotificationText } from './notificationText';

const RESOURCES = {
  en: { translation: { notifications: english } },
  ms: { translation: { notifications: malay } },
};
const ORDER = { orderId: 'order-1', pickupNumber: '042', storeName: 'Petik Bangsar' };
const EVENTS: NotificationEvent[] = [
  { kind: 'orderPreparing', ...ORDER },
  { kind: 'orderReady', ...ORDER },
  { kind: 'orderCollected', orderId: 'order-1', pointsEarned: 0 },
  { kind: 'orderCollected', orderId: 'order-1', pointsEarned: 16 },
  { kind: 'orderCancelled', orderId: 'order-1' },
  { kind: 'orderFailed', orderId: 'order-1' },
  { kind: 'latePaymentRefunded', orderId: 'order-1', amountSen: 1600 },
  { kind: 'refundCompleted', orderId: 'order-1', amountSen: 1600 },
  { kind: 'giftReceived', giftCardId: 'card-1', amountSen: 5000 },
  { kind: 'giftIssued', giftCardId: 'card-1', amountSen: 5000 },
  { kind: 'voucherIssued', voucherId: 'voucher-1', source: 'birthday' },
  { kind: 'voucherIssued', voucherId: 'voucher-1', source: 'referral' },
  { kind: 'voucherIssued', voucherId: 'voucher-1', source: 'promo' },
  { kind: 'supportReply', ticketId: 'ticket-1' },
];

function getText(language: Language, event: NotificationEvent) {
  return getNotificationText(createTranslator(RESOURCES, language), event);
}

describe('getNotificationText', () => {
  it.each(LANGUAGES)('leaves no key or placeholder in %s', (language) => {
    for (const event of EVENTS) {
      const { title, body } = getText(language, event);
      expect(`${title} ${body}`).not.toMatch(/notifications\.|\{\{|NaN|undefined/);
    }
  });

  it('uses the singular for one point', () => {
    const { body } = getText('en', { kind: 'orderCollected', orderId: 'order-1', pointsEarned: 1 });
    expect(body).toBe('You earned 1 point.');
  });

  it('uses the English text of an offer that has no translation', () => {
    const en = { title: 'Mango week', body: '20% off' };
    expect(getText('ms', { kind: 'offer', text: { en } })).toEqual(en);
  });
});
