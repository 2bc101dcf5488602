import { createTranslator } from './createTranslator';
import { en } from './en';
import { formatTimestamp } from './formatTimestamp';

const { t } = createTranslator({ en: { translation: en } }, 'en');
const NOW = new Date('2027-01-11T07:00:00+08:00');

test.each([
  ['2027-01-11T00:05:00+08:00', 'Today, 12:05 am'],
  ['2027-01-10T23:55:00+08:00', 'Yesterday, 11:55 pm'],
  ['2027-01-09T09:42:00+08:00', '9 Jan, 9:42 am'],
  ['2026-12-30T09:42:00+08:00', '30 Dec 2026, 9:42 am'],
])('formats %s by its Malaysian date as "%s"', (instant, expected) => {
  expect(formatTimestamp(t, new Date(instant), NOW)).toBe(expected);
});
