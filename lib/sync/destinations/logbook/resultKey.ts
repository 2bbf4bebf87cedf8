import { format } from 'date-fns/format';

import type { WorkoutIdentity } from '@/types/sync';
import { toWallClock } from '@/utils/localTime';
import { countTenths } from '@/utils/math';

// Other apps, and the Logbook itself, may drop the seconds of a date.
const DATE_TOLERANCE_MS = 60_000;

/** The fields by which the Logbook detects a duplicate. */
export interface ResultKey {
  /** The local time at the end of the workout, as `yyyy-MM-dd HH:mm:ss`. */
  date: string;
  /** Whole work metres. */
  distance: number;
  /** Work time in tenths of a second. */
  time: number;
}

/** Truncated, as on the monitor and on screen. */
export function toWholeMeters(distanceM: number): number {
  return Math.floor(countTenths(distanceM) / 10);
}

export function formatResultDate(timestamp: number, utcOffsetMinutes: number): string {
  return format(toWallClock(timestamp, utcOffsetMinutes), 'yyyy-MM-dd HH:mm:ss');
}

/** Reads `date` as UTC, whatever the device's time zone. NaN if it is invalid. */
export function parseResultDate(date: string): number {
  return Date.parse(`${date.replace(' ', 'T')}Z`);
}

export function getResultKey(workout: WorkoutIdentity): ResultKey {
  return {
    date: formatResultDate(workout.endedAt, workout.utcOffsetMinutes),
    distance: toWholeMeters(workout.distanceM),
    time: countTenths(workout.durationS),
  };
}

export function isResultOfWorkout(result: ResultKey, workout: WorkoutIdentity): boolean {
  const key = getResultKey(workout);
  return (
    result.distance === key.distance &&
    result.time === key.time &&
    Math.abs(parseResultDate(result.date) - parseResultDate(key.date)) < DATE_TOLERANCE_MS
  );
}
