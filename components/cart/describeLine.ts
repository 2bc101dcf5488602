import { listCustomizations } from '@/domain/cart/linePricing';
import type { OrderLine } from '@/domain/orders/types';

/** "M · 16 oz · Less ice · Chia seeds × 2". */
export function describeLine(line: OrderLine): string {
  // No-break spaces make the text wrap between customizations, not inside one.
  return [line.sizeLabel, ...listCustomizations(line)]
    .map((label) => label.replaceAll(' ', '\u00A0'))
    .join('\u00A0· ');
}
