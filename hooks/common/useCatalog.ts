import { useMemo } from 'react';

import type { MenuItemsById } from '@/domain/menu/types';
import { estimateWaitMinutes } from '@/domain/orders/pickupTime';
import type { StoreQueue } from '@/domain/orders/types';
import type { Store } from '@/domain/stores/types';
import { getStoreSource, MENU_SOURCE, STORES_SOURCE } from '@/services/catalogSources';

import { usePreferencesStore } from './useAppStores';
import { useLiveDocument, useLiveQuery } from './useLiveData';
import { useRuntime } from './useRuntime';

/** Every valid menu item, including those out of season. */
export function useMenuQuery() {
  return useLiveQuery(MENU_SOURCE);
}

/** Undefined until the menu has loaded. */
export function useMenuItemsById(): MenuItemsById | undefined {
  const { data: items } = useMenuQuery();
  return useMemo(() => items && new Map(items.map((item) => [item.id, item])), [items]);
}

export function useStoresQuery() {
  return useLiveQuery(STORES_SOURCE);
}

/** Listens to this store alone. Until it answers, the saved store list supplies the value. */
export function useStoreById(storeId: string | undefined): Store | undefined {
  const { queryClient, liveQueries } = useRuntime();
  const { data: store } = useLiveDocument(storeId ? getStoreSource(storeId) : undefined);
  if (store !== undefined) return store ?? undefined;
  const savedStores = queryClient.getQueryData(liveQueries.getQueryOptions(STORES_SOURCE).queryKey);
  return savedStores?.find(({ id }) => id === storeId);
}

/** Undefined until the user has chosen a store: a default could send an order to the wrong one. */
export function useSelectedStore(): Store | undefined {
  return useStoreById(usePreferencesStore((state) => state.selectedStoreId));
}

/** How long an order placed now would take at `store`, live. */
export function useWaitMinutes(store: Store | undefined): number | undefined {
  // A query, because the Firestore emulator can hide a new document from a document listener.
  const { data: [queue] = [] } = useLiveQuery<StoreQueue>(
    store && { path: 'storeQueues', where: [['id', '==', store.id]], isPublic: true },
  );
  return store && estimateWaitMinutes(store.prepMinutes, queue?.orderCount ?? 0);
}
