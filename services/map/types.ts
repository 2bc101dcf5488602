import type { ReactElement } from 'react';

import type { Coordinates, Store } from '@/domain/stores/types';

export interface StoreMapProps {
  stores: Store[];
  selectedStoreId?: string;
  /** The map moves to show these points whenever the array changes. */
  focusPoints: Coordinates[];
  userPosition?: Coordinates;
  /** How much of the map's top and bottom other views cover. */
  insets: { top: number; bottom: number };
  renderPin(store: Store, isSelected: boolean): ReactElement;
  renderUserPosition(): ReactElement;
}
