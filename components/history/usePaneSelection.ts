import { useState } from 'react';

import type { WorkoutSelection } from '@/components/history/WorkoutCard';
import { useHistoryPages } from '@/lib/hooks/useHistoryPages';
import { useWorkoutRecord } from '@/lib/hooks/useWorkoutRecord';

/** Selects the workout that was pressed last or, if there is none or it was deleted, the newest. */
export function usePaneSelection(): WorkoutSelection & { isPending: boolean } {
  const [pressedWorkoutId, setPressedWorkoutId] = useState<string | null>(null);
  const isPressedWorkoutMissing = useWorkoutRecord(pressedWorkoutId).data === null;
  const { data, isPending } = useHistoryPages(null);
  const newestWorkoutId = data?.pages[0].workouts[0]?.id ?? null;
  return {
    selectedWorkoutId: (isPressedWorkoutMissing ? null : pressedWorkoutId) ?? newestWorkoutId,
    onSelectWorkout: setPressedWorkoutId,
    isPending,
  };
}
