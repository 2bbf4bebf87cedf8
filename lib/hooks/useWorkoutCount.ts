import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { countSavedWorkouts } from '@/lib/db/historyQueries';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';

export function useWorkoutCount(): UseQueryResult<number> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.workoutCount,
    queryFn: () => countSavedWorkouts(database),
  });
}
