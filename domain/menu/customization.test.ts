import { buildChoice, buildMenuItem, buildOptionGroup } from '@/test/support/menuValues';

import {
  needsCustomization,
  reconcileSelection,
  setAddOnQuantity,
  toggleChoice,
} from './customization';

const createGroup = (min: number, max: number) =>
  buildOptionGroup(min, max, ['mango', 'lime', 'guava']);

describe('toggleChoice', () => {
  test('replaces the choice of a single-choice group, and keeps other groups', () => {
    expect(toggleChoice(['no-ice', 'mango'], createGroup(1, 1), 'lime')).toEqual([
      'no-ice',
      'lime',
    ]);
  });

  test('keeps the only choice of a required single-choice group', () => {
    expect(toggleChoice(['mango'], createGroup(1, 1), 'mango')).toEqual(['mango']);
  });

  test('clears the choice of an optional group', () => {
    expect(toggleChoice(['mango'], createGroup(0, 1), 'mango')).toEqual([]);
  });

  test('adds a choice below the maximum', () => {
    expect(toggleChoice(['mango'], createGroup(0, 2), 'lime')).toEqual(['mango', 'lime']);
  });

  test('ignores a choice beyond the maximum', () => {
    expect(toggleChoice(['mango', 'lime'], createGroup(0, 2), 'guava')).toEqual(['mango', 'lime']);
  });
});

describe('setAddOnQuantity', () => {
  const addOns = [{ choiceId: 'chia', qty: 1 }];

  test('replaces the quantity', () => {
    expect(setAddOnQuantity(addOns, 'chia', 3)).toEqual([{ choiceId: 'chia', qty: 3 }]);
  });

  test('removes an add-on of quantity 0', () => {
    expect(setAddOnQuantity(addOns, 'chia', 0)).toEqual([]);
  });
});

test.each([
  [1, 1, false],
  [0, 2, false],
  [1, 2, true],
])('needsCustomization for a group of %i to %i choices is %s', (min, max, expected) => {
  const item = buildMenuItem('Mix', { optionGroups: [createGroup(min, max)] });
  expect(needsCustomization(item)).toBe(expected);
});

test('reconcileSelection drops the parts that the item no longer has', () => {
  const item = buildMenuItem('Mix', {
    optionGroups: [createGroup(0, 2)],
    addOns: [buildChoice('chia')],
  });
  const savedSelection = {
    itemId: item.id,
    sizeCode: 'XL',
    choiceIds: ['durian', 'lime'],
    addOns: [
      { choiceId: 'chia', qty: 2 },
      { choiceId: 'honey', qty: 1 },
    ],
  };

  expect(reconcileSelection(item, savedSelection)).toEqual({
    itemId: item.id,
    sizeCode: 'M',
    choiceIds: ['lime'],
    addOns: [{ choiceId: 'chia', qty: 2 }],
  });
});
