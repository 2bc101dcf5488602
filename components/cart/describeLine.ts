import { listCustomizations } from '@/domain/cart/linePricing';
import type { OrderLine } from '@/domain/orders/types';

/** "M · 16 oz · Less ice · Chia seeds × 2". */
export function describeLine(line: OrderLine): string {
  return [line.sizeLabel, ...listCustomizations(line)].join(' · ');
}
