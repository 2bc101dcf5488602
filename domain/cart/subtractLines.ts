import type { CartLine } from '@/domain/orders/types';

import { countUnits } from './cartLines';
import { getSelectionKey } from './selection';

/** Returns the units of `lines` that `removedLines` does not cover. */
export function subtractLines(lines: CartLine[], removedLines: CartLine[]): CartLine[] {
  return lines.flatMap((line) => {
    const lineKey = getSelectionKey(line);
    const matches = removedLines.filter((removedLine) => getSelectionKey(removedLine) === lineKey);
    const qty = line.qty - countUnits(matches);
    return qty > 0 ? [{ ...line, qty }] : [];
  });
}
