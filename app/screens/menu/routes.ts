import type { RouteTable } from '@/app/navigation/routeTable';
import type { ItemSelection } from '@/domain/menu/types';

import { FavouritesScreen } from './FavouritesScreen';
import { ItemDetailScreen } from './ItemDetailScreen';

export type MenuRoutes = {
  ItemDetail: { itemId: string; cartLineKey?: string; selection?: ItemSelection };
  Favourites: undefined;
};

export const menuRoutes: RouteTable<MenuRoutes> = {
  ItemDetail: { component: ItemDetailScreen },
  Favourites: { component: FavouritesScreen, access: 'member' },
};
