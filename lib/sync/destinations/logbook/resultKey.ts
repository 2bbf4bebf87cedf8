import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { WorkoutIdentity } from '@/types/sync';
import { toWallClock } from '@/utils/localTime';
import { countTenths, truncateToInteger } from '@/utils/math';

// In metres and in tenths of a second: another app may round what the monitor truncates.
const TOTALS_TOLERANCE = 1;
const MS_PER_TENTH = 100;

/** The fields by which the Logbook detects a duplicate. */
export interface ResultKey {
  /** The local time at the end of the workout, as `yyyy-MM-dd HH:mm:ss`. */
  date: string;
  /** Whole work metres. */
  distance: number;
  /** Work time in tenths of a second. */
  time: number;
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
    distance: truncateToInteger(workout.distanceM),
    time: countTenths(workout.durationS),
  };
}

/** A manual entry has a day only, which the Logbook returns as midnight. */
export function hasTimeOfDay(date: string): boolean {
  return !date.endsWith('00:00:00');
}

/** Looser than the Logbook's own check, since another app dates a result by the monitor's clock. */
export function isSameWorkout(left: ResultKey, right: ResultKey): boolean {
  if (Math.abs(left.distance - right.distance) > TOTALS_TOLERANCE) return false;
  if (Math.abs(left.time - right.time) > TOTALS_TOLERANCE) return false;

  const dates = [left.date, right.date];
  if (!dates.every(hasTimeOfDay)) return left.date.slice(0, 10) === right.date.slice(0, 10);

  // Two workouts cannot overlap, so their ends are at least one duration apart.
  const halfDurationMs = (left.time * MS_PER_TENTH) / 2;
  // The monitor's log drops the seconds.
  const resolutionMs = dates.some((date) => date.endsWith(':00')) ? millisecondsInMinute : 0;
  const differenceMs = Math.abs(parseResultDate(left.date) - parseResultDate(right.date));
  return differenceMs < Math.max(halfDurationMs, resolutionMs);
}
