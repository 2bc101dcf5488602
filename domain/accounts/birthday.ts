import { getMalaysianDate, isIsoDate, type IsoDate } from '@/domain/common/time';

import type { Member } from './types';

export const EARLIEST_BIRTHDAY: IsoDate = '1900-01-01';

export function isValidBirthday(birthday: string, now: Date): boolean {
  return isIsoDate(birthday) && birthday >= EARLIEST_BIRTHDAY && birthday <= getMalaysianDate(now);
}

/** Returns the `MM-DD` that `Member.birthdayMonthDay` stores. */
export function getBirthdayMonthDay(birthday: IsoDate): string {
  return birthday.slice(5);
}

/** Returns when the birthday can next be edited, or undefined if it can be edited at `now`. */
export function getNextBirthdayEditAt(
  { birthdayEditedAt }: Pick<Member, 'birthdayEditedAt'>,
  now: Date,
): Date | undefined {
  if (!birthdayEditedAt) return undefined;
  const nextEditAt = new Date(birthdayEditedAt);
  nextEditAt.setUTCFullYear(nextEditAt.getUTCFullYear() + 1);
  return nextEditAt > now ? nextEditAt : undefined;
}
