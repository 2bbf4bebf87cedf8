import type { PieceTarget } from '@/types/plan';
import type { Split, Stroke, Workout } from '@/types/workout';
import type { DateRange } from '@/utils/calendar';
import type { LocalDate } from '@/utils/localTime';

/** The fields of a stroke that analysis reads. */
export type StrokeSample = Pick<
  Stroke,
  't' | 'distanceM' | 'hr' | 'segmentIndex' | 'intervalIndex' | 'isRest' | 'isAfterGap'
>;

/** A `WorkoutRecord` satisfies this. */
export interface AnalysisInput {
  workout: Workout;
  splits: readonly Split[];
  strokes: readonly StrokeSample[];
}

export type EffortKey = `${number}m` | `${number}s`;

/** A distance or time at which personal bests are kept. */
export interface EffortStandard extends PieceTarget {
  key: EffortKey;
  label: string;
}

/** A workout's best result at one standard. */
export interface BestEffort {
  key: EffortKey;
  /** Seconds, truncated to a tenth, for a distance; whole metres for a time. */
  value: number;
  /** `workout` and `interval` are the monitor's own results; a `window` lies inside a longer piece. */
  scope: 'workout' | 'interval' | 'window';
}

export interface PersonalBest extends BestEffort {
  workout: Workout;
  /** The personal best that this one replaced. */
  previousValue: number | null;
}

/** Work seconds at each heart rate, keyed by beats per minute. */
export type HeartRateHistogram = Record<number, number>;

export interface ZoneTimes {
  /** Zones 1 to 5. */
  zoneDurationsS: number[];
  belowZonesS: number;
  noSignalS: number;
}

export type PacingVerdict = 'even' | 'negativeSplit' | 'fade';

export interface Pacing {
  splitPaces: number[];
  standardDeviationS: number;
  firstHalfPace: number;
  secondHalfPace: number;
  verdict: PacingVerdict;
}

export interface WorkoutAnalysis {
  /** Null without heart rate. */
  heartRateHistogram: HeartRateHistogram | null;
  /** Null with fewer than two splits. */
  pacing: Pacing | null;
}

export interface AnalyzedWorkout extends WorkoutAnalysis {
  workout: Workout;
}

export type TrendUnit = 'week' | 'month';

interface TrainingTotals {
  distanceM: number;
  durationS: number;
  workoutCount: number;
}

export type DayTotals = TrainingTotals & { localDate: LocalDate };
export type TrendPeriod = TrainingTotals & DateRange;
