import { createContext, use } from 'react';

import type { AppServices } from '@/services/types';
import type { Runtime } from '@/state/runtime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}
