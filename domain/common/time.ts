export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MALAYSIAN_TIME_ZONE = 'Asia/Kuala_Lumpur';

// Malaysia has one time zone and no daylight saving, so a fixed offset is exact and does not
// depend on the time zone support of Hermes's Intl.
const MALAYSIAN_OFFSET_MS = 8 * HOUR_MS;

/** A calendar date, `YYYY-MM-DD`. These strings sort chronologically. */
export type IsoDate = string;

/** Returns a Date whose UTC fields are the Malaysian wall-clock fields of `instant`. */
export function toMalaysianClock(instant: Date): Date {
  return new Date(instant.getTime() + MALAYSIAN_OFFSET_MS);
}

export function getMalaysianDate(instant: Date): IsoDate {
  return toMalaysianClock(instant).toISOString().slice(0, 10);
}

/** Returns the instant of 00:00 Malaysian time on `date`. */
export function getStartOfMalaysianDay(date: IsoDate): Date {
  return new Date(Date.parse(`${date}T00:00:00Z`) - MALAYSIAN_OFFSET_MS);
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return getMalaysianDate(addMilliseconds(getStartOfMalaysianDay(date), dayCount * DAY_MS));
}

/** Rejects other formats and dates that do not exist, such as 2027-02-30. */
export function isIsoDate(value: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  const startOfDay = getStartOfMalaysianDay(value);
  return !Number.isNaN(startOfDay.getTime()) && getMalaysianDate(startOfDay) === value;
}
