import type { TFunction } from 'i18next';

import { DAY_MS, getMalaysianDate } from '@/domain/common/time';
import { listPeriodsOnDate } from '@/domain/stores/openingHours';
import type { Store } from '@/domain/stores/types';

export function describeNextOpening(t: TFunction, opensAt: Date, now: Date): string {
  const isToday = getMalaysianDate(opensAt) === getMalaysianDate(now);
  return t(isToday ? 'stores.opensToday' : 'stores.opensLater', { opensAt });
}

export function describeTodaysHours(t: TFunction, store: Store, now: Date): string {
  const periods = store.closedToday ? [] : listPeriodsOnDate(store, getMalaysianDate(now));
  if (periods.length === 0) return t('stores.closedToday');
  return periods
    .map(({ opensAt, closesAt }) =>
      closesAt.getTime() - opensAt.getTime() === DAY_MS
        ? t('stores.allDay')
        : t('stores.hours', { opensAt, closesAt }),
    )
    .join(', ');
}
