import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/common/useRuntime';
import type { CheckoutState } from '@/state/checkoutStore';

export function useCheckoutStore<T>(select: (state: CheckoutState) => T): T {
  return useStore(useRuntime().stores.checkout, select);
}
