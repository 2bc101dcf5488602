import type { MemberSettings } from '@/domain/accounts/types';

import type { NotificationEvent } from './types';

/** Each is also the ID of an Android notification channel. */
export const NOTIFICATION_CATEGORIES = ['orders', 'offers', 'account'] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export function getNotificationCategory(event: NotificationEvent): NotificationCategory {
  if ('orderId' in event) return 'orders';
  if (event.kind === 'offer') return 'offers';
  if (event.kind === 'voucherIssued' && event.source === 'promo') return 'offers';
  return 'account';
}

/** `account` has no toggle: it covers gifts, earned vouchers and replies from support. */
export function isPushEnabled(
  category: NotificationCategory,
  { pushOrders, pushPromos }: Pick<MemberSettings, 'pushOrders' | 'pushPromos'>,
): boolean {
  return { orders: pushOrders, offers: pushPromos, account: true }[category];
}
