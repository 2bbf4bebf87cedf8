import type {
  IntervalType,
  MonitorWorkoutType,
  StrokeState,
  WorkoutState,
} from '@/types/monitorEnums';
import type { PieceTarget } from '@/types/plan';

// Decoded PM5 notifications. Paces are seconds per 500 m, and null is the monitor's "no value".
// `elapsedS`, `distanceM`, `calories` and `strokeCount` restart at each interval.

/** Characteristic 0031, the first of the three packets of a status sample. */
export interface StatusPacket {
  kind: 'status';
  elapsedS: number;
  distanceM: number;
  workoutType: MonitorWorkoutType;
  workoutState: WorkoutState;
  isRowing: boolean;
  strokeState: StrokeState;
  /** Of the workout or the current interval. Null for Just Row, calories and watt-minutes. */
  target: PieceTarget | null;
  dragFactor: number | null;
}

/** Characteristic 0032. `rate` and `pace` keep their last values while nobody rows. */
export interface PaceStatusPacket {
  kind: 'paceStatus';
  elapsedS: number;
  rate: number;
  hr: number | null;
  pace: number | null;
  /** Of all the work so far, across intervals. Up to 1% faster than the summary's. */
  avgPace: number | null;
  restDistanceM: number;
  restRemainingS: number;
  /** Null on firmware that omits the byte. */
  machineType: number | null;
}

/** Characteristic 0033. */
export interface IntervalStatusPacket {
  kind: 'intervalStatus';
  elapsedS: number;
  intervalCount: number;
  calories: number;
  lastSplitDurationS: number;
  lastSplitDistanceM: number;
}

/** Characteristic 0035, sent after the drive and again, with the same count, after the recovery. */
export interface StrokePacket {
  kind: 'stroke';
  elapsedS: number;
  distanceM: number;
  driveLengthM: number;
  driveTimeS: number;
  /** Whole newtons. */
  peakForceN: number;
  strokeCount: number;
}

/** Characteristic 0036. */
export interface StrokePowerPacket {
  kind: 'strokePower';
  watts: number;
  caloriesPerHour: number;
  strokeCount: number;
}

/** A complete curve, in whole newtons, for the latest `StrokePacket`. */
export interface ForceCurvePacket {
  kind: 'forceCurve';
  forcesN: number[];
}

/** Characteristic 0037. An interval's packet arrives after its rest. */
export interface SplitPacket {
  kind: 'split';
  elapsedS: number;
  distanceM: number;
  splitDurationS: number;
  splitDistanceM: number;
  restDurationS: number;
  restDistanceM: number;
  intervalType: IntervalType;
  /** From 1. */
  splitNumber: number;
}

/** Characteristic 0038. */
export interface SplitAveragesPacket {
  kind: 'splitAverages';
  rate: number;
  hr: number | null;
  splitNumber: number;
}

/** Characteristic 0039, without its unreliable rate and heart rates. Totals exclude rests. */
export interface SummaryPacket {
  kind: 'summary';
  durationS: number;
  distanceM: number;
  dragFactor: number | null;
}

/** Characteristic 003A. */
export interface SummaryDetailsPacket {
  kind: 'summaryDetails';
  splitCount: number;
  calories: number;
  restDistanceM: number;
}

export type MonitorPacket =
  | StatusPacket
  | PaceStatusPacket
  | IntervalStatusPacket
  | StrokePacket
  | StrokePowerPacket
  | ForceCurvePacket
  | SplitPacket
  | SplitAveragesPacket
  | SummaryPacket
  | SummaryDetailsPacket;
