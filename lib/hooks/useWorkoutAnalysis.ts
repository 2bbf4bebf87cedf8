import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findAnalysis } from '@/lib/db/analysisRepository';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { WorkoutAnalysis } from '@/types/analysis';

export function useWorkoutAnalysis(workoutId: string): UseQueryResult<WorkoutAnalysis | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.workoutAnalysis(workoutId),
    queryFn: () => findAnalysis(database, workoutId),
  });
}
