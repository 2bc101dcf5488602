import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import type { OrderTotals } from '@/domain/orders/types';
import { useRuntime } from '@/hooks/common/useRuntime';
import { playHaptic } from '@/services/haptics';
import { submitOrder, type OrderSubmission } from '@/state/orderSubmission';

export const PLACE_ORDER_FILTER = { mutationKey: ['placeOrder'] };

export interface Quote {
  totals: OrderTotals;
  submission: OrderSubmission;
}

/** Places the order and opens its payment. `usePendingOrderSettlement` handles every other status. */
export function usePlaceOrder() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { mutate, isPending, variables, error } = useMutation({
    ...PLACE_ORDER_FILTER,
    mutationFn: ({ submission }: Quote) => submitOrder(runtime, submission),
    onError: () => playHaptic('error'),
  });

  function placeOrder(quote: Quote) {
    // A second tap can arrive before the button re-renders as busy.
    if (runtime.queryClient.isMutating(PLACE_ORDER_FILTER) > 0) return;
    mutate(quote, {
      onSuccess({ orderId, status, checkoutUrl }) {
        if (status !== 'pendingPayment') return;
        navigation.navigate('Payment', { paymentId: orderId, purpose: 'order', checkoutUrl });
      },
    });
  }

  return { placeOrder, isPlacing: isPending, submittedTotals: variables?.totals, error };
}

export type Placement = ReturnType<typeof usePlaceOrder>;
