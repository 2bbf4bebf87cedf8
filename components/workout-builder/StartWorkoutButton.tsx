import { type ComponentProps, type ReactElement, useId } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { useWorkoutSender } from '@/components/workout-builder/useWorkoutSender';
import type { WorkoutPlan } from '@/types/plan';
import type { Workout } from '@/types/workout';

interface StartWorkoutButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  /** Undefined while a field is invalid. A press then ends the typing, which shows the error. */
  plan: WorkoutPlan | undefined;
  opponentWorkout?: Workout;
}

export function StartWorkoutButton({
  plan,
  opponentWorkout,
  label,
  disabled,
  ...buttonProps
}: StartWorkoutButtonProps): ReactElement {
  const buttonId = useId();
  const { pendingRequest, requestSend } = useWorkoutSender();
  const isSending = pendingRequest?.buttonId === buttonId;

  function startWorkout(): void {
    Keyboard.dismiss();
    if (plan !== undefined) requestSend({ buttonId, plan, opponentWorkout });
  }

  return (
    <Button
      {...buttonProps}
      label={isSending ? 'Sending…' : label}
      isBusy={isSending}
      disabled={disabled || (pendingRequest !== null && !isSending)}
      onPress={startWorkout}
    />
  );
}
