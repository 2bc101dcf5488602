import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/common/time';

import { useOnForeground } from './useOnForeground';
import { useServices } from './useRuntime';

/** The current time, updated at each multiple of `intervalMs` and on returning to the app. */
export function useNow(intervalMs = MINUTE_MS): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    // Counted from `now`, so that a slow render cannot skip a boundary.
    const boundaryMs = now.getTime() - (now.getTime() % intervalMs) + intervalMs;
    const delayMs = Math.min(intervalMs, Math.max(0, boundaryMs - clock.now().getTime()));
    const timer = setTimeout(() => setNow(clock.now()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, intervalMs, now]);
  useOnForeground(() => setNow(clock.now()));

  return now;
}
