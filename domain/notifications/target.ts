import type { NotificationEvent } from './types';

/** What a tap on a notification opens. */
export type NotificationTarget =
  | { target: 'order'; orderId: string }
  | { target: 'supportTicket'; ticketId: string }
  | { target: 'giftCard'; giftCardId: string }
  | { target: 'vouchers' | 'notifications' };

/** The `data` of a push. FCM allows only string values. */
export type PushData = NotificationTarget & { notificationId: string };

export function getNotificationTarget(event: NotificationEvent): NotificationTarget {
  if ('orderId' in event) return { target: 'order', orderId: event.orderId };
  if ('ticketId' in event) return { target: 'supportTicket', ticketId: event.ticketId };
  if ('giftCardId' in event) return { target: 'giftCard', giftCardId: event.giftCardId };
  if ('voucherId' in event) return { target: 'vouchers' };
  return { target: 'notifications' };
}

/** An unknown target, as a newer server may send, opens the notification list. */
export function parseNotificationTarget(data: Record<string, unknown>): NotificationTarget {
  const { target, orderId, ticketId, giftCardId } = data;
  if (target === 'order' && typeof orderId === 'string') return { target, orderId };
  if (target === 'supportTicket' && typeof ticketId === 'string') return { target, ticketId };
  if (target === 'giftCard' && typeof giftCardId === 'string') return { target, giftCardId };
  if (target === 'vouchers') return { target };
  return { target: 'notifications' };
}
