import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppRuntime, RuntimeState } from '@/sync/app-runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useRuntimeState<Value>(select: (state: RuntimeState) => Value): Value {
  return useStore(useRuntime().store, select);
}
