import Flag from 'lucide-react-native/icons/flag';
import type { ComponentProps, ReactElement } from 'react';

import type { Button } from '@/components/ui/button';
import { StartWorkoutButton } from '@/components/workout-builder/StartWorkoutButton';
import { useHasStrokes } from '@/lib/hooks/useHasStrokes';
import { createRacePlan } from '@/lib/plans/racePlan';
import type { Workout } from '@/types/workout';

interface RaceButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'className'> {
  workout: Workout;
  label?: string;
}

/** Renders nothing for a workout that the pace boat cannot replay. */
export function RaceButton({
  workout,
  label = 'Race this row',
  ...props
}: RaceButtonProps): ReactElement | null {
  const { data: hasStrokes } = useHasStrokes(workout.id);
  const plan = createRacePlan(workout);
  if (plan === null || !hasStrokes) return null;
  return (
    <StartWorkoutButton
      label={label}
      variant="outline"
      icon={Flag}
      plan={plan}
      opponentWorkout={workout}
      {...props}
    />
  );
}
