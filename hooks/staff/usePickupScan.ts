import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { ApiFailure } from '@/domain/api';
import { SECOND_MS } from '@/domain/common/time';
import type { Handover } from '@/domain/orders/api';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useServices } from '@/hooks/common/useRuntime';
import { playHaptic } from '@/services/haptics';

/** Reports of one code with shorter gaps than this mean that it has stayed in view. */
export const OUT_OF_VIEW_MS = 2 * SECOND_MS;

/**
 * Turns the camera's repeated reports into one `collectOrder` request per presented code. A result
 * remains until it is dismissed or another code is presented.
 */
export function usePickupScan() {
  const { backend, clock } = useServices();
  const isOffline = useIsOffline();
  const lastReportMsByPayload = useRef(new Map<string, number>());
  const scan = useMutation<Handover, ApiFailure, string>({
    async mutationFn(qrPayload) {
      if (isOffline) throw new ApiFailure('unreachable');
      return backend.call('collectOrder', { qrPayload });
    },
    onSuccess: () => playHaptic('success'),
    onError: () => playHaptic('error'),
  });

  function reportCode(payload: string) {
    const isCurrentCode = payload === scan.variables;
    // Left unrecorded, another code is accepted as soon as the pending request ends.
    if (scan.isPending && !isCurrentCode) return;

    const reportMs = clock.now().getTime();
    const gapMs = reportMs - (lastReportMsByPayload.current.get(payload) ?? 0);
    lastReportMsByPayload.current.set(payload, reportMs);
    const isRepeat = gapMs < OUT_OF_VIEW_MS || (isCurrentCode && !scan.isError);
    if (!isRepeat) scan.mutate(payload);
  }

  function dismissResult() {
    // A refused code may be retried at once. A collected one must first leave the view.
    if (scan.isError) lastReportMsByPayload.current.delete(scan.variables);
    scan.reset();
  }

  return {
    isChecking: scan.isPending,
    handover: scan.data,
    error: scan.error,
    reportCode,
    dismissResult,
  };
}
