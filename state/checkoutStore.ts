import { object, string } from 'yup';

import type { PaymentFailureReason } from '@/domain/payments/types';
import type { KeyValueStorage } from '@/services/device/types';

import { createPersistedStore } from './createPersistedStore';

export interface CheckoutState {
  /** The ID of a `placeOrder` request that was sent and has had no definitive response. */
  unansweredRequestId?: string;
  /** The order that was placed from the cart, until it is paid or has failed. */
  pendingOrderId?: string;
  /** Why the last order failed, until Checkout has shown it. */
  paymentFailure?: PaymentFailureReason;
}

const storedCheckoutSchema = object({
  unansweredRequestId: string(),
  pendingOrderId: string(),
  paymentFailure: string(),
});

export function createCheckoutStore(storage: KeyValueStorage) {
  const isValid = (stored: unknown) => storedCheckoutSchema.isValidSync(stored, { strict: true });
  return createPersistedStore<CheckoutState>({ name: 'checkout', storage, isValid }, () => ({}));
}
