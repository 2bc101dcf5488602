import { useCallback, useState } from 'react';

import { isSoldOut } from '@/domain/menu/availability';
import type { MenuItem } from '@/domain/menu/types';
import type { Store } from '@/domain/stores/types';
import { useCartStore, usePreferencesStore } from '@/hooks/common/useAppStores';
import { useMenuQuery } from '@/hooks/common/useCatalog';

interface StoreConflict {
  store: Store;
  soldOutItems: MenuItem[];
}

/** Selects a store, after asking if the cart holds items that are sold out there. */
export function useStoreChange(onChanged: () => void) {
  const { data: menuItems } = useMenuQuery();
  const lines = useCartStore((state) => state.lines);
  const setLines = useCartStore((state) => state.setLines);
  const updatePreferences = usePreferencesStore((state) => state.update);
  const [conflict, setConflict] = useState<StoreConflict>();

  const requestChange = useCallback(
    (store: Store) => {
      const soldOutItems = (menuItems ?? []).filter(
        (item) => isSoldOut(item, store.id) && lines.some(({ itemId }) => itemId === item.id),
      );
      if (soldOutItems.length > 0) {
        setConflict({ store, soldOutItems });
        return;
      }
      updatePreferences({ selectedStoreId: store.id });
      onChanged();
    },
    [lines, menuItems, onChanged, updatePreferences],
  );

  function removeSoldOutAndChange({ store, soldOutItems }: StoreConflict) {
    setLines(lines.filter(({ itemId }) => !soldOutItems.some(({ id }) => id === itemId)));
    updatePreferences({ selectedStoreId: store.id });
    setConflict(undefined);
    onChanged();
  }

  return {
    requestChange,
    conflict,
    removeSoldOutAndChange,
    dismissConflict: () => setConflict(undefined),
  };
}
