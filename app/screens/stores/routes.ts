import type { RouteTable } from '@/app/navigation/routeTable';

import { StoresScreen } from './StoresScreen';

export type StoresRoutes = {
  Stores: undefined;
};

export const storesRoutes: RouteTable<StoresRoutes> = {
  Stores: { component: StoresScreen },
};
