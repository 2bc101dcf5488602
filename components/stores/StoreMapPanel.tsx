import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius } from '@/constants/theme';
import { listStoresByDistance } from '@/domain/stores/storeSearch';
import type { Coordinates, Store } from '@/domain/stores/types';
import { useServices } from '@/hooks/common/useRuntime';

import { StorePin, UserPositionDot } from './MapMarkers';

/** Pins are native views, of which Mapbox advises at most about 100. */
const MAX_PIN_COUNT = 60;
const NEARBY_STORE_COUNT = 3;

interface StoreMapPanelProps {
  /** In the order of the list. */
  stores: Store[];
  selectedStoreId?: string;
  /** The map centres on this store. Without one it shows the user's surroundings. */
  focusedStore?: Store;
  userPosition?: Coordinates;
  onPinPress(store: Store): void;
}

export function StoreMapPanel({
  stores,
  selectedStoreId,
  focusedStore,
  userPosition,
  onPinPress,
}: StoreMapPanelProps) {
  const { StoreMap } = useServices();
  const { top } = useSafeAreaInsets();

  const { pinnedStores, focusPoints } = useMemo(() => {
    const orderedStores = focusedStore
      ? listStoresByDistance(stores, focusedStore).map(({ store }) => store)
      : stores;
    const firstStores = orderedStores.slice(0, MAX_PIN_COUNT);
    const overview = userPosition
      ? [userPosition, ...stores.slice(0, NEARBY_STORE_COUNT)]
      : firstStores;
    return { pinnedStores: firstStores, focusPoints: focusedStore ? [focusedStore] : overview };
  }, [focusedStore, stores, userPosition]);

  return (
    <StoreMap
      stores={pinnedStores}
      selectedStoreId={selectedStoreId}
      focusPoints={focusPoints}
      userPosition={userPosition}
      insets={{ top, bottom: radius.sheet }}
      renderPin={(store, isSelected) => (
        <StorePin name={store.name} isSelected={isSelected} onPress={() => onPinPress(store)} />
      )}
      renderUserPosition={() => <UserPositionDot />}
    />
  );
}
