import { millisecondsInMinute } from 'date-fns/constants';

import { getAveragePace, getAverageWatts } from '@/lib/analysis/pace';
import { deriveSplits } from '@/lib/analysis/splits';
import { hasTimeOfDay, parseResultDate } from '@/lib/sync/destinations/logbook/resultKey';
import { convertPlan } from '@/lib/sync/import/convertPlan';
import { convertStrokes } from '@/lib/sync/import/convertStrokes';
import type { LogbookResult, LogbookSplit } from '@/lib/sync/import/resultSchema';
import type { Split, Workout, WorkoutRecord } from '@/types/workout';
import { getDeviceUtcOffsetMinutes } from '@/utils/localTime';

type WorkoutTimes = Pick<Workout, 'startedAt' | 'endedAt' | 'timeZone' | 'utcOffsetMinutes'>;

/** A version 8 UUID that is the same on every phone, so that an import and a restore agree. */
export function getImportedWorkoutId(resultId: number): string {
  return `c2000000-0000-8000-8000-${resultId.toString(16).padStart(12, '0')}`;
}

function convertTimes(result: LogbookResult, deviceTimeZone: string): WorkoutTimes {
  const wallClock = parseResultDate(result.date);
  // A manual entry has no time zone. Any offset preserves its date, so the device's is used.
  const utcOffsetMinutes = result.date_utc
    ? Math.round((wallClock - parseResultDate(result.date_utc)) / millisecondsInMinute)
    : getDeviceUtcOffsetMinutes(wallClock);
  const timeZone = result.timezone ?? deviceTimeZone;
  const timestamp = wallClock - utcOffsetMinutes * millisecondsInMinute;
  const elapsedMs = Math.round((result.time + result.rest_time) * 100);

  // `date` is the end, but a workout without a time of day must not start on the day before.
  const startedAt = hasTimeOfDay(result.date) ? timestamp - elapsedMs : timestamp;
  return { startedAt, endedAt: startedAt + elapsedMs, timeZone, utcOffsetMinutes };
}

function convertSplit(split: LogbookSplit, index: number): Split {
  const durationS = split.time / 10;
  return {
    index,
    distanceM: split.distance,
    durationS,
    pace: getAveragePace(split.distance, durationS),
    rate: split.stroke_rate,
    watts: getAverageWatts(split.distance, durationS),
    avgHr: split.heart_rate?.average ?? null,
    restDistanceM: split.rest_distance,
    restDurationS: split.rest_time / 10,
    isEstimated: false,
  };
}

function convertWorkout(result: LogbookResult, deviceTimeZone: string): Workout {
  const durationS = result.time / 10;
  return {
    id: getImportedWorkoutId(result.id),
    ...convertTimes(result, deviceTimeZone),
    ...convertPlan(result),
    opponentWorkoutId: null,
    distanceM: result.distance,
    durationS,
    restDistanceM: result.rest_distance,
    restDurationS: result.rest_time / 10,
    avgPace: getAveragePace(result.distance, durationS),
    avgRate: result.stroke_rate,
    avgWatts: getAverageWatts(result.distance, durationS),
    avgHr: result.heart_rate?.average ?? null,
    maxHr: result.heart_rate?.max ?? null,
    heartRateSource: null,
    calories: result.calories_total,
    dragFactor: result.drag_factor ?? null,
    note: result.comments.replaceAll('\r\n', '\n'),
    status: 'saved',
    endReason: 'completed',
    isContinued: false,
    source: 'imported',
    createdAt: Date.now(),
  };
}

export function convertResult(
  result: LogbookResult,
  strokeItems: readonly unknown[],
  deviceTimeZone: string,
): WorkoutRecord {
  const workout = convertWorkout(result, deviceTimeZone);
  const isContinuous = workout.type !== 'intervals';
  const splits = (result.workout?.[isContinuous ? 'splits' : 'intervals'] ?? []).map(convertSplit);
  const strokes = convertStrokes(strokeItems, workout, splits);
  const needsDerivedSplits = splits.length === 0 && strokes.length > 0;
  return { workout, strokes, splits: needsDerivedSplits ? deriveSplits(workout, strokes) : splits };
}
