import { useEffect, useEffectEvent } from 'react';

import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { useActiveOrders } from '@/hooks/orders/useActiveOrders';

import { usePushPermission } from './usePushPermission';

/** Asks for the push permission once per device, when the member first has a paid order. */
export function usePushPrompt(): void {
  const { status, requestPermission } = usePushPermission();
  const hasAsked = usePreferencesStore(({ hasAskedForPush }) => hasAskedForPush);
  const { data: orders = [] } = useActiveOrders();
  const hasPaidOrder = orders.some((order) => order.status !== 'pendingPayment');
  const shouldAsk = hasPaidOrder && status === 'undetermined' && !hasAsked;

  const askForPermission = useEffectEvent(requestPermission);
  useEffect(() => {
    if (shouldAsk) askForPermission();
  }, [shouldAsk]);
}
