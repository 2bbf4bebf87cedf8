import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findWorkoutRecord } from '@/lib/db/workoutRecords';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { WorkoutRecord } from '@/types/workout';

/** The data is null when `workoutId` is null or names no saved workout. */
export function useWorkoutRecord(workoutId: string | null): UseQueryResult<WorkoutRecord | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.workoutRecord(workoutId),
    queryFn: async () => {
      const record = workoutId === null ? null : await findWorkoutRecord(database, workoutId);
      return record?.workout.status === 'saved' ? record : null;
    },
    // A long workout's strokes take megabytes, so they are released with their screen.
    gcTime: 0,
  });
}
