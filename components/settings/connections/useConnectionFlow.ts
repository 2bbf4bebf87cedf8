import { useState } from 'react';

import { useConnectionActions } from '@/components/sync/useConnectionActions';
import { useConnectionStatus } from '@/lib/hooks/useConnectionStatus';
import type { DestinationId } from '@/types/sync';

export interface ConnectionFlow extends ReturnType<typeof useConnectionActions> {
  /** As `connect`, but without repeating an offer that the rower has already answered. */
  reconnect: () => Promise<boolean>;
  isOfferingEarlierWorkouts: boolean;
  setIsOfferingEarlierWorkouts: (isOffering: boolean) => void;
}

/** The connection's actions. Connecting or switching on opens the `EarlierWorkoutsDialog`. */
export function useConnectionFlow(destinationId: DestinationId): ConnectionFlow {
  const actions = useConnectionActions(destinationId);
  const { refetch } = useConnectionStatus(destinationId);
  const [isOfferingEarlierWorkouts, setIsOfferingEarlierWorkouts] = useState(false);

  async function offerEarlierWorkouts(hasSucceeded: boolean): Promise<boolean> {
    if (!hasSucceeded) return false;
    const { data: status } = await refetch();
    setIsOfferingEarlierWorkouts(status?.state === 'on' && status.earlierWorkoutCount > 0);
    return true;
  }

  return {
    ...actions,
    connect: () => actions.connect().then(offerEarlierWorkouts),
    reconnect: actions.connect,
    setEnabled: (isEnabled) => actions.setEnabled(isEnabled).then(offerEarlierWorkouts),
    isOfferingEarlierWorkouts,
    setIsOfferingEarlierWorkouts,
  };
}
