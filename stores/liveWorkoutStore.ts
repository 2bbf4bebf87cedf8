import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';
import type { RecorderState } from '@/types/live';

export function useLiveWorkoutStore<Selection>(
  selector: (state: RecorderState) => Selection,
): Selection {
  return useStore(useRuntime().recorder.store, selector);
}
