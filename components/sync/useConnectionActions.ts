import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { queryKeys } from '@/lib/queryKeys';
import { SyncError } from '@/lib/sync/syncError';
import { useIsOnline } from '@/stores/syncStore';
import type { DestinationId } from '@/types/sync';

const OFFLINE_ADVICE = 'You’re offline. Go online and try again.';

/** Each action resolves to whether it succeeded, and reports its own failure in a toast. */
interface ConnectionActions {
  isConnecting: boolean;
  connect(): Promise<boolean>;
  disconnect(): Promise<boolean>;
  setEnabled(isEnabled: boolean): Promise<boolean>;
  sendWorkout(workoutId: string): Promise<boolean>;
  sendEarlierWorkouts(): Promise<boolean>;
  retryFailedJobs(): Promise<boolean>;
}

function getFailureAdvice(error: unknown, requiresNetwork: boolean): string {
  if (!(error instanceof SyncError)) return 'Please try again.';
  const isNetworkFault = requiresNetwork && error.kind === 'retry';
  return (
    error.userMessage ??
    (isNetworkFault ? 'Check your connection and try again.' : 'Please try again.')
  );
}

export function useConnectionActions(destinationId: DestinationId): ConnectionActions {
  const { sync } = useRuntime();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isConnecting, setIsConnecting] = useState(false);
  const { name, requiresNetwork } = sync.destinations[destinationId];

  async function awaitCommand(
    command: Promise<boolean | void>,
    failureTitle: string,
  ): Promise<boolean> {
    try {
      const result = await command;
      await queryClient.invalidateQueries({ queryKey: queryKeys.sync });
      return result !== false;
    } catch (error) {
      showToast({
        type: 'error',
        title: failureTitle,
        message: getFailureAdvice(error, requiresNetwork),
      });
      return false;
    }
  }

  const connectFailureTitle = `Couldn’t connect ${name}`;
  const sendFailureTitle = `Couldn’t send to ${name}`;
  return {
    isConnecting,
    async connect() {
      // Offline, the sign-in page would open only to show the browser's own error.
      if (requiresNetwork && !isOnline) {
        showToast({ type: 'error', title: connectFailureTitle, message: OFFLINE_ADVICE });
        return false;
      }
      setIsConnecting(true);
      const isConnected = await awaitCommand(sync.connect(destinationId), connectFailureTitle);
      setIsConnecting(false);
      return isConnected;
    },
    disconnect: () => awaitCommand(sync.disconnect(destinationId), `Couldn’t disconnect ${name}`),
    setEnabled: (isEnabled) =>
      awaitCommand(
        sync.setEnabled(destinationId, isEnabled),
        `Couldn’t turn ${name} ${isEnabled ? 'on' : 'off'}`,
      ),
    sendWorkout: (workoutId) =>
      awaitCommand(sync.sendWorkout(workoutId, destinationId), sendFailureTitle),
    sendEarlierWorkouts: () =>
      awaitCommand(sync.sendEarlierWorkouts(destinationId), sendFailureTitle),
    retryFailedJobs: () => awaitCommand(sync.retryFailedJobs(destinationId), sendFailureTitle),
  };
}
