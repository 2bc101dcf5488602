import { MERCHANDISE_CATEGORY } from '@/domain/menu/types';
import { buildOrderLine, buildVoucher } from '@/test/support/loyaltyValues';

import { evaluateReward, evaluateVoucher } from './discounts';
import type { Reward, Voucher } from './types';

const now = new Date('2027-06-01T12:00:00+08:00');
const greens = buildOrderLine();
const mango = buildOrderLine({ itemId: 'mango', sizePriceSen: 1400, unitSen: 1400, qty: 2 });
const bottle = buildOrderLine({
  itemId: 'bottle',
  category: MERCHANDISE_CATEGORY,
  sizePriceSen: 3900,
  unitSen: 3900,
});

function evaluateTerms(terms: Partial<Voucher>, lines = [greens]) {
  return evaluateVoucher(buildVoucher(terms), lines, now);
}

describe('evaluateVoucher', () => {
  test('rounds a percentage down to the sen', () => {
    const lines = [buildOrderLine({ unitSen: 1099 })];
    expect(evaluateTerms({ kind: 'percent', value: 15 }, lines)).toMatchObject({
      discountSen: 164,
    });
  });

  test('limits a fixed amount to the subtotal', () => {
    expect(evaluateTerms({ value: 5000 })).toMatchObject({ discountSen: 1600 });
  });

  test('accepts a subtotal equal to the minimum spend', () => {
    expect(evaluateTerms({ minSpendSen: 1600 })).toMatchObject({ isApplicable: true });
  });

  test('reports the shortfall from the minimum spend', () => {
    expect(evaluateTerms({ minSpendSen: 2000 })).toMatchObject({
      reason: 'minimumSpendNotMet',
      params: { shortfallSen: 400 },
    });
  });

  test('covers the size price of one unit of the most expensive drink', () => {
    expect(evaluateTerms({ kind: 'freeItem' }, [greens, mango, bottle])).toMatchObject({
      discountSen: 1400,
    });
  });

  test('covers only the eligible items when the voucher lists them', () => {
    const terms: Partial<Voucher> = { kind: 'freeItem', eligibleItemIds: ['greens'] };
    expect(evaluateTerms(terms, [greens, mango])).toMatchObject({ discountSen: 1200 });
  });

  test('does not treat merchandise as a drink', () => {
    expect(evaluateTerms({ kind: 'freeItem' }, [bottle])).toMatchObject({
      reason: 'noEligibleItem',
    });
  });

  test.each<[string, Partial<Voucher>]>([
    ['voucherUsed', { usedOrderId: 'order' }],
    ['voucherExpired', { validTo: now }],
    ['voucherNotStarted', { validFrom: new Date(now.getTime() + 1) }],
  ])('reports %s', (reason, terms) => {
    expect(evaluateTerms(terms)).toMatchObject({ reason });
  });
});

describe('evaluateReward', () => {
  const reward: Reward = {
    id: 'reward',
    name: 'Petik bottle',
    pointsCost: 100,
    grantsItemId: 'bottle',
    active: true,
  };

  test('covers the granted item, which can be merchandise', () => {
    expect(evaluateReward(reward, [greens, bottle], 100)).toMatchObject({ discountSen: 3900 });
  });

  test('reports the missing points', () => {
    expect(evaluateReward(reward, [bottle], 99)).toMatchObject({ params: { missingPoints: 1 } });
  });

  test('needs the granted item in the cart', () => {
    expect(evaluateReward(reward, [greens], 100)).toMatchObject({ reason: 'noEligibleItem' });
  });

  test('refuses an inactive reward', () => {
    expect(evaluateReward({ ...reward, active: false }, [bottle], 100)).toMatchObject({
      reason: 'rewardUnavailable',
    });
  });
});
