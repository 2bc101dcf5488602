import { buildOrderLine, buildVoucher } from '@/test/support/loyaltyValues';

import type { Voucher } from './types';
import { countRemainingDays, listActiveVouchers, rankVouchers } from './vouchers';

const now = new Date('2027-06-01T12:00:00+08:00');
const tomorrow = new Date('2027-06-02T12:00:00+08:00');

function listRankedIds(vouchers: Voucher[]): string[] {
  return rankVouchers(vouchers, [buildOrderLine()], now).map(({ voucher }) => voucher.id);
}

describe('rankVouchers', () => {
  test('puts the largest saving first and an inapplicable voucher last', () => {
    const vouchers = [
      buildVoucher({ id: 'minimumSpend', value: 2000, minSpendSen: 5000 }),
      buildVoucher({ id: 'percent', kind: 'percent', value: 10 }),
      buildVoucher({ id: 'freeItem', kind: 'freeItem' }),
      buildVoucher({ id: 'fixed' }),
    ];
    expect(listRankedIds(vouchers)).toEqual(['freeItem', 'fixed', 'percent', 'minimumSpend']);
  });

  test('orders equal savings by the first to expire', () => {
    const vouchers = [
      buildVoucher({ id: 'late' }),
      buildVoucher({ id: 'soon', validTo: tomorrow }),
    ];
    expect(listRankedIds(vouchers)).toEqual(['soon', 'late']);
  });
});

describe('listActiveVouchers', () => {
  test('omits used and expired vouchers', () => {
    const vouchers = [buildVoucher({ usedOrderId: 'order' }), buildVoucher({ validTo: now })];
    expect(listActiveVouchers(vouchers, now)).toEqual([]);
  });

  test('includes a voucher that has not started', () => {
    expect(listActiveVouchers([buildVoucher({ validFrom: tomorrow })], now)).toHaveLength(1);
  });
});

describe('countRemainingDays', () => {
  test.each([
    ['2027-06-02T00:00:00+08:00', 0],
    ['2027-06-02T00:01:00+08:00', 1],
    ['2027-06-08T00:00:00+08:00', 6],
  ])('for validTo %s is %i', (validTo, expectedDayCount) => {
    const voucher = buildVoucher({ validTo: new Date(validTo) });
    expect(countRemainingDays(voucher, now)).toBe(expectedDayCount);
  });
});
