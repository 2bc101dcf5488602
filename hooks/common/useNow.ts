import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/common/time';

import { useOnForeground } from './useOnForeground';
import { useServices } from './useRuntime';

/** The current time, updated at each multiple of `intervalMs` and on returning to the app. */
export function useNow(intervalMs = MINUTE_MS): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const delayMs = intervalMs - (clock.now().getTime() % intervalMs);
    const timer = setTimeout(() => setNow(clock.now()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, intervalMs, now]);
  useOnForeground(() => setNow(clock.now()));

  return now;
}
