import fc from 'fast-check';

import { evaluateReward, evaluateVoucher, type DiscountResult } from '@/domain/loyalty/discounts';
import type { Voucher } from '@/domain/loyalty/types';
import type { MenuItem } from '@/domain/menu/types';
import type { OrderLine } from '@/domain/orders/types';

import { calculateSubtotalSen, priceLine } from './linePricing';
import {
  calculatePointsEarned,
  calculateTotals,
  getMinimumChargeShortfallSen,
  MINIMUM_CHARGE_SEN,
} from './totals';

fc.configureGlobal({ seed: 20270301, numRuns: 2000 });

const NOW = new Date('2027-03-01T12:00:00+08:00');

// Small amounts are weighted up, because the rules change at 0 and at RM2.
const amountSen = fc.oneof(fc.nat(400), fc.nat(5000));

const lineInput = fc.record({
  itemId: fc.constantFrom('juice', 'smoothie'),
  sizeSen: amountSen,
  optionSen: fc.nat(300),
  addOnSen: fc.nat(300),
  addOnQty: fc.nat(3),
  qty: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 20 })),
});
type LineInput = typeof lineInput extends fc.Arbitrary<infer T> ? T : never;

function createOrderLine({ itemId, sizeSen, optionSen, addOnSen, addOnQty, qty }: LineInput) {
  const option = { id: 'oat', label: 'Oat milk', priceSen: optionSen, kcal: 0 };
  const item: MenuItem = {
    id: itemId,
    name: itemId,
    category: 'Juices',
    description: '',
    ingredients: [],
    tags: [],
    sizes: [{ code: 'M', label: 'Medium', priceSen: sizeSen, kcal: 0 }],
    optionGroups: [{ id: 'milk', name: 'Milk', min: 1, max: 1, choices: [option] }],
    addOns: [{ id: 'chia', label: 'Chia seeds', priceSen: addOnSen, kcal: 0 }],
    unavailableStoreIds: [],
  };
  const addOns = [{ choiceId: 'chia', qty: addOnQty }];
  const { line } = priceLine(
    { itemId, sizeCode: 'M', choiceIds: ['oat'], addOns, qty },
    { itemsById: new Map([[itemId, item]]), storeId: undefined, now: NOW },
  );
  return line as OrderLine;
}

function createVoucher(kind: Voucher['kind'], value: number): Voucher {
  const validity = { validFrom: NOW, validTo: new Date('2028-01-01') };
  return { ...validity, id: 'voucher', code: 'CODE', kind, value, minSpendSen: 0, source: 'promo' };
}

const getDiscountSen = (result: DiscountResult) => (result.isApplicable ? result.discountSen : 0);

const orderLines = fc.array(lineInput.map(createOrderLine), { minLength: 1, maxLength: 3 });
const percentage = fc.integer({ min: 1, max: 100 });
const voucher = fc.oneof(
  percentage.map((value) => createVoucher('percent', value)),
  amountSen.map((value) => createVoucher('fixedSen', value)),
  fc.constant(createVoucher('freeItem', 0)),
);

const checkout = fc
  .tuple(orderLines, voucher, amountSen)
  .map(([lines, voucher, giftBalanceSen]) => {
    const subtotalSen = calculateSubtotalSen(lines);
    const discountSen = getDiscountSen(evaluateVoucher(voucher, lines, NOW));
    const totals = calculateTotals({ subtotalSen, discountSen, giftBalanceSen });
    return { ...totals, giftBalanceSen, totalSen: subtotalSen - discountSen };
  });

function expectForAll<T>(arbitrary: fc.Arbitrary<T>, predicate: (value: T) => boolean): void {
  fc.assert(fc.property(arbitrary, predicate));
}

describe('totals', () => {
  it('split the total exactly between gift balance and payment', () => {
    expectForAll(checkout, (order) => order.totalSen === order.giftAppliedSen + order.paidSen);
  });

  it('are whole sen and never negative', () => {
    expectForAll(checkout, (order) =>
      Object.values(order).every((value) => Number.isInteger(value) && value >= 0),
    );
  });

  it('apply no more than the gift balance', () => {
    expectForAll(checkout, (order) => order.giftAppliedSen <= order.giftBalanceSen);
  });

  it('leave gift balance unused only to reach the minimum charge', () => {
    expectForAll(
      checkout,
      (order) =>
        order.giftAppliedSen === Math.min(order.giftBalanceSen, order.totalSen) ||
        order.paidSen === Math.min(MINIMUM_CHARGE_SEN, order.totalSen),
    );
  });

  it('block an order exactly when its total is below RM2 and not covered', () => {
    expectForAll(checkout, (order) => {
      const isBlocked =
        order.giftBalanceSen < order.totalSen && order.totalSen < MINIMUM_CHARGE_SEN;
      const expectedShortfallSen = isBlocked ? MINIMUM_CHARGE_SEN - order.totalSen : 0;
      return getMinimumChargeShortfallSen(order) === expectedShortfallSen;
    });
  });

  it('earn a point per whole ringgit of the total', () => {
    expectForAll(
      checkout,
      (order) => calculatePointsEarned(order) === Math.floor(order.totalSen / 100),
    );
  });
});

it('prices a line as size, options and add-ons, times its quantity', () => {
  expectForAll(
    lineInput,
    (input) =>
      calculateSubtotalSen([createOrderLine(input)]) ===
      (input.sizeSen + input.optionSen + input.addOnSen * input.addOnQty) * input.qty,
  );
});

describe('discounts', () => {
  it('round a percentage down by less than one sen', () => {
    expectForAll(fc.tuple(orderLines, percentage), ([lines, value]) => {
      const discountSen = getDiscountSen(
        evaluateVoucher(createVoucher('percent', value), lines, NOW),
      );
      const remainderHundredths = calculateSubtotalSen(lines) * value - discountSen * 100;
      return remainderHundredths >= 0 && remainderHundredths < 100;
    });
  });

  it('give a reward the highest size price among the lines of its item', () => {
    const reward = {
      id: 'reward',
      name: 'Juice',
      pointsCost: 1,
      grantsItemId: 'juice',
      active: true,
    };
    expectForAll(orderLines, (lines) => {
      const prices = lines
        .filter(({ itemId }) => itemId === 'juice')
        .map((line) => line.sizePriceSen);
      return getDiscountSen(evaluateReward(reward, lines, 1)) === Math.max(0, ...prices);
    });
  });
});
