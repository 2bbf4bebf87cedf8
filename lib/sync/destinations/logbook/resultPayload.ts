import { hasEveryStroke } from '@/lib/analysis/hasEveryStroke';
import type { WeightClass } from '@/lib/sync/destinations/logbook/logbookProfile';
import { getResultKey } from '@/lib/sync/destinations/logbook/resultKey';
import { buildStrokePayloads } from '@/lib/sync/destinations/logbook/strokePayload';
import { getLogbookWorkoutType } from '@/lib/sync/destinations/logbook/workoutType';
import type { PlannedInterval } from '@/types/plan';
import type { Split, WorkoutRecord } from '@/types/workout';
import { countTenths, truncateToInteger } from '@/utils/math';

// One decimal or null in an integer field fails the whole result, so values are rounded or omitted.
type Payload = Record<string, unknown>;

function buildHeartRateField(avgHr: number | null, maxHr: number | null = null): Payload {
  if (avgHr === null) return {};
  return {
    heart_rate: { average: Math.round(avgHr), ...(maxHr !== null && { max: Math.round(maxHr) }) },
  };
}

function buildTargetsField(targetPace: number | null): Payload {
  return targetPace === null ? {} : { targets: { pace: countTenths(targetPace) } };
}

function buildRestFields(totals: Pick<Split, 'restDistanceM' | 'restDurationS'>): Payload {
  return {
    rest_distance: truncateToInteger(totals.restDistanceM),
    rest_time: countTenths(totals.restDurationS),
  };
}

function buildSplitPayload(split: Split): Payload {
  return {
    distance: Math.round(split.distanceM),
    time: countTenths(split.durationS),
    stroke_rate: Math.round(split.rate),
    ...buildHeartRateField(split.avgHr),
  };
}

function buildIntervalPayload(split: Split, interval: PlannedInterval | undefined): Payload {
  return {
    type: interval?.type ?? 'distance',
    ...buildSplitPayload(split),
    ...buildRestFields(split),
    ...buildTargetsField(interval?.targetPace ?? null),
  };
}

function buildWorkoutPayload({ workout, splits }: WorkoutRecord): Payload {
  if (workout.type !== 'intervals') {
    return { ...buildTargetsField(workout.targetPace), splits: splits.map(buildSplitPayload) };
  }
  return {
    intervals: splits.map((split) => buildIntervalPayload(split, workout.intervals?.[split.index])),
  };
}

/** The body of `POST /api/users/me/results`. */
export function buildResultPayload(record: WorkoutRecord, weightClass: WeightClass): Payload {
  const { workout, splits, strokes } = record;
  return {
    type: 'rower',
    ...getResultKey(workout),
    timezone: workout.timeZone,
    weight_class: weightClass === 'lightweight' ? 'L' : 'H',
    workout_type: getLogbookWorkoutType(record),
    ...(workout.avgRate > 0 && { stroke_rate: Math.round(workout.avgRate) }),
    // The Logbook's own results include rest strokes in this count.
    ...(hasEveryStroke(record) && { stroke_count: strokes.length }),
    ...(workout.calories > 0 && { calories_total: Math.round(workout.calories) }),
    ...(workout.dragFactor !== null && { drag_factor: Math.round(workout.dragFactor) }),
    ...buildHeartRateField(workout.avgHr, workout.maxHr),
    ...(workout.note !== '' && { comments: workout.note }),
    ...(workout.type === 'intervals' && buildRestFields(workout)),
    ...(splits.length > 0 && { workout: buildWorkoutPayload(record) }),
    ...(strokes.length > 0 && { stroke_data: buildStrokePayloads(record) }),
  };
}
