import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** True without a network, and also when Firestore is unreachable or refuses the menu. */
export function useIsOffline(): boolean {
  return useStore(
    useRuntime().connection,
    (state) => !state.hasNetwork || !state.isBackendReachable,
  );
}
