import type { TFunction } from 'i18next';

import { addDaysToDate, getMalaysianDate } from '@/domain/common/time';

/** Formats a past instant relative to `now`: "Today, 2:05 pm", "8 Jan, 9:42 am". */
export function formatTimestamp(t: TFunction, at: Date, now: Date): string {
  const date = getMalaysianDate(at);
  const today = getMalaysianDate(now);
  if (date === today) return t('common.timestamp.today', { at });
  if (date === addDaysToDate(today, -1)) return t('common.timestamp.yesterday', { at });

  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return t(isSameYear ? 'common.timestamp.thisYear' : 'common.timestamp.earlier', { at });
}
