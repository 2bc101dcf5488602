import { useMemo } from 'react';

import { calculateSubtotalSen, priceLine, type LinePricing } from '@/domain/cart/linePricing';
import { getSelectionKey } from '@/domain/cart/selection';
import type { MenuItem } from '@/domain/menu/types';
import type { CartLine, OrderLine } from '@/domain/orders/types';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useMenuItemsById, useSelectedStore } from '@/hooks/common/useCatalog';
import { useNow } from '@/hooks/common/useNow';

export interface CartEntry {
  lineKey: string;
  cartLine: CartLine;
  item: MenuItem | undefined;
  pricing: LinePricing;
}

export interface PricedCart {
  entries: CartEntry[];
  /** The entries that have no problem. Only they count towards `subtotalSen`. */
  availableLines: OrderLine[];
  subtotalSen: number;
}

/** The cart at the selected store's current prices. Undefined until the menu has loaded. */
export function usePricedCart(): PricedCart | undefined {
  const cartLines = useCartStore((cart) => cart.lines);
  const itemsById = useMenuItemsById();
  const storeId = useSelectedStore()?.id;
  const now = useNow();

  return useMemo(() => {
    if (!itemsById) return undefined;
    const entries = cartLines.map((cartLine) => ({
      lineKey: getSelectionKey(cartLine),
      cartLine,
      item: itemsById.get(cartLine.itemId),
      pricing: priceLine(cartLine, { itemsById, storeId, now }),
    }));
    const availableLines = entries.flatMap(({ pricing }) => (pricing.problem ? [] : pricing.line));
    return { entries, availableLines, subtotalSen: calculateSubtotalSen(availableLines) };
  }, [cartLines, itemsById, now, storeId]);
}
