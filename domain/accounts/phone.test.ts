import { formatMobileNumber, parseMobileNumber } from './phone';

describe('parseMobileNumber', () => {
  test.each([
    '012-345 6789',
    '+60 12-345 6789',
    '60123456789',
    '123456789',
    '+60 012 345 6789',
    '  (012) 345.6789\n',
    '012–345 6789',
    '0060123456789',
    '\u202a+60 12‑345 6789\u202c',
  ])('normalizes %j to E.164', (input) => {
    expect(parseMobileNumber(input)).toBe('+60123456789');
  });

  test('accepts the ten digits of an 011 number', () => {
    expect(parseMobileNumber('011-1234 5678')).toBe('+601112345678');
  });

  test.each([
    ['an empty string', ''],
    ['an 011 number with nine digits', '+60111234567'],
    ['a number with a missing digit', '012-345 678'],
    ['a number with an extra digit', '012-345 67890'],
    ['a landline', '03-2345 6789'],
    ['a Singaporean mobile number', '+65 9123 4567'],
    ['a number inside other text', 'call 0123456789'],
    ['a number with an extension', '0123456789 ext. 5'],
  ])('returns null for %s', (_description, input) => {
    expect(parseMobileNumber(input)).toBeNull();
  });
});

describe('formatMobileNumber', () => {
  test.each([
    ['+60123456789', '+60 12-345 6789'],
    ['+601112345678', '+60 11-1234 5678'],
  ])('formats %s as %s', (phone, expected) => {
    expect(formatMobileNumber(phone)).toBe(expected);
  });
});
