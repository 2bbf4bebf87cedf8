import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import { getConnectionStatus } from '@/lib/sync/connectionStatus';
import type { ConnectionStatus, DestinationId } from '@/types/sync';

export function useConnectionStatus(
  destinationId: DestinationId,
): UseQueryResult<ConnectionStatus> {
  const { database, sync } = useRuntime();
  return useQuery({
    queryKey: queryKeys.connectionStatus(destinationId),
    async queryFn() {
      const availability = await sync.destinations[destinationId].getAvailability();
      return database.readSnapshot((reader) =>
        getConnectionStatus(reader, destinationId, availability),
      );
    },
  });
}
