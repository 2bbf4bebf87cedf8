import type { PieceTarget, PlannedInterval, WorkoutPlan } from '@/types/plan';
import type { Workout, WorkoutType } from '@/types/workout';
import { formatCount, formatDistance, formatDuration, formatMeters } from '@/utils/format';

export const WORKOUT_TYPE_LABELS: Record<WorkoutType, string> = {
  justRow: 'Just row',
  distance: 'Distance',
  time: 'Time',
  intervals: 'Intervals',
};

/** "2,000 m" or "30:00" */
export function formatPieceTarget({ type, targetValue }: PieceTarget): string {
  return type === 'distance' ? formatDistance(targetValue) : formatDuration(targetValue);
}

function formatIntervals(intervals: readonly PlannedInterval[]): string {
  if (intervals.length === 0) return WORKOUT_TYPE_LABELS.intervals;
  const targetLabels = intervals.map(formatPieceTarget);
  return new Set(targetLabels).size === 1
    ? `${intervals.length} × ${targetLabels[0]}`
    : formatCount(intervals.length, 'interval');
}

/** "Just row", "2,000 m", "30:00", "4 × 1,000 m" or "3 intervals" */
export function formatPlanTitle(plan: WorkoutPlan): string {
  if (plan.type === 'justRow') return WORKOUT_TYPE_LABELS.justRow;
  return plan.type === 'intervals' ? formatIntervals(plan.intervals) : formatPieceTarget(plan);
}

/** As `formatPlanTitle`, but a piece short of its target reads "1,340 of 2,000 m". */
export function formatWorkoutTitle(
  workout: Pick<Workout, 'type' | 'targetValue' | 'intervals' | 'distanceM' | 'durationS'>,
): string {
  const { type, targetValue, distanceM, durationS } = workout;
  if (type === 'intervals') return formatIntervals(workout.intervals ?? []);
  if (type === 'justRow' || targetValue === null) return WORKOUT_TYPE_LABELS.justRow;

  const target = formatPieceTarget({ type, targetValue });
  if (type === 'distance' && distanceM < targetValue) {
    return `${formatMeters(distanceM)} of ${target}`;
  }
  if (type === 'time' && durationS < targetValue) {
    return `${formatDuration(durationS)} of ${target}`;
  }
  return target;
}
