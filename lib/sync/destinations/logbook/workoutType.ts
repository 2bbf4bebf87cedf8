import type { WorkoutRecord } from '@/types/workout';
import { getTargetFraction } from '@/utils/pieceTarget';

function getIntervalWorkoutType({ workout, splits }: WorkoutRecord): string {
  const [first, ...others] = workout.intervals ?? [];
  const isFixed =
    first !== undefined &&
    splits.every((split) => getTargetFraction(first, split) >= 1) &&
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
  if (getTargetFraction({ type, targetValue }, record.workout) < 1) return 'JustRow';
  return type === 'distance' ? 'FixedDistanceSplits' : 'FixedTimeSplits';
}
