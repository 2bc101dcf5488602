import { MINUTE_MS } from '@/domain/common/time';

import type { QueueEntry } from './queue';

const DEFAULT_PREP_MINUTES = 10;
const READY_LIMIT_MINUTES = 20;

export interface OrderAge {
  level: 'scheduled' | 'onTime' | 'nearLimit' | 'late';
  /** Elapsed whole minutes, or for `scheduled` the minutes until the order is due. */
  minutes: number;
}

/**
 * An order ages from `dueAt` against its `prepMinutes`, and once ready, from `readyAt` against 20
 * minutes. It is `nearLimit` from half of that limit and `late` from all of it.
 */
export function getOrderAge(entry: QueueEntry, now: Date): OrderAge {
  if (!entry.isDue) {
    const remainingMs = entry.dueAt.getTime() - now.getTime();
    return { level: 'scheduled', minutes: Math.max(1, Math.ceil(remainingMs / MINUTE_MS)) };
  }
  const isReady = entry.status === 'ready';
  const startAt = isReady ? (entry.readyAt ?? now) : entry.dueAt;
  const limitMinutes = isReady ? READY_LIMIT_MINUTES : entry.prepMinutes || DEFAULT_PREP_MINUTES;
  const minutes = Math.max(0, Math.floor((now.getTime() - startAt.getTime()) / MINUTE_MS));
  if (minutes >= limitMinutes) return { level: 'late', minutes };
  return { level: minutes >= limitMinutes / 2 ? 'nearLimit' : 'onTime', minutes };
}
