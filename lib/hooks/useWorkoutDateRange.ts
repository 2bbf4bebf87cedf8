import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findWorkoutDateRange } from '@/lib/db/trendQueries';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { DateRange } from '@/utils/calendar';

export function useWorkoutDateRange(): UseQueryResult<DateRange | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.workoutDateRange,
    queryFn: () => findWorkoutDateRange(database),
  });
}
