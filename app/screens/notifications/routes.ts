import type { RouteTable } from '@/app/navigation/routeTable';

import { NotificationsScreen } from './NotificationsScreen';

export type NotificationsRoutes = {
  Notifications: undefined;
};

export const notificationsRoutes: RouteTable<NotificationsRoutes> = {
  Notifications: { component: NotificationsScreen },
};
