import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';
import type { MonitorState } from '@/types/monitor';

export function useMonitorStore<Selected>(selector: (state: MonitorState) => Selected): Selected {
  return useStore(useRuntime().monitor.store, selector);
}
