import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { useBehindPaceHaptics } from '@/components/live/useBehindPaceHaptics';
import { useRetainProAccess } from '@/stores/liveProAccessStore';
import { useLiveWorkoutStore } from '@/stores/liveWorkoutStore';

function WorkoutEffects({ workoutId }: { workoutId: string }): null {
  // Deactivation rejects on Android if the workout ends while the activity is destroyed.
  useKeepAwake(workoutId, { suppressDeactivateWarnings: true });
  useBehindPaceHaptics();
  useRetainProAccess(workoutId);
  return null;
}

/** Effects that last as long as a workout, also while Live is minimised. Mounted at the root. */
export function LiveWorkoutEffects(): ReactElement | null {
  const workoutId = useLiveWorkoutStore(({ liveWorkout }) => liveWorkout?.id);
  return workoutId === undefined ? null : <WorkoutEffects key={workoutId} workoutId={workoutId} />;
}
