import { useState } from 'react';

import { useConnectionActions } from '@/components/sync/useConnectionActions';
import { useConnectionStatus } from '@/lib/hooks/useConnectionStatus';
import type { DestinationId } from '@/types/sync';

export interface ConnectionFlow extends ReturnType<typeof useConnectionActions> {
  /** As `connect`, but repeats the offer only if the rower signs in to another account. */
  reconnect: () => Promise<boolean>;
  isOfferingEarlierWorkouts: boolean;
  setIsOfferingEarlierWorkouts: (isOffering: boolean) => void;
}

/** The connection's actions. Connecting or switching on opens the `EarlierWorkoutsDialog`. */
export function useConnectionFlow(destinationId: DestinationId): ConnectionFlow {
  const actions = useConnectionActions(destinationId);
  const { data: status, refetch } = useConnectionStatus(destinationId);
  const [isOfferingEarlierWorkouts, setIsOfferingEarlierWorkouts] = useState(false);

  async function offerEarlierWorkouts(hasSucceeded: boolean): Promise<boolean> {
    if (!hasSucceeded) return false;
    const { data: newStatus } = await refetch();
    setIsOfferingEarlierWorkouts(newStatus?.state === 'on' && newStatus.earlierWorkoutCount > 0);
    return true;
  }

  async function reconnectAccount(): Promise<boolean> {
    if (!(await actions.connect())) return false;
    const { data: newStatus } = await refetch();
    if (newStatus?.accountLabel !== status?.accountLabel) await offerEarlierWorkouts(true);
    return true;
  }

  return {
    ...actions,
    connect: () => actions.connect().then(offerEarlierWorkouts),
    reconnect: reconnectAccount,
    setEnabled: (isEnabled) => actions.setEnabled(isEnabled).then(offerEarlierWorkouts),
    isOfferingEarlierWorkouts,
    setIsOfferingEarlierWorkouts,
  };
}
