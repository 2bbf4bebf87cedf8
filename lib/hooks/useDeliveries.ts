import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import { listDeliveries } from '@/lib/sync/deliveries';
import type { Delivery } from '@/types/sync';

export function useDeliveries(workoutId: string): UseQueryResult<Delivery[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.deliveries(workoutId),
    queryFn: () => database.readSnapshot((reader) => listDeliveries(reader, workoutId)),
  });
}
