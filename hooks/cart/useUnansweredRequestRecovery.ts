import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useActiveOrders } from '@/hooks/orders/useActiveOrders';
import { resolveUnansweredRequest } from '@/state/orderSubmission';

import { PLACE_ORDER_FILTER } from './usePlaceOrder';

/**
 * Looks for the order of an unanswered request whenever one may have appeared. If the lookup fails,
 * `submitOrder` repeats it before placing anything.
 */
export function useUnansweredRequestRecovery(): void {
  const runtime = useRuntime();
  const isOffline = useIsOffline();
  const isPlacing = useIsMutating(PLACE_ORDER_FILTER) > 0;
  const { data: activeOrders } = useActiveOrders();

  useEffect(() => {
    if (isOffline || isPlacing || !activeOrders) return;
    void Promise.allSettled([resolveUnansweredRequest(runtime)]);
  }, [activeOrders, isOffline, isPlacing, runtime]);
}
