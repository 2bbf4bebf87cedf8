import { createContext, useContext } from 'react';

import type { AppRuntime } from '@/lib/runtime/createAppRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime requires an ancestor RuntimeProvider');
  return runtime;
}
