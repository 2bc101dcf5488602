import { listCodeSpellings } from './voucherCodes';

test.each(['JUICE10', ' juice 10 ', 'Juice-10'])('"%s" matches a stored "juice-10"', (code) => {
  expect(listCodeSpellings(code)).toContain('juice-10');
});

test('keeps the typed spelling, whatever its case', () => {
  expect(listCodeSpellings('HariRaya')).toContain('HariRaya');
});

test('keeps the typed separators in the other case', () => {
  expect(listCodeSpellings('petik-ab12')).toContain('PETIK-AB12');
});
