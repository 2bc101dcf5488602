import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasFailureReason } from '@/domain/api';
import { STATUS_AFTER_TAP } from '@/domain/orders/transitions';
import type { QueueStatus } from '@/domain/orders/types';
import type { QueueEntry, RequestedStatuses } from '@/domain/staff/queue';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useServices } from '@/hooks/common/useRuntime';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/state/toastStore';

/** A tap moves the next card under the finger, so its column ignores taps for this long. */
const DOUBLE_TAP_MS = 500;
/** Bounds the memory of a queue that stays open for days. Older taps have long been answered. */
const RETAINED_TAP_COUNT = 100;

function useRefusalText() {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  return useCallback(
    (error: unknown, pickupNumber: string) => {
      if (!hasFailureReason(error, 'statusChanged')) {
        return t('staff.card.notMoved', { pickupNumber, reason: getFailureText(error) });
      }
      const key = error.params.status === 'cancelled' ? 'alreadyCancelled' : 'alreadyMoved';
      return t(`staff.card.${key}`, { pickupNumber });
    },
    [getFailureText, t],
  );
}

/** Advances orders optimistically: `requestedStatuses` gains a tap at once and loses it if refused. */
export function useAdvanceOrder() {
  const { backend, clock } = useServices();
  const getRefusalText = useRefusalText();
  const [requestedStatuses, setRequestedStatuses] = useState<RequestedStatuses>(new Map());
  const lastTapMsByColumn = useRef(new Map<QueueStatus, number>());
  const requestsByOrderId = useRef(new Map<string, Promise<unknown>>());

  const advanceOrder = useCallback(
    async ({ id: orderId, status, pickupNumber }: QueueEntry) => {
      const tapMs = clock.now().getTime();
      const sinceLastTapMs = Math.abs(tapMs - (lastTapMsByColumn.current.get(status) ?? 0));
      if (status === 'ready' || sinceLastTapMs < DOUBLE_TAP_MS) return;
      lastTapMsByColumn.current.set(status, tapMs);
      playHaptic('impact');
      setRequestedStatuses((statuses) =>
        new Map([...statuses].slice(-RETAINED_TAP_COUNT)).set(orderId, STATUS_AFTER_TAP[status]),
      );

      // "Mark ready" can be tapped before the response to "Start preparing", and must follow it.
      const requests = requestsByOrderId.current;
      const request = Promise.resolve(requests.get(orderId)).then(() =>
        backend.call('advanceOrder', { orderId, expectedStatus: status }),
      );
      requests.set(orderId, request);
      try {
        await request;
      } catch (error) {
        setRequestedStatuses((statuses) => new Map([...statuses].filter(([id]) => id !== orderId)));
        playHaptic('error');
        showToast(getRefusalText(error, pickupNumber));
      } finally {
        requests.delete(orderId);
      }
    },
    [backend, clock, getRefusalText],
  );

  return { requestedStatuses, advanceOrder };
}
