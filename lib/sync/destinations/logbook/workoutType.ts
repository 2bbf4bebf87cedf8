import type { PieceTarget } from '@/types/plan';
import type { Split, WorkoutRecord } from '@/types/workout';

function hasReachedTarget(
  { distanceM, durationS }: Pick<Split, 'distanceM' | 'durationS'>,
  { type, targetValue }: PieceTarget,
): boolean {
  return (type === 'distance' ? distanceM : durationS) >= targetValue;
}

function getIntervalWorkoutType({ workout, splits }: WorkoutRecord): string {
  const [first, ...others] = workout.intervals ?? [];
  const isFixed =
    first !== undefined &&
    splits.every((split) => hasReachedTarget(split, first)) &&
    others.every(
      ({ type, targetValue, restDurationS }) =>
        type === first.type &&
        targetValue === first.targetValue &&
        restDurationS === first.restDurationS,
    );
  if (!isFixed) return 'VariableInterval';
  return first.type === 'distance' ? 'FixedDistanceInterval' : 'FixedTimeInterval';
}

/** A piece short of its target is a `JustRow`, so that it does not pass for a completed one. */
export function getLogbookWorkoutType(record: WorkoutRecord): string {
  const { type, targetValue } = record.workout;
  if (type === 'intervals') return getIntervalWorkoutType(record);
  if (type === 'justRow' || targetValue === null) return 'JustRow';
  if (!hasReachedTarget(record.workout, { type, targetValue })) return 'JustRow';
  return type === 'distance' ? 'FixedDistanceSplits' : 'FixedTimeSplits';
}
