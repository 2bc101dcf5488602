import { usePendingOrderSettlement } from '@/hooks/cart/usePendingOrder';
import { useUnansweredRequestRecovery } from '@/hooks/cart/useUnansweredRequestRecovery';
import { usePaymentSync } from '@/hooks/payments/usePaymentSync';

/** Follows unfinished orders and payments, whichever screen is open. */
export function PaymentCoordinator() {
  usePaymentSync();
  useUnansweredRequestRecovery();
  usePendingOrderSettlement();
  return null;
}
