import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { createQueueEntry, type QueueEntry, type QueueOrder } from '@/domain/staff/queue';
import { useServices } from '@/hooks/common/useRuntime';
import { playHaptic } from '@/services/haptics';

function getAlertKey({ id, isDue }: QueueEntry): string {
  return `${id}:${isDue}`;
}

/** Alerts staff when a paid order arrives or comes due. The first `orders` are not announced. */
export function useNewOrderAlert(orders: QueueOrder[] | undefined, now: Date): void {
  const { t } = useTranslation();
  const { sound } = useServices();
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
