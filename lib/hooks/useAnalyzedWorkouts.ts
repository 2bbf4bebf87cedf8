import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listAnalyzedWorkouts } from '@/lib/db/analysisRepository';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { AnalyzedWorkout } from '@/types/analysis';
import type { DateRange } from '@/utils/calendar';

export function useAnalyzedWorkouts(range: DateRange): UseQueryResult<AnalyzedWorkout[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.analyzedWorkouts(range.from, range.to),
    queryFn: () => listAnalyzedWorkouts(database, range),
    placeholderData: keepPreviousData,
  });
}
