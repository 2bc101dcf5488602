import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ms } from 'date-fns/locale/ms';

import type { Language } from '@/domain/common/language';
import { getStartOfMalaysianDay, isIsoDate, toMalaysianClock } from '@/domain/common/time';

const DATE_LOCALES = { en: enGB, ms };

export const DATE_PATTERNS = {
  time: 'h:mm aaa',
  clock: 'h:mm',
  weekday: 'EEE',
  dayMonth: 'd MMM',
  date: 'd MMM yyyy',
  longDate: 'd MMMM yyyy',
  dateTime: 'd MMM yyyy, h:mm aaa',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats an instant, an ISO 8601 instant or a `YYYY-MM-DD` date in Malaysian time. */
export function formatDate(value: Date | string, style: DateStyle, language: Language): string {
  const instant =
    typeof value === 'string' && isIsoDate(value) ? getStartOfMalaysianDay(value) : new Date(value);
  const wallClock = new UTCDateMini(toMalaysianClock(instant).getTime());
  return format(wallClock, DATE_PATTERNS[style], { locale: DATE_LOCALES[language] });
}
