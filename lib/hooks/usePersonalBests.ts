import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listPersonalBests } from '@/lib/db/bestEffortRepository';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useToday } from '@/lib/hooks/useToday';
import { queryKeys } from '@/lib/queryKeys';
import type { PersonalBest } from '@/types/analysis';

const RECENT_BEST_AGE_MS = 7 * 24 * 3_600_000;

/** Only a best of the last seven days has a `previousValue`. */
export function usePersonalBests(): UseQueryResult<PersonalBest[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.personalBests(useToday()),
    queryFn: () => listPersonalBests(database, Date.now() - RECENT_BEST_AGE_MS),
    placeholderData: keepPreviousData,
  });
}
