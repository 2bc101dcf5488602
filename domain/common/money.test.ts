import { formatSen, formatSenCompact } from './money';

test.each([
  [0, 'RM0.00'],
  [5, 'RM0.05'],
  [1650, 'RM16.50'],
  [123450, 'RM1,234.50'],
  [-500, '−RM5.00'],
])('%i sen is %s', (amountSen, expectedText) => {
  expect(formatSen(amountSen)).toBe(expectedText);
});

test('the compact form drops only zero decimals', () => {
  expect([5000, 5050].map(formatSenCompact)).toEqual(['RM50', 'RM50.50']);
});
