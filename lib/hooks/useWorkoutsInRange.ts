import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listWorkoutsInRange } from '@/lib/db/historyQueries';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { Workout } from '@/types/workout';
import type { DateRange } from '@/utils/calendar';

export function useWorkoutsInRange(range: DateRange): UseQueryResult<Workout[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.workoutsInRange(range.from, range.to),
    queryFn: () => listWorkoutsInRange(database, range),
  });
}
