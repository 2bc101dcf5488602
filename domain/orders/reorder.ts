import { toCartLine } from '@/domain/cart/cartLines';
import { priceLine, type LineProblem, type PricingContext } from '@/domain/cart/linePricing';

import type { CartLine, Order, OrderLine } from './types';

export type ReorderChange = { name: string } & (
  { problem: LineProblem } | { problem?: undefined; previousUnitSen: number; unitSen: number }
);

export interface ReorderPlan {
  /** The lines that can be ordered now. */
  lines: CartLine[];
  /** The subtotal of `lines` at today's prices. */
  subtotalSen: number;
  /** Each line that was omitted or has a different price. */
  changes: ReorderChange[];
}

export function planReorder(previousLines: OrderLine[], context: PricingContext): ReorderPlan {
  const plan: ReorderPlan = { lines: [], subtotalSen: 0, changes: [] };
  for (const previousLine of previousLines) {
    const { line, problem } = priceLine(previousLine, context);
    if (problem) {
      plan.changes.push({ name: previousLine.name, problem });
      continue;
    }
    const { name, unitSen, qty } = line;
    plan.lines.push(toCartLine(line));
    plan.subtotalSen += unitSen * qty;
    if (unitSen !== previousLine.unitSen) {
      plan.changes.push({ name, previousUnitSen: previousLine.unitSen, unitSen });
    }
  }
  return plan;
}

/** The most frequent store in `recentOrders`, which are newest first. The newest wins a tie. */
export function findUsualStoreId(recentOrders: Pick<Order, 'storeId'>[]): string | undefined {
  const storeIds = recentOrders.map(({ storeId }) => storeId);
  const orderCounts = storeIds.map((storeId) => storeIds.filter((id) => id === storeId).length);
  return storeIds[orderCounts.indexOf(Math.max(...orderCounts))];
}
