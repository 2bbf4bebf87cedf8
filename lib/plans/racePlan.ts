import { WORKOUT_FIELDS } from '@/lib/plans/fields';
import type { PieceTarget, WorkoutPlan } from '@/types/plan';
import type { Workout } from '@/types/workout';
import { isInRange } from '@/utils/parseInput';

/**
 * The piece over which `workout` is raced: its time for a time workout, otherwise its distance.
 * Null for intervals, and for a length that the builder would not accept either way.
 */
export function createRacePlan(workout: Workout): WorkoutPlan | null {
  if (workout.type === 'intervals') return null;
  const distance: PieceTarget = { type: 'distance', targetValue: Math.floor(workout.distanceM) };
  const time: PieceTarget = { type: 'time', targetValue: Math.floor(workout.durationS) };
  const target = (workout.type === 'time' ? [time, distance] : [distance, time]).find(
    ({ type, targetValue }) => isInRange(targetValue, WORKOUT_FIELDS[type].range),
  );
  return target ? { ...target, targetPace: null } : null;
}
