import { priceLine } from '@/domain/cart/linePricing';
import type { MenuItem } from '@/domain/menu/types';

import { findUsualStoreId, planReorder } from './reorder';
import type { OrderLine } from './types';

const SIZE = { code: 'M', label: 'Medium', priceSen: 1200, kcal: 150 };
const ITEM: MenuItem = {
  id: 'greens',
  name: 'Greens',
  category: 'Juices',
  description: '',
  ingredients: [],
  tags: [],
  sizes: [SIZE],
  optionGroups: [],
  addOns: [],
  unavailableStoreIds: [],
};
const CART_LINE = { itemId: 'greens', sizeCode: 'M', choiceIds: [], addOns: [], qty: 2 };

function createContext(items: MenuItem[]) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return { itemsById, storeId: 'bangsar', now: new Date('2027-03-01T12:00:00+08:00') };
}

const PREVIOUS_LINES = [priceLine(CART_LINE, createContext([ITEM])).line as OrderLine];

describe('planReorder', () => {
  it('repeats an unchanged line', () => {
    expect(planReorder(PREVIOUS_LINES, createContext([ITEM]))).toEqual({
      lines: [CART_LINE],
      subtotalSen: 2400,
      changes: [],
    });
  });

  it.each([1100, 1300])('keeps and reports a line whose price became %i', (unitSen) => {
    const context = createContext([{ ...ITEM, sizes: [{ ...SIZE, priceSen: unitSen }] }]);

    expect(planReorder(PREVIOUS_LINES, context)).toEqual({
      lines: [CART_LINE],
      subtotalSen: 2 * unitSen,
      changes: [{ name: 'Greens', previousUnitSen: 1200, unitSen }],
    });
  });

  it.each([
    ['removed', []],
    ['outOfSeason', [{ ...ITEM, seasonalTo: '2027-02-28' }]],
    ['soldOut', [{ ...ITEM, unavailableStoreIds: ['bangsar'] }]],
    ['optionsChanged', [{ ...ITEM, sizes: [{ ...SIZE, code: 'L' }] }]],
  ])('omits and reports a line with the problem %s', (problem, items) => {
    expect(planReorder(PREVIOUS_LINES, createContext(items))).toEqual({
      lines: [],
      subtotalSen: 0,
      changes: [{ name: 'Greens', problem }],
    });
  });
});

describe('findUsualStoreId', () => {
  it.each([
    ['the most frequent store', ['ttdi', 'bangsar', 'bangsar'], 'bangsar'],
    ['the newest of equally frequent stores', ['ttdi', 'bangsar'], 'ttdi'],
    ['undefined without orders', [], undefined],
  ])('returns %s', (_description, storeIds, expectedStoreId) => {
    expect(findUsualStoreId(storeIds.map((storeId) => ({ storeId })))).toBe(expectedStoreId);
  });
});
