import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ListContent } from '@/components/common/ListContent';
import { Screen } from '@/components/common/Screen';
import { MapSheetLayout } from '@/components/stores/MapSheetLayout';
import { StoreCard } from '@/components/stores/StoreCard';
import { StoreListHeader } from '@/components/stores/StoreListHeader';
import { StoreListSkeleton } from '@/components/stores/StoreListSkeleton';
import { StoreMapPanel } from '@/components/stores/StoreMapPanel';
import { spacing } from '@/constants/theme';
import {
  listStoresByDistance,
  listStoresByName,
  type StoreListing,
} from '@/domain/stores/storeSearch';
import type { Store } from '@/domain/stores/types';
import { useSelectedStore, useStoresQuery } from '@/hooks/common/useCatalog';
import { useHasQueryFailed } from '@/hooks/common/useHasQueryFailed';
import { useNow } from '@/hooks/common/useNow';
import { useStoreChange } from '@/hooks/stores/useStoreChange';
import { useUserPosition } from '@/hooks/stores/useUserPosition';
import { useBottomInset } from '@/hooks/theme/useBottomInset';

export function StoresScreen({ navigation }: ScreenProps<'Stores'>) {
  const { t } = useTranslation();
  const now = useNow();
  const storesQuery = useStoresQuery();
  const hasFailed = useHasQueryFailed(storesQuery);
  const selectedStore = useSelectedStore();
  const { status, position, refresh } = useUserPosition();
  const [searchText, setSearchText] = useState('');
  const [focusedStore, setFocusedStore] = useState<Store>();
  const list = useRef<FlashListRef<StoreListing>>(null);
  const storeChange = useStoreChange(useCallback(() => navigation.goBack(), [navigation]));
  const listPadding = { paddingHorizontal: spacing.lg, paddingBottom: useBottomInset() };

  const listings = useMemo<StoreListing[]>(() => {
    const allStores = storesQuery.data ?? [];
    return position
      ? listStoresByDistance(allStores, position)
      : listStoresByName(allStores, searchText);
  }, [position, searchText, storesQuery.data]);
  const stores = useMemo(() => listings.map(({ store }) => store), [listings]);
  const highlightedStoreId = (focusedStore ?? selectedStore ?? (position && stores[0]))?.id;
  const isSearching = !position && searchText !== '';

  function showInList(store: Store) {
    setFocusedStore(store);
    void list.current?.scrollToIndex({ index: stores.indexOf(store), animated: true });
  }

  function showUserPosition() {
    setFocusedStore(undefined);
    refresh();
    list.current?.scrollToTop({ animated: true });
  }

  const emptyState = isSearching ? (
    <EmptyState
      title={t('stores.noMatchTitle')}
      message={t('stores.noMatchMessage')}
      actionLabel={t('stores.noMatchAction')}
      onActionPress={() => setSearchText('')}
    />
  ) : (
    <EmptyState
      title={t('stores.emptyTitle')}
      message={t('stores.emptyMessage')}
      actionLabel={t('common.retry')}
      onActionPress={() => void storesQuery.refetch()}
    />
  );

  return (
    <Screen body="fixed" background="surface">
      <MapSheetLayout
        shouldExpand={isSearching || hasFailed}
        map={
          <StoreMapPanel
            stores={stores}
            selectedStoreId={highlightedStoreId}
            focusedStore={focusedStore}
            userPosition={position}
            onPinPress={showInList}
          />
        }
        controls={
          <>
            <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
            {position && (
              <IconButton
                icon="locate"
                tone="link"
                label={t('stores.recenter')}
                onPress={showUserPosition}
              />
            )}
          </>
        }
      >
        <ListContent query={storesQuery} skeleton={<StoreListSkeleton />}>
          {() => (
            <FlashList
              ref={list}
              data={listings}
              keyExtractor={({ store }) => store.id}
              // The list reorders when the position arrives, and must then stay at its top.
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={listPadding}
              ListHeaderComponent={
                <StoreListHeader
                  positionStatus={status}
                  searchText={searchText}
                  onSearchTextChange={setSearchText}
                />
              }
              ListEmptyComponent={emptyState}
              renderItem={({ item }) => (
                <StoreCard
                  {...item}
                  now={now}
                  isHighlighted={item.store.id === highlightedStoreId}
                  onHighlight={setFocusedStore}
                  onOrder={storeChange.requestChange}
                />
              )}
            />
          )}
        </ListContent>
      </MapSheetLayout>
      <SoldOutDialog storeChange={storeChange} />
    </Screen>
  );
}

function SoldOutDialog({ storeChange }: { storeChange: ReturnType<typeof useStoreChange> }) {
  const { t } = useTranslation();
  const { conflict } = storeChange;
  if (!conflict) return null;
  return (
    <ConfirmDialog
      isVisible
      icon="storefront"
      title={t('stores.unavailableTitle', { name: conflict.store.name })}
      message={t('stores.unavailableMessage', {
        items: conflict.soldOutItems.map(({ name }) => name).join(', '),
      })}
      confirmLabel={t('stores.unavailableConfirm')}
      cancelLabel={t('stores.unavailableCancel')}
      onConfirm={() => storeChange.removeSoldOutAndChange(conflict)}
      onCancel={storeChange.dismissConflict}
    />
  );
}
