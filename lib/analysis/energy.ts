import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { getProjectionTarget, projectFinish } from '@/lib/analysis/pieceProgress';
import type { LiveWorkout } from '@/types/live';

// The monitor assumes 25% efficiency, on top of a fixed rate for moving the body.
const CALORIES_PER_WATT_HOUR = 4 * 0.8604;
const BASE_CALORIES_PER_HOUR = 300;

export function convertWattsToCaloriesPerHour(watts: number): number {
  return watts * CALORIES_PER_WATT_HOUR + BASE_CALORIES_PER_HOUR;
}

/** The workout's calories at the end of the current piece, at the current effort. Null when not rowing. */
export function projectCalories({
  calories,
  caloriesPerHour,
  piece,
  smoothedPace,
}: LiveWorkout): number | null {
  if (caloriesPerHour === null || smoothedPace === null) return null;
  const finish = projectFinish(piece, getProjectionTarget(piece), smoothedPace);
  return calories + (caloriesPerHour * (finish.elapsedS - piece.elapsedS)) / secondsInHour;
}

/** Joules in one stroke at the current power and rate. Null when either is unknown. */
export function getStrokeWorkJ({
  watts,
  rate,
}: Pick<LiveWorkout, 'watts' | 'rate'>): number | null {
  return watts && rate ? (watts * secondsInMinute) / rate : null;
}
