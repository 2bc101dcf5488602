import type { i18n } from 'i18next';

import type { Language } from '@/domain/common/language';
import type { NotificationEvent, NotificationText } from '@/domain/notifications/types';

function getTextKey(event: Exclude<NotificationEvent, { kind: 'offer' }>) {
  if (event.kind === 'voucherIssued') return `${event.source}Voucher` as const;
  if (event.kind === 'orderCollected' && event.pointsEarned > 0) return 'pointsEarned';
  return event.kind;
}

/** Words `event` in the translator's language, for both the push and the list in the app. */
export function getNotificationText(
  { t, language }: Pick<i18n, 't' | 'language'>,
  event: NotificationEvent,
): NotificationText {
  if (event.kind === 'offer') return event.text[language as Language] ?? event.text.en;
  const key = `notifications.events.${getTextKey(event)}` as const;
  const values = { ...event, count: 'pointsEarned' in event ? event.pointsEarned : undefined };
  return { title: t(`${key}.title`, values), body: t(`${key}.body`, values) };
}
