import { createStore } from 'zustand';

import { SECOND_MS } from '@/domain/common/time';

/** Returning to the foreground reconnects, which takes seconds on a mobile network. */
const OUTAGE_GRACE_MS = 5 * SECOND_MS;

export interface ConnectionState {
  hasNetwork: boolean;
  isBackendReachable: boolean;
  reportReachability(isReachable: boolean): void;
}

export function createConnectionStore() {
  let graceTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ConnectionState>()((set) => ({
    hasNetwork: true,
    isBackendReachable: true,
    reportReachability(isReachable) {
      if (!isReachable) {
        graceTimer ??= setTimeout(() => set({ isBackendReachable: false }), OUTAGE_GRACE_MS);
      } else if (graceTimer) {
        clearTimeout(graceTimer);
        graceTimer = undefined;
        set({ isBackendReachable: true });
      }
    },
  }));
}
