import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';
import type { RecorderState } from '@/types/live';

/** False for a workout that waits for its first stroke. */
export function isWorkoutInProgress({ liveWorkout }: RecorderState): boolean {
  return liveWorkout !== null && liveWorkout.phase !== 'waiting';
}

export function useLiveWorkoutStore<Selection>(
  selector: (state: RecorderState) => Selection,
): Selection {
  return useStore(useRuntime().recorder.store, selector);
}
