import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { accountsRoutes } from '@/app/screens/accounts/routes';
import { cartRoutes } from '@/app/screens/cart/routes';
import { giftCardsRoutes } from '@/app/screens/giftCards/routes';
import { loyaltyRoutes } from '@/app/screens/loyalty/routes';
import { menuRoutes } from '@/app/screens/menu/routes';
import { notificationsRoutes } from '@/app/screens/notifications/routes';
import { ordersRoutes } from '@/app/screens/orders/routes';
import { paymentsRoutes } from '@/app/screens/payments/routes';
import { staffRoutes } from '@/app/screens/staff/routes';
import { storesRoutes } from '@/app/screens/stores/routes';
import { supportRoutes } from '@/app/screens/support/routes';
import { useMemberId, useStaffStoreId } from '@/hooks/common/useSession';

import { MainTabs } from './MainTabs';
import type { RouteDefinition } from './routeTable';
import type { RootRoutes } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

// Each table is checked against its own routes; `Object.entries` cannot keep that pairing.
const FEATURE_ROUTES = Object.entries({
  ...accountsRoutes,
  ...cartRoutes,
  ...giftCardsRoutes,
  ...loyaltyRoutes,
  ...menuRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...paymentsRoutes,
  ...staffRoutes,
  ...storesRoutes,
  ...supportRoutes,
}) as [keyof RootRoutes, RouteDefinition<object>][];

export function RootStack() {
  const isAllowed = { member: useMemberId() !== undefined, staff: useStaffStoreId() !== undefined };

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'ios_from_right' }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {FEATURE_ROUTES.filter(([, { access }]) => !access || isAllowed[access]).map(
        ([name, { component, options }]) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ),
      )}
    </Stack.Navigator>
  );
}
