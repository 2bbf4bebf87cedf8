import { useConnectionStatus } from '@/lib/hooks/useConnectionStatus';
import type { ConnectionStatus, DestinationId } from '@/types/sync';

/** A status is undefined until it has loaded. */
export function useConnectionStatuses(): Record<DestinationId, ConnectionStatus | undefined> {
  return {
    logbook: useConnectionStatus('logbook').data,
    health: useConnectionStatus('health').data,
    sharing: useConnectionStatus('sharing').data,
    cloud: useConnectionStatus('cloud').data,
  };
}
