import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { countStaleWorkouts } from '@/lib/db/analysisRepository';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';

export function useStaleWorkoutCount(): UseQueryResult<number> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.staleWorkoutCount,
    queryFn: () => countStaleWorkouts(database),
  });
}
