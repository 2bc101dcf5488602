import { useRef } from 'react';

import { useServices } from '@/hooks/common/useRuntime';

/** Gives a retry of the same payload the same ID, so that a lost response causes no duplicate. */
export function useRequestId() {
  const { createUniqueId } = useServices();
  const lastRequest = useRef<{ payloadJson: string; requestId: string }>(undefined);

  return {
    getRequestId(payload: object): string {
      const payloadJson = JSON.stringify(payload);
      if (lastRequest.current?.payloadJson !== payloadJson) {
        lastRequest.current = { payloadJson, requestId: createUniqueId() };
      }
      return lastRequest.current.requestId;
    },
    discardRequestId(): void {
      lastRequest.current = undefined;
    },
  };
}
