import type { LogbookResult, LogbookSplit } from '@/lib/sync/import/resultSchema';
import type { PlannedInterval } from '@/types/plan';
import type { Workout, WorkoutType } from '@/types/workout';

const TENTHS_PER_MINUTE = 600;
const ROUND_DISTANCE_M = 100;

type WorkoutPlanFields = Pick<Workout, 'type' | 'targetValue' | 'targetPace' | 'intervals'>;

function getWorkoutType({
  workout_type,
  workout,
  rest_time,
  distance,
  time,
}: LogbookResult): WorkoutType {
  if (workout_type.includes('Interval') || rest_time > 0 || workout?.intervals.length) {
    return 'intervals';
  }
  switch (workout_type) {
    case 'FixedDistanceSplits':
      return 'distance';
    case 'FixedTimeSplits':
      // A fraction of a second means that the piece was ended early, and its target is not stored.
      return time % 10 === 0 ? 'time' : 'justRow';
    case 'unknown':
      // A manual entry has no type, so the round figure is taken as its target.
      return time % TENTHS_PER_MINUTE === 0 && distance % ROUND_DISTANCE_M !== 0
        ? 'time'
        : 'distance';
    default:
      return 'justRow';
  }
}

function getTargetValue(
  type: 'distance' | 'time',
  totals: Pick<LogbookSplit, 'distance' | 'time'>,
): number {
  return Math.floor(type === 'time' ? totals.time / 10 : totals.distance);
}

function convertInterval(
  interval: LogbookSplit,
  defaultTargetPace: number | null,
): PlannedInterval {
  const type = interval.type === 'time' ? 'time' : 'distance';
  return {
    type,
    targetValue: getTargetValue(type, interval),
    restDurationS: interval.rest_time / 10,
    targetPace: interval.targets ? interval.targets.pace / 10 : defaultTargetPace,
  };
}

/** Infers what was planned, since a result holds only what was rowed. */
export function convertPlan(result: LogbookResult): WorkoutPlanFields {
  const { targets, intervals = [] } = result.workout ?? {};
  const type = getWorkoutType(result);
  const targetPace = targets ? targets.pace / 10 : null;
  if (type === 'intervals') {
    return {
      type,
      targetValue: null,
      targetPace: null,
      intervals: intervals.map((interval) => convertInterval(interval, targetPace)),
    };
  }
  const targetValue = type === 'justRow' ? null : getTargetValue(type, result);
  return { type, targetValue, targetPace, intervals: null };
}
