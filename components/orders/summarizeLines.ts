import type { TFunction } from 'i18next';

import { countUnits } from '@/domain/cart/cartLines';
import type { OrderLine } from '@/domain/orders/types';

/** "Mango Swirl", "2 × Mango Swirl" or "Mango Swirl + 2 more". */
export function summarizeLines(t: TFunction, [firstLine, ...otherLines]: OrderLine[]): string {
  if (!firstLine) return '';
  const { name, qty } = firstLine;
  const title = qty > 1 ? t('orders.lineTitle', { qty, name }) : name;
  return otherLines.length > 0
    ? t('orders.moreLines', { name: title, count: countUnits(otherLines) })
    : title;
}
