import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useRuntime';

/** Calls `listener` each time the app returns from the background. */
export function useOnForeground(listener: () => void): void {
  const { lifecycle } = useServices();
  const onForeground = useEffectEvent(listener);
  useEffect(() => lifecycle.onForeground(() => onForeground()), [lifecycle]);
}
