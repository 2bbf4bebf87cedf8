import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findBandBaseEffort } from '@/lib/db/bestEffortRepository';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import type { BestEffort } from '@/types/analysis';

export function useBandBaseEffort(): UseQueryResult<BestEffort | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.bandBase,
    queryFn: () => findBandBaseEffort(database),
  });
}
