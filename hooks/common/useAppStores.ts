import { useStore } from 'zustand';

import type { CartState } from '@/state/cartStore';
import type { PreferencesState } from '@/state/preferencesStore';

import { useRuntime } from './useRuntime';

export function useCartStore<T>(select: (state: CartState) => T): T {
  return useStore(useRuntime().stores.cart, select);
}

export function usePreferencesStore<T>(select: (state: PreferencesState) => T): T {
  return useStore(useRuntime().stores.preferences, select);
}
