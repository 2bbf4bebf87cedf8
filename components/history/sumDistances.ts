import { sum } from 'd3-array';

import type { Workout } from '@/types/workout';
import { truncateToInteger } from '@/utils/math';

/** Adds whole metres, so that the total equals the sum of the figures on the cards. */
export function sumDistances(workouts: readonly Workout[]): number {
  return sum(workouts, (workout) => truncateToInteger(workout.distanceM));
}
