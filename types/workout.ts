import type { PlannedInterval } from '@/types/plan';

export const WORKOUT_TYPES = ['justRow', 'distance', 'time', 'intervals'] as const;
export type WorkoutType = (typeof WORKOUT_TYPES)[number];

/**
 * - `completed`: the target was reached, or a Just Row was ended on the monitor or in the app.
 * - `stopped`: a workout with a target was ended before reaching it.
 * - `disconnected`: the end was not observed, so the totals are the last known ones.
 * - `recovered`: closed at launch after the process was killed.
 * - `abandoned`: closed by the inactivity timeout.
 */
export const END_REASONS = [
  'completed',
  'stopped',
  'disconnected',
  'recovered',
  'abandoned',
] as const;
export type EndReason = (typeof END_REASONS)[number];

export const HEART_RATE_SOURCES = ['appleWatch', 'wearOs', 'strap'] as const;
export type HeartRateSource = (typeof HEART_RATE_SOURCES)[number];

/** Timestamps are epoch milliseconds, paces are seconds per 500 m, and totals exclude rests. */
export interface Workout {
  id: string;
  startedAt: number;
  endedAt: number;
  /** IANA name of the time zone in which the workout was rowed. */
  timeZone: string;
  /** Offset of `timeZone` at `startedAt`. Stored because Hermes cannot resolve every IANA name. */
  utcOffsetMinutes: number;
  type: WorkoutType;
  /** Metres for `distance`, seconds for `time`, otherwise null. */
  targetValue: number | null;
  targetPace: number | null;
  /** The planned intervals or, if they were set on the monitor, those started. Null for other types. */
  intervals: PlannedInterval[] | null;
  /** The raced workout, which may since have been deleted. */
  opponentWorkoutId: string | null;
  distanceM: number;
  durationS: number;
  restDistanceM: number;
  restDurationS: number;
  avgPace: number;
  avgRate: number;
  avgWatts: number;
  avgHr: number | null;
  maxHr: number | null;
  heartRateSource: HeartRateSource | null;
  calories: number;
  dragFactor: number | null;
  note: string;
  status: 'recording' | 'saved';
  /** Null while `status` is `recording`. */
  endReason: EndReason | null;
  /** True for the remainder of a piece whose first part is saved as another workout. */
  isContinued: boolean;
  /** A restored workout keeps its original source. */
  source: 'recorded' | 'imported';
  createdAt: number;
}

/** One split or interval. Values cover this split alone; rest values are 0 outside intervals. */
export interface Split {
  index: number;
  distanceM: number;
  durationS: number;
  pace: number;
  rate: number;
  watts: number;
  avgHr: number | null;
  restDistanceM: number;
  restDurationS: number;
  /** True for an interval whose result was missed, so that its values are not the monitor's own. */
  isEstimated: boolean;
}

/** One stroke. A measurement that the source did not report is 0, except `hr`, which is null. */
export interface Stroke {
  index: number;
  /** Work seconds since the start of the workout. Constant during a rest. */
  t: number;
  /** Work metres since the start of the workout. Constant during a rest. */
  distanceM: number;
  pace: number;
  rate: number;
  watts: number;
  driveLengthM: number;
  driveTimeS: number;
  /** Whole newtons. */
  peakForce: number;
  /** Whole newtons, evenly spaced in time over the drive. Empty when no curve was received. */
  forceCurve: number[];
  hr: number | null;
  /** Increments at each interval and after each pause of the monitor's clock. */
  segmentIndex: number;
  /** Index of the split that holds this stroke's interval. 0 outside interval workouts. */
  intervalIndex: number;
  isRest: boolean;
  /** Seconds since the current rest began. 0 unless `isRest`. */
  restElapsedS: number;
  /** Metres since the current rest began. 0 unless `isRest`. */
  restDistanceM: number;
  /** Seconds for which the monitor's clock stood still between the start and this stroke. */
  pausedS: number;
  /** True when strokes before this one were missed: after a disconnection or a mid-row connection. */
  isAfterGap: boolean;
}

/** A workout with its child rows, each ordered by `index` from 0. */
export interface WorkoutRecord {
  workout: Workout;
  splits: readonly Split[];
  strokes: readonly Stroke[];
}
