import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type DistanceTotals, getDistanceTotals } from '@/lib/db/historyQueries';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { DateRange } from '@/utils/calendar';

export function useDistanceTotals(season: DateRange): UseQueryResult<DistanceTotals> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.distanceTotals(season.from),
    queryFn: () => getDistanceTotals(database, season),
    placeholderData: keepPreviousData,
  });
}
