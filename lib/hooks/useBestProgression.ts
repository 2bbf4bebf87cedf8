import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listBestProgression } from '@/lib/db/bestEffortRepository';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { EffortKey, PersonalBest } from '@/types/analysis';

export function useBestProgression(key: EffortKey): UseQueryResult<PersonalBest[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.bestProgression(key),
    queryFn: () => listBestProgression(database, key),
  });
}
