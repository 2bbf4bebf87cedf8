import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listTrendRanges } from '@/lib/analysis/trends';
import { listTrendPeriods } from '@/lib/db/trendQueries';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { TrendPeriod, TrendUnit } from '@/types/analysis';
import type { LocalDate } from '@/utils/localTime';

export interface TrendPage {
  unit: TrendUnit;
  /** Oldest first. */
  periods: TrendPeriod[];
  precedingPeriod: TrendPeriod;
}

/** Keeps the previous page, which may have another `unit`, until the requested one has loaded. */
export function useTrendPage(
  unit: TrendUnit,
  lastDate: LocalDate,
  pageIndex: number,
): UseQueryResult<TrendPage> {
  const { database, services } = useRuntime();
  const ranges = listTrendRanges(unit, lastDate, pageIndex, services.device.getFirstWeekday());
  return useQuery({
    queryKey: queryKeys.trend(ranges[0].from, ranges[ranges.length - 1].to),
    queryFn: async () => {
      const [precedingPeriod, ...periods] = await listTrendPeriods(database, ranges);
      return { unit, periods, precedingPeriod };
    },
    placeholderData: keepPreviousData,
  });
}
