import { getNextBirthdayEditAt, isValidBirthday } from './birthday';

describe('isValidBirthday', () => {
  // 00:30 on 11 January in Malaysia.
  const now = new Date('2027-01-10T16:30:00Z');

  test.each(['1996-02-29', '1900-01-01', '2027-01-11'])('accepts %s', (birthday) => {
    expect(isValidBirthday(birthday, now)).toBe(true);
  });

  test.each(['1997-02-29', '1899-12-31', '2027-01-12', '12/03/1996'])('rejects %s', (birthday) => {
    expect(isValidBirthday(birthday, now)).toBe(false);
  });
});

describe('getNextBirthdayEditAt', () => {
  const birthdayEditedAt = new Date('2026-03-05T04:00:00Z');
  const twelveMonthsLater = new Date('2027-03-05T04:00:00Z');

  test('returns undefined for a birthday that was never edited', () => {
    expect(getNextBirthdayEditAt({}, birthdayEditedAt)).toBeUndefined();
  });

  test('returns the instant 12 months after the last edit', () => {
    const now = new Date('2027-03-05T03:59:59Z');
    expect(getNextBirthdayEditAt({ birthdayEditedAt }, now)).toEqual(twelveMonthsLater);
  });

  test('returns undefined once 12 months have passed', () => {
    expect(getNextBirthdayEditAt({ birthdayEditedAt }, twelveMonthsLater)).toBeUndefined();
  });
});
