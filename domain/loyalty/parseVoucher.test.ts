import { parseVoucher } from './parseVoucher';

const FIELDS = {
  id: 'v1',
  code: 'segar-10',
  kind: 'percent',
  value: 10,
  validFrom: '2027-03-01',
  validTo: '2027-03-31',
};

test('the code is normalized', () => {
  expect(parseVoucher(FIELDS).value.code).toBe('SEGAR10');
});

test('a validTo date includes that whole Malaysian day', () => {
  expect(parseVoucher(FIELDS).value.validTo).toEqual(new Date('2027-04-01T00:00:00+08:00'));
});

test('a percentage over 100 excludes the voucher', () => {
  expect(parseVoucher({ ...FIELDS, value: 150 }).problems).toEqual([
    expect.objectContaining({ field: 'value', value: '150' }),
  ]);
});
