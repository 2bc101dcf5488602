import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  StackActions,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Payment } from '@/domain/payments/types';
import { useCheckoutStore } from '@/hooks/cart/useCheckoutStore';
import { useCallable } from '@/hooks/common/useCallable';
import { showTrackingOverTabs } from '@/hooks/orders/trackingNavigation';

/**
 * Leaves the Payment screen once the payment is final. Until then, any attempt to leave, including
 * Android's back button, checks the payment and sets `isConfirming`.
 */
export function usePaymentExit({
  id,
  purpose,
  status,
}: Pick<Payment, 'id' | 'purpose' | 'status'>) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { mutate: syncPayment } = useCallable('syncPayment');
  const [isConfirming, setIsConfirming] = useState(false);
  const [isAbandoned, setIsAbandoned] = useState(false);
  // Read once: the store forgets the order as soon as it is final.
  const [isCartOrder] = useState(useCheckoutStore((state) => state.pendingOrderId === id));
  const shouldExit = status !== 'pending' || isAbandoned;

  usePreventRemove(!shouldExit, () => {
    syncPayment({ paymentId: id });
    setIsConfirming(true);
  });

  const exitScreen = useEffectEvent(() => {
    if (purpose === 'giftCard' || status === 'pending') navigation.goBack();
    else if (status === 'failed' && isCartOrder)
      navigation.dispatch(StackActions.popTo('Checkout'));
    else navigation.dispatch(showTrackingOverTabs(id));
  });
  useEffect(() => {
    if (shouldExit && isFocused) exitScreen();
  }, [shouldExit, isFocused]);

  return {
    isConfirming: isConfirming && !shouldExit,
    stayOnScreen: () => setIsConfirming(false),
    /** Leaves with the payment still pending. */
    abandonScreen: () => setIsAbandoned(true),
  };
}
