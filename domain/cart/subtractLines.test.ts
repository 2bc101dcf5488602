import type { CartLine } from '@/domain/orders/types';

import { subtractLines } from './subtractLines';

function createLine(sizeCode: string, qty: number): CartLine {
  return { itemId: 'greens', sizeCode, choiceIds: [], addOns: [], qty };
}

it('keeps the units beyond those removed', () => {
  expect(subtractLines([createLine('M', 3)], [createLine('M', 1)])).toEqual([createLine('M', 2)]);
});

it('drops a line that is covered', () => {
  expect(subtractLines([createLine('M', 1)], [createLine('M', 2)])).toEqual([]);
});

it('keeps the same item in another size', () => {
  expect(subtractLines([createLine('L', 1)], [createLine('M', 1)])).toEqual([createLine('L', 1)]);
});
