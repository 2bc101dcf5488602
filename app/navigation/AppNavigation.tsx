import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { PushCoordinator } from '@/components/notifications/PushCoordinator';
import { PaymentCoordinator } from '@/components/payments/PaymentCoordinator';
import { NewOrderAlert } from '@/components/staff/NewOrderAlert';
import { useStaffStoreId } from '@/hooks/common/useSession';
import { useNavigationTheme } from '@/hooks/theme/useNavigationTheme';

import { RootStack } from './RootStack';
import type { RootRoutes } from './types';

/** Staff open on the queue, with the customer's tabs behind it. */
const STAFF_STATE = { index: 1, routes: [{ name: 'Tabs' }, { name: 'StaffQueue' }] };

export function AppNavigation() {
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  const staffStoreId = useStaffStoreId();
  const isStaff = staffStoreId !== undefined;
  const wasStaff = useRef(isStaff);

  useEffect(() => {
    if (isStaff && !wasStaff.current) navigation.resetRoot(STAFF_STATE);
    wasStaff.current = isStaff;
  }, [isStaff, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      initialState={isStaff ? STAFF_STATE : undefined}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
      {isReady && <PushCoordinator />}
      {isReady && <PaymentCoordinator />}
      {isStaff && <NewOrderAlert key={staffStoreId} />}
    </NavigationContainer>
  );
}
