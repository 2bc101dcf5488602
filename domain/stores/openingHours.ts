import {
  addDaysToDate,
  addMilliseconds,
  getMalaysianDate,
  getStartOfMalaysianDay,
  MINUTE_MS,
  toMalaysianClock,
  type IsoDate,
} from '@/domain/common/time';

import type { Store } from './types';

const CLOSES_SOON_MINUTES = 30;
const MINUTES_PER_DAY = 24 * 60;
const LOOKAHEAD_DAYS = 7;

type StoreSchedule = Pick<
  Store,
  'hours' | 'closedToday' | 'closedDates' | 'prepMinutes' | 'pausedUntil'
>;

export interface OpeningPeriod {
  opensAt: Date;
  closesAt: Date;
}

export interface OpeningStatus {
  state: 'open' | 'closesSoon' | 'closed';
  canOrder: boolean;
  /** Set when `canOrder` is false. */
  blockedReason?: 'storeClosed' | 'storeClosing' | 'storePaused';
  /** End of the current period. Absent when closed, or open for the whole next week. */
  closesAt?: Date;
  /** Start of the next period, when closed and one starts within a week. */
  opensAt?: Date;
}

function parseMinuteOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the periods that start on `date`, earliest first, ignoring `closedToday`. */
export function listPeriodsOnDate(store: StoreSchedule, date: IsoDate): OpeningPeriod[] {
  if (store.closedDates?.includes(date)) return [];
  const startOfDay = getStartOfMalaysianDay(date);
  const dayOfWeek = toMalaysianClock(startOfDay).getUTCDay();
  return store.hours
    .filter((interval) => interval.dayOfWeek === dayOfWeek)
    .map((interval) => {
      const openMinute = parseMinuteOfDay(interval.open);
      const closeMinute = parseMinuteOfDay(interval.close);
      const endMinute = closeMinute <= openMinute ? closeMinute + MINUTES_PER_DAY : closeMinute;
      return {
        opensAt: addMilliseconds(startOfDay, openMinute * MINUTE_MS),
        closesAt: addMilliseconds(startOfDay, endMinute * MINUTE_MS),
      };
    })
    .sort((first, second) => first.opensAt.getTime() - second.opensAt.getTime());
}

/** Finds the period that contains or follows `now`, merged with those adjacent to it. */
function findPeriod(store: StoreSchedule, now: Date): Partial<OpeningPeriod> {
  const today = getMalaysianDate(now);
  let found: OpeningPeriod | undefined;
  // Yesterday's period can run past midnight.
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAYS; dayOffset += 1) {
    const date = addDaysToDate(today, dayOffset);
    if (found && found.closesAt < getStartOfMalaysianDay(date)) return found;
    for (const period of listPeriodsOnDate(store, date)) {
      if (period.closesAt <= now) continue;
      if (!found) found = period;
      else if (period.opensAt > found.closesAt) return found;
      else if (period.closesAt > found.closesAt) found.closesAt = period.closesAt;
    }
  }
  return { opensAt: found?.opensAt };
}

export function getOpeningStatus(store: StoreSchedule, now: Date): OpeningStatus {
  const { opensAt, closesAt } = store.closedToday ? {} : findPeriod(store, now);
  if (!opensAt || opensAt > now) {
    return { state: 'closed', canOrder: false, blockedReason: 'storeClosed', opensAt };
  }

  const remainingMinutes = closesAt ? (closesAt.getTime() - now.getTime()) / MINUTE_MS : Infinity;
  const state = remainingMinutes <= CLOSES_SOON_MINUTES ? 'closesSoon' : 'open';
  if (remainingMinutes <= store.prepMinutes) {
    return { state, canOrder: false, blockedReason: 'storeClosing', closesAt };
  }
  if (store.pausedUntil && store.pausedUntil > now) {
    return { state, canOrder: false, blockedReason: 'storePaused', closesAt };
  }
  return { state, canOrder: true, closesAt };
}
