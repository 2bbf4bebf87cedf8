import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';

import { listPersonalBests } from '@/lib/db/bestEffortRepository';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useToday } from '@/lib/hooks/useToday';
import { queryKeys } from '@/lib/queryKeys';
import type { PersonalBest } from '@/types/analysis';

/** Only a best of the last seven days has a `previousValue`. */
export function usePersonalBests(): UseQueryResult<PersonalBest[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.personalBests(useToday()),
    queryFn: () => listPersonalBests(database, Date.now() - millisecondsInWeek),
    placeholderData: keepPreviousData,
  });
}
