import { WorkoutState } from '@/types/monitorEnums';

/** True from the first stroke of a workout until its end, rests included. */
export function isActiveState(workoutState: WorkoutState): boolean {
  return workoutState >= WorkoutState.Rowing && workoutState <= WorkoutState.DistanceIntervalToRest;
}
