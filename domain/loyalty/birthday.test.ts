import { findDueVoucherDate, getBirthdayVoucherDate, listDueMonthDays } from './birthday';

describe('getBirthdayVoucherDate', () => {
  test.each([
    ['1990-07-15', 2027, '2027-07-15'],
    ['2000-02-29', 2027, '2027-02-28'],
    ['2000-02-29', 2028, '2028-02-29'],
    ['2000-02-29', 2100, '2100-02-28'],
    ['1999-02-28', 2028, '2028-02-28'],
  ])('maps %s in %i to %s', (birthday, year, expectedDate) => {
    expect(getBirthdayVoucherDate(birthday, year)).toBe(expectedDate);
  });
});

describe('listDueMonthDays', () => {
  test('lists today and the six days before it, across a new year', () => {
    expect(listDueMonthDays('2027-01-03').join(' ')).toBe(
      '01-03 01-02 01-01 12-31 12-30 12-29 12-28',
    );
  });

  test.each([
    ['2027-02-27', false],
    ['2027-02-28', true],
    ['2027-03-06', true],
    ['2027-03-07', false],
    ['2028-02-28', false],
    ['2028-02-29', true],
  ])('on %s, includes 29 February: %s', (today, isIncluded) => {
    expect(listDueMonthDays(today).includes('02-29')).toBe(isIncluded);
  });
});

describe('findDueVoucherDate', () => {
  test("returns last year's date for a birthday just before the new year", () => {
    expect(findDueVoucherDate('1990-12-30', '2027-01-02')).toBe('2026-12-30');
  });

  test.each(['2027-07-14', '2027-07-22'])('returns nothing on %s for 15 July', (today) => {
    expect(findDueVoucherDate('1990-07-15', today)).toBeUndefined();
  });
});
