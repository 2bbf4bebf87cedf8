import { useStore } from 'zustand';

import type { WatchState } from '@/lib/heart-rate/watchReceiver';
import { useRuntime } from '@/lib/hooks/useRuntime';

export function useWatchStore<Selected>(selector: (state: WatchState) => Selected): Selected {
  return useStore(useRuntime().watch.store, selector);
}
