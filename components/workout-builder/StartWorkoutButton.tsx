import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import {
  SendFailureDialog,
  type SendFailureReason,
} from '@/components/workout-builder/SendFailureDialog';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useIsSendingWorkout, useSendWorkout } from '@/lib/hooks/useSendWorkout';
import { MonitorCommandError } from '@/lib/monitor/commandError';
import type { WorkoutPlan } from '@/types/plan';
import type { Workout } from '@/types/workout';

interface StartWorkoutButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  /** Undefined while a field is invalid. A press then ends the typing, which shows the error. */
  plan: WorkoutPlan | undefined;
  opponentWorkout?: Workout;
  /** Called before another screen opens, so that a sheet around the button can close. */
  onNavigate?: () => void;
}

/** Sends `plan` to the monitor and opens Live. It asks first if that would end a workout. */
export function StartWorkoutButton({
  plan,
  opponentWorkout,
  onNavigate,
  label,
  disabled,
  ...buttonProps
}: StartWorkoutButtonProps): ReactElement {
  const { monitor, recorder } = useRuntime();
  const { mutate, isPending } = useSendWorkout();
  const isSendingElsewhere = useIsSendingWorkout() && !isPending;
  const [dialog, setDialog] = useState<'confirmation' | SendFailureReason | null>(null);

  function sendPlan(): void {
    setDialog(null);
    if (plan === undefined) return;
    mutate(
      { plan, opponentWorkout },
      {
        onSuccess() {
          onNavigate?.();
          router.navigate('/live');
        },
        onError: (error) =>
          setDialog(error instanceof MonitorCommandError ? error.reason : 'unknown'),
      },
    );
  }

  function requestStart(): void {
    Keyboard.dismiss();
    if (plan === undefined) return;
    const { liveWorkout } = recorder.store.getState();
    if (monitor.store.getState().status !== 'connected') setDialog('notConnected');
    else if (liveWorkout !== null && liveWorkout.phase !== 'waiting') setDialog('confirmation');
    else sendPlan();
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={isPending ? 'Sending…' : label}
        isBusy={isPending}
        disabled={disabled || isSendingElsewhere}
        onPress={requestStart}
      />
      <AlertDialog
        isOpen={dialog === 'confirmation'}
        title="End the row in progress?"
        message="What you’ve rowed so far is saved, then the new workout is sent."
        confirmLabel="Save and send"
        cancelLabel="Keep rowing"
        onConfirm={sendPlan}
        onCancel={() => setDialog(null)}
      />
      {dialog !== null && dialog !== 'confirmation' && (
        <SendFailureDialog
          reason={dialog}
          onRetry={requestStart}
          onClose={() => setDialog(null)}
          onNavigate={onNavigate}
        />
      )}
    </>
  );
}
