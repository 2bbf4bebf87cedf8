import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { getHistoryPage, type HistoryCursor, type HistoryPage } from '@/lib/db/historyQueries';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { WorkoutType } from '@/types/workout';

export function useHistoryPages(
  type: WorkoutType | null,
): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const { database } = useRuntime();
  return useInfiniteQuery({
    queryKey: queryKeys.history(type),
    queryFn: ({ pageParam }) => getHistoryPage(database, type, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}
