import { getBirthdayMonthDay } from '@/domain/accounts/birthday';
import { addDaysToDate, isIsoDate, type IsoDate } from '@/domain/common/time';

export const BIRTHDAY_VOUCHER_VALID_DAYS = 7;
export const MIN_DAYS_BETWEEN_BIRTHDAY_VOUCHERS = 330;

const LEAP_DAY = '02-29';

function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

function getDateInYear(monthDay: string, year: number): IsoDate {
  const date = `${year}-${monthDay}`;
  return monthDay === LEAP_DAY && !isIsoDate(date) ? `${year}-02-28` : date;
}

/** Returns the date in `year` on which the voucher starts: 28 February replaces a missing 29th. */
export function getBirthdayVoucherDate(birthday: IsoDate, year: number): IsoDate {
  return getDateInYear(getBirthdayMonthDay(birthday), year);
}

/** Lists the start dates of the birthday vouchers that are valid on `today`. */
function listCurrentVoucherDates(today: IsoDate): IsoDate[] {
  return Array.from({ length: BIRTHDAY_VOUCHER_VALID_DAYS }, (_, dayCount) =>
    addDaysToDate(today, -dayCount),
  );
}

/** Lists the `MM-DD` of every birthday whose voucher is valid on `today`. */
export function listDueMonthDays(today: IsoDate): string[] {
  const dates = listCurrentVoucherDates(today);
  const isLeapDayDue = dates.includes(getDateInYear(LEAP_DAY, getYear(today)));
  return [...new Set([...dates.map(getBirthdayMonthDay), ...(isLeapDayDue ? [LEAP_DAY] : [])])];
}

/** Returns the start date of the voucher for `birthday` that is valid on `today`, if any. */
export function findDueVoucherDate(birthday: IsoDate, today: IsoDate): IsoDate | undefined {
  return listCurrentVoucherDates(today).find(
    (date) => date === getBirthdayVoucherDate(birthday, getYear(date)),
  );
}
