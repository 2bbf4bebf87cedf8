import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { EndWorkoutDialog } from '@/components/live/EndWorkoutDialog';
import {
  SendFailureDialog,
  type SendFailureReason,
} from '@/components/workout-builder/SendFailureDialog';
import {
  type SendRequest,
  WorkoutSenderContext,
} from '@/components/workout-builder/useWorkoutSender';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useSendWorkout } from '@/lib/hooks/useSendWorkout';
import { MonitorCommandError } from '@/lib/monitor/commandError';
import { isWorkoutInProgress } from '@/stores/liveWorkoutStore';

interface SendFailure {
  request: SendRequest;
  reason: SendFailureReason;
}

/** Mounted at the root, because a send takes seconds and the rower may leave its screen. */
export function WorkoutSenderProvider({ children }: { children: ReactNode }): ReactElement {
  const { monitor, recorder } = useRuntime();
  const sendWorkout = useSendWorkout();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<SendRequest | null>(null);
  const [pendingRequest, setPendingRequest] = useState<SendRequest | null>(null);
  const [failure, setFailure] = useState<SendFailure | null>(null);

  useEffect(
    () =>
      recorder.subscribe(({ type }) => {
        // The dialog would cover Live.
        if (type === 'started') setFailure(null);
      }),
    [recorder],
  );

  async function sendRequest(request: SendRequest): Promise<void> {
    setUnconfirmedRequest(null);
    setPendingRequest(request);
    try {
      await sendWorkout(request.plan, request.opponentWorkout);
      router.navigate('/live');
    } catch (error) {
      const reason = error instanceof MonitorCommandError ? error.reason : 'unknown';
      setFailure({ request, reason });
    }
    setPendingRequest(null);
  }

  function requestSend(request: SendRequest): void {
    const isConnected = monitor.store.getState().status === 'connected';
    setFailure(isConnected ? null : { request, reason: 'notConnected' });
    if (!isConnected) return;
    if (isWorkoutInProgress(recorder.store.getState())) setUnconfirmedRequest(request);
    else void sendRequest(request);
  }

  return (
    <WorkoutSenderContext value={{ pendingRequest, requestSend }}>
      {children}
      {unconfirmedRequest !== null && (
        <EndWorkoutDialog
          message="What you’ve rowed so far is saved, then the new workout is sent."
          confirmLabel="Save and send"
          onConfirm={() => void sendRequest(unconfirmedRequest)}
          onCancel={() => setUnconfirmedRequest(null)}
        />
      )}
      {failure !== null && (
        <SendFailureDialog
          reason={failure.reason}
          onRetry={() => requestSend(failure.request)}
          onClose={() => setFailure(null)}
        />
      )}
    </WorkoutSenderContext>
  );
}
