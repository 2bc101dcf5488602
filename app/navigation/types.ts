import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountsRoutes } from '@/app/screens/accounts/routes';
import type { CartRoutes } from '@/app/screens/cart/routes';
import type { GiftCardsRoutes } from '@/app/screens/giftCards/routes';
import type { LoyaltyRoutes } from '@/app/screens/loyalty/routes';
import type { MenuRoutes } from '@/app/screens/menu/routes';
import type { NotificationsRoutes } from '@/app/screens/notifications/routes';
import type { OrdersRoutes } from '@/app/screens/orders/routes';
import type { PaymentsRoutes } from '@/app/screens/payments/routes';
import type { StaffRoutes } from '@/app/screens/staff/routes';
import type { StoresRoutes } from '@/app/screens/stores/routes';
import type { SupportRoutes } from '@/app/screens/support/routes';

export type TabRoutes = {
  Home: undefined;
  Menu: undefined;
  Orders: undefined;
  Rewards: undefined;
  Profile: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountsRoutes &
  CartRoutes &
  GiftCardsRoutes &
  LoyaltyRoutes &
  MenuRoutes &
  NotificationsRoutes &
  OrdersRoutes &
  PaymentsRoutes &
  StaffRoutes &
  StoresRoutes &
  SupportRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootRoutes {}
  }
}
