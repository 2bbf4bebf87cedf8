import { UTCDateMini } from '@date-fns/utc/date/mini';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { Workout } from '@/types/workout';

/** A calendar date as `yyyy-MM-dd`, which sorts as text. */
export type LocalDate = string;

type WorkoutStart = Pick<Workout, 'startedAt' | 'utcOffsetMinutes'>;

export function getDeviceUtcOffsetMinutes(timestamp: number): number {
  // Subtracting from 0 avoids -0.
  return 0 - new Date(timestamp).getTimezoneOffset();
}

/** A date for date-fns whose fields are the wall clock at `utcOffsetMinutes`, on any device. */
export function toWallClock(timestamp: number, utcOffsetMinutes: number): Date {
  return new UTCDateMini(timestamp + utcOffsetMinutes * millisecondsInMinute);
}

/** Midnight of `localDate` as a wall-clock date, for calendar arithmetic with date-fns. */
export function parseLocalDate(localDate: LocalDate): Date {
  return new UTCDateMini(`${localDate}T00:00:00Z`);
}

/** `wallClock` must derive from `toWallClock` or `parseLocalDate`. */
export function toLocalDate(wallClock: Date): LocalDate {
  return wallClock.toISOString().slice(0, 10);
}

export function getToday(): LocalDate {
  const now = Date.now();
  return toLocalDate(toWallClock(now, getDeviceUtcOffsetMinutes(now)));
}

/** The date where the workout was rowed. */
export function getWorkoutDate({ startedAt, utcOffsetMinutes }: WorkoutStart): LocalDate {
  return toLocalDate(toWallClock(startedAt, utcOffsetMinutes));
}

/** Formats the start time where the workout was rowed, with a date-fns `pattern`. */
export function formatWorkoutStart(workout: WorkoutStart, pattern: string): string {
  return format(toWallClock(workout.startedAt, workout.utcOffsetMinutes), pattern);
}

export function formatLocalDate(localDate: LocalDate, pattern: string): string {
  return format(parseLocalDate(localDate), pattern);
}
