import type { Payment } from '@/domain/payments/types';
import { useLiveDocument } from '@/hooks/common/useLiveData';

/** The payment of an order or a gift card, live. Pass undefined to read nothing. */
export function usePayment(paymentId: string | undefined) {
  return useLiveDocument<Payment>(paymentId ? { path: `payments/${paymentId}` } : undefined);
}
