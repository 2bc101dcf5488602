import { isInSeason, isSoldOut } from '@/domain/menu/availability';
import type { MenuItemsById } from '@/domain/menu/types';
import type { CartLine, OrderLine } from '@/domain/orders/types';

import { findUnmetGroups, resolveSelection } from './selection';

export type LineProblem = 'removed' | 'outOfSeason' | 'soldOut' | 'optionsChanged';

export interface PricingContext {
  itemsById: MenuItemsById;
  storeId: string | undefined;
  now: Date;
}

export type LinePricing =
  | { line: OrderLine; problem?: undefined }
  // `line` is present when the line can still be described, as a sold-out one can.
  | { line?: OrderLine; problem: LineProblem };

export function priceLine(cartLine: CartLine, context: PricingContext): LinePricing {
  const item = context.itemsById.get(cartLine.itemId);
  if (!item) return { problem: 'removed' };
  const resolved = resolveSelection(item, cartLine);
  if (!resolved || findUnmetGroups(item, cartLine.choiceIds).length > 0) {
    return { problem: 'optionsChanged' };
  }

  const line: OrderLine = {
    itemId: item.id,
    name: item.name,
    category: item.category,
    imageUrl: item.imageUrl,
    tileColor: item.tileColor,
    sizeCode: resolved.size.code,
    sizeLabel: resolved.size.label,
    sizePriceSen: resolved.size.priceSen,
    choiceIds: resolved.choices.map(({ id }) => id),
    choiceLabels: resolved.choices.map(({ label }) => label),
    addOns: resolved.addOns.map(({ addOn, qty }) => ({
      choiceId: addOn.id,
      label: addOn.label,
      qty,
    })),
    qty: cartLine.qty,
    unitSen: resolved.unitSen,
  };
  if (!isInSeason(item, context.now)) return { line, problem: 'outOfSeason' };
  if (isSoldOut(item, context.storeId)) return { line, problem: 'soldOut' };
  return { line };
}

export function calculateSubtotalSen(lines: Pick<OrderLine, 'unitSen' | 'qty'>[]): number {
  return lines.reduce((subtotalSen, line) => subtotalSen + line.unitSen * line.qty, 0);
}

/** Lists a line's options and add-ons: `["Less ice", "Chia seeds × 2"]`. */
export function listCustomizations(line: Pick<OrderLine, 'choiceLabels' | 'addOns'>): string[] {
  return [...line.choiceLabels, ...line.addOns.map(({ label, qty }) => `${label} × ${qty}`)];
}
