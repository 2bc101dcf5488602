import { MAX_LINE_COUNT, MAX_LINE_QUANTITY } from '@/domain/orders/api';
import type { CartLine } from '@/domain/orders/types';

import { getSelectionKey } from './selection';

/** Drops the names and prices of an order line or a favourite, and add-ons of quantity 0. */
export function toCartLine({ itemId, sizeCode, choiceIds, addOns, qty }: CartLine): CartLine {
  const chosenAddOns = addOns
    .filter((addOn) => addOn.qty > 0)
    .map((addOn) => ({ choiceId: addOn.choiceId, qty: addOn.qty }));
  return { itemId, sizeCode, choiceIds, addOns: chosenAddOns, qty };
}

/** Merges lines of the same drink. Returns undefined if the result exceeds an order's limits. */
export function mergeLines(lines: CartLine[]): CartLine[] | undefined {
  const linesByKey = new Map<string, CartLine>();
  for (const line of lines) {
    const key = getSelectionKey(line);
    const earlierLine = linesByKey.get(key);
    linesByKey.set(key, earlierLine ? { ...earlierLine, qty: earlierLine.qty + line.qty } : line);
  }
  const mergedLines = [...linesByKey.values()];
  const isWithinLimits =
    mergedLines.length <= MAX_LINE_COUNT &&
    mergedLines.every(({ qty }) => qty <= MAX_LINE_QUANTITY);
  return isWithinLimits ? mergedLines : undefined;
}

export function addLine(lines: CartLine[], line: CartLine): CartLine[] | undefined {
  return mergeLines([...lines, toCartLine(line)]);
}

export function replaceLine(lines: CartLine[], lineKey: string, replacement: CartLine) {
  return mergeLines(
    lines.map((line) => (getSelectionKey(line) === lineKey ? toCartLine(replacement) : line)),
  );
}

export function setLineQuantity(lines: CartLine[], lineKey: string, qty: number): CartLine[] {
  return lines
    .map((line) =>
      getSelectionKey(line) === lineKey ? { ...line, qty: Math.min(qty, MAX_LINE_QUANTITY) } : line,
    )
    .filter((line) => line.qty > 0);
}

export function countUnits(lines: Pick<CartLine, 'qty'>[]): number {
  return lines.reduce((unitCount, line) => unitCount + line.qty, 0);
}
