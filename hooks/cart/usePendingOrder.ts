import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useRuntime } from '@/hooks/common/useRuntime';
import { showTrackingOverTabs } from '@/hooks/orders/trackingNavigation';
import { useOrder } from '@/hooks/orders/useOrder';
import { playHaptic } from '@/services/haptics';
import { settlePendingOrder } from '@/state/orderSubmission';

import { useCheckoutStore } from './useCheckoutStore';

/** The order that was placed from the cart and has not been settled with it yet. */
export function usePendingOrder() {
  const pendingOrderId = useCheckoutStore((state) => state.pendingOrderId);
  const { order, query } = useOrder(pendingOrderId);
  // An order that cannot be read must not keep Checkout busy for ever.
  const isReadable = !useIsOffline() && !query.isError;
  return { order, isUnsettled: pendingOrderId !== undefined && isReadable };
}

/** Settles the pending order once it is paid or has failed, on any screen and after a restart. */
export function usePendingOrderSettlement(): void {
  const runtime = useRuntime();
  const navigation = use(NavigationContainerRefContext);
  const { order } = usePendingOrder();

  useEffect(() => {
    if (!order || order.status === 'pendingPayment') return;
    const hasFailed = order.status === 'failed';
    if (!hasFailed && navigation?.getCurrentRoute()?.name === 'Checkout') {
      navigation.dispatch(showTrackingOverTabs(order.id));
    }
    playHaptic(hasFailed ? 'error' : 'success');
    settlePendingOrder(runtime, order);
  }, [navigation, order, runtime]);
}
