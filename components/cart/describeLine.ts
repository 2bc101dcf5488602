import { listCustomizations } from '@/domain/cart/linePricing';
import type { OrderLine } from '@/domain/orders/types';

/** "M · 16 oz · Less ice · Chia seeds × 2". */
export function describeLine(line: OrderLine): string {
  // No-break spaces keep a quantity on the same line as its add-on.
  return [line.sizeLabel, ...listCustomizations(line)]
    .join(' · ')
    .replaceAll(' × ', '\u00A0×\u00A0');
}
