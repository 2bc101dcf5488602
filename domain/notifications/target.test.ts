import { getNotificationTarget, parseNotificationTarget } from './target';
import type { NotificationEvent } from './types';

describe('parseNotificationTarget', () => {
  it.each<NotificationEvent>([
    { kind: 'orderCancelled', orderId: 'order-1' },
    { kind: 'supportReply', ticketId: 'ticket-1' },
    { kind: 'giftReceived', giftCardId: 'card-1', amountSen: 2000 },
    { kind: 'voucherIssued', voucherId: 'voucher-1', source: 'birthday' },
  ])('reads back the target of $kind', (event) => {
    const target = getNotificationTarget(event);
    expect(parseNotificationTarget(target)).toEqual(target);
  });

  it.each([{}, { target: 'order' }, { target: 'survey' }])('opens the list for %j', (data) => {
    expect(parseNotificationTarget(data)).toEqual({ target: 'notifications' });
  });
});
