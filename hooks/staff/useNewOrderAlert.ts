import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { createQueueEntry, type QueueEntry } from '@/domain/staff/queue';
import { useNow } from '@/hooks/common/useNow';
import { useServices } from '@/hooks/common/useRuntime';
import { playHaptic } from '@/services/haptics';

import { QUEUE_TICK_MS, useQueueOrders } from './useQueueOrders';

function getAlertKey({ id, isDue }: QueueEntry): string {
  return `${id}:${isDue}`;
}

/** Alerts staff when a paid order arrives or comes due. Orders at launch are not announced. */
export function useNewOrderAlert(): void {
  const { t } = useTranslation();
  const { sound } = useServices();
  const { data: orders } = useQueueOrders();
  const now = useNow(QUEUE_TICK_MS);
  const knownKeys = useRef<Set<string>>(undefined);

  useEffect(() => {
    if (!orders) return;
    const entries = orders
      .filter(({ status }) => status === 'paid')
      .map((order) => createQueueEntry(order, now));
    const previousKeys = knownKeys.current;
    knownKeys.current = new Set(entries.map(getAlertKey));

    const newEntry = previousKeys && entries.find((entry) => !previousKeys.has(getAlertKey(entry)));
    if (!newEntry) return;
    sound.playNewOrder();
    playHaptic('warning');
    AccessibilityInfo.announceForAccessibility(
      t('staff.queue.newOrder', { pickupNumber: newEntry.pickupNumber }),
    );
  }, [now, orders, sound, t]);
}
