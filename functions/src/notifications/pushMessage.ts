import { DEFAULT_LANGUAGE, type Language } from '@/domain/common/language';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { getNotificationCategory } from '@/domain/notifications/category';
import { getNotificationTarget, type PushData } from '@/domain/notifications/target';
import type { MemberNotification, NotificationEvent } from '@/domain/notifications/types';
import type { PushMessage } from '@/functions/src/services/push/types';
import { notifications as english } from '@/locales/en/notifications';
import { notifications as malay } from '@/locales/ms/notifications';
import { getNotificationText } from '@/locales/notificationText';

const RESOURCES = {
  en: { translation: { notifications: english } },
  ms: { translation: { notifications: malay } },
};

// A late push about an order's progress would contradict the order's current status.
const LIFETIMES_MS: Partial<Record<NotificationEvent['kind'], number>> = {
  orderPreparing: 5 * MINUTE_MS,
  orderReady: HOUR_MS,
};
const DEFAULT_LIFETIME_MS = DAY_MS;

/** Returns how much longer the push is worth delivering; zero or less once it is stale. */
export function getTimeToLiveMs({ event, createdAt }: MemberNotification, now: Date): number {
  const lifetimeMs = LIFETIMES_MS[event.kind] ?? DEFAULT_LIFETIME_MS;
  return createdAt.getTime() + lifetimeMs - now.getTime();
}

export async function createPushMessage(
  notification: MemberNotification,
  now: Date,
  language: Language = DEFAULT_LANGUAGE,
): Promise<PushMessage> {
  // Loaded on use, to keep i18next out of the cold start of every other function.
  const { createTranslator } = await import('@/locales/createTranslator');
  const { id, event } = notification;
  const data: PushData = { notificationId: id, ...getNotificationTarget(event) };
  return {
    ...getNotificationText(createTranslator(RESOURCES, language), event),
    data,
    category: getNotificationCategory(event),
    timeToLiveMs: getTimeToLiveMs(notification, now),
  };
}
