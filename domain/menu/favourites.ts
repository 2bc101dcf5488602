import { getSelectionKey } from '@/domain/cart/selection';

import type { Favourite, ItemSelection } from './types';

export const MAX_FAVOURITE_COUNT = 30;

export function findFavourite(favourites: Favourite[], selection: ItemSelection) {
  const selectionKey = getSelectionKey(selection);
  return favourites.find((favourite) => getSelectionKey(favourite) === selectionKey);
}
