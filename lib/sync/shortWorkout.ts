import type { Workout } from '@/types/workout';

export const MIN_LOGBOOK_DISTANCE_M = 100;
export const MIN_LOGBOOK_DURATION_S = 20;

/** A short workout is sent to the Logbook only on request. */
export function isShortWorkout({ distanceM, durationS }: Workout): boolean {
  return distanceM < MIN_LOGBOOK_DISTANCE_M || durationS < MIN_LOGBOOK_DURATION_S;
}
