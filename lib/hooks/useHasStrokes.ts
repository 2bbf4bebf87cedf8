import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasStrokes } from '@/lib/db/workoutRepository';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';

export function useHasStrokes(workoutId: string): UseQueryResult<boolean> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.hasStrokes(workoutId),
    queryFn: () => hasStrokes(database, workoutId),
  });
}
