import { useMemo } from 'react';

import { priceLine, type LinePricing } from '@/domain/cart/linePricing';
import type { Favourite, MenuItem } from '@/domain/menu/types';
import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { useMenuItemsById } from '@/hooks/common/useCatalog';
import { useNow } from '@/hooks/common/useNow';

import { useFavouritesQuery } from './useFavourites';

export interface PricedFavourite {
  favourite: Favourite;
  /** Absent once the item has left the menu. */
  item?: MenuItem;
  pricing: LinePricing;
}

/** The favourites at today's prices in the selected store. Undefined until they have loaded. */
export function usePricedFavourites(): PricedFavourite[] | undefined {
  const { data: favourites } = useFavouritesQuery();
  const itemsById = useMenuItemsById();
  const storeId = usePreferencesStore((preferences) => preferences.selectedStoreId);
  const now = useNow();

  return useMemo(
    () =>
      itemsById &&
      favourites?.map((favourite) => ({
        favourite,
        item: itemsById.get(favourite.itemId),
        pricing: priceLine({ ...favourite, qty: 1 }, { itemsById, storeId, now }),
      })),
    [favourites, itemsById, storeId, now],
  );
}
