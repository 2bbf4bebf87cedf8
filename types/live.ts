import type { StoreApi } from 'zustand/vanilla';

import type { Opponent, PieceTarget, PlannedInterval, WorkoutPlan } from '@/types/plan';
import type { Unsubscribe } from '@/types/services';
import type { HeartRateSource, Split, Stroke, WorkoutType } from '@/types/workout';

/**
 * - `waiting`: sent to the monitor and not yet started.
 * - `rowing`: the monitor's clock runs and the rower is rowing.
 * - `paused`: started, but the rower is not rowing. Only a Just Row's clock stops.
 * - `resting`: the rest of an interval.
 * - `finished`: ended and being saved. It lasts beyond one write only while storage fails.
 */
export type LivePhase = 'waiting' | 'rowing' | 'paused' | 'resting' | 'finished';

/** The current interval or, outside interval workouts, the whole workout. Frozen during a rest. */
export interface LivePiece {
  elapsedS: number;
  distanceM: number;
  /** Null for a Just Row, and for a calorie or watt-minute piece set on the monitor. */
  target: PieceTarget | null;
  targetPace: number | null;
}

export interface LiveInterval {
  /** From 0. A rest belongs to the interval before it. */
  index: number;
  /** Null for intervals set on the monitor, which does not report their number. */
  count: number | null;
  /** Null outside a rest, and in a rest of undefined length. */
  restRemainingS: number | null;
  /** The latest interval whose work is complete. */
  lastResult: Split | null;
  /** Null for the last interval, and when the next one is unknown. */
  next: PlannedInterval | null;
}

/** The workout on the Live screen. Totals exclude rests; paces are seconds per 500 m. */
export interface LiveWorkout {
  /** The id under which the workout is saved. It is assigned in the `waiting` phase. */
  id: string;
  type: WorkoutType;
  /** Null for a workout set on the monitor. */
  plan: WorkoutPlan | null;
  opponent: Opponent | null;
  phase: LivePhase;
  /** True when an earlier part is saved as another workout. Only `piece` includes that part. */
  isContinued: boolean;
  elapsedS: number;
  distanceM: number;
  /** `pace`, `rate`, `watts`, `smoothedPace` and `caloriesPerHour` are null when not rowing. */
  pace: number | null;
  rate: number | null;
  watts: number | null;
  /** The mean pace of the last three strokes of this piece. Also null during a rest. */
  smoothedPace: number | null;
  caloriesPerHour: number | null;
  hr: number | null;
  heartRateSource: HeartRateSource | null;
  /** The averages are null until there is a sample. */
  avgPace: number | null;
  avgRate: number | null;
  avgWatts: number | null;
  avgHr: number | null;
  maxHr: number | null;
  calories: number;
  dragFactor: number | null;
  piece: LivePiece;
  /** Null outside interval workouts. */
  interval: LiveInterval | null;
  strokeCount: number;
  /** Replaced by a new object when the stroke's watts or force curve arrive. */
  lastStroke: Stroke | null;
  /** While the monitor is disconnected, the time at which the workout is saved as it stands. */
  reconnectDeadlineAt: number | null;
  /** True from a failed write until a retry succeeds. The data is kept in memory. */
  isStorageFailing: boolean;
}

export interface RecorderState {
  liveWorkout: LiveWorkout | null;
}

/** Each event is emitted after the store has been updated. */
export type RecorderEvent =
  /** The monitor began the workout. */
  | { type: 'started'; workoutId: string }
  /** `wasLive` is false when a failed save succeeds after another workout has replaced it on Live. */
  | { type: 'saved'; workoutId: string; wasLive: boolean }
  /** The live workout ended without distance, or was cleared while waiting. */
  | { type: 'discarded'; workoutId: string };

export interface HeartRateReading {
  bpm: number;
  sampledAt: number;
  source: HeartRateSource;
}

export interface Recorder {
  store: StoreApi<RecorderState>;
  /**
   * Saves a workout in progress, programs the monitor and enters the `waiting` phase.
   * Rejects with the error of `MonitorConnection.programWorkout`.
   */
  sendWorkout(plan: WorkoutPlan, opponent?: Opponent | null): Promise<void>;
  /**
   * Saves the workout and ends it on the monitor. In the `finished` phase it retries the save.
   * Resolves after the write has been attempted, and never rejects.
   */
  stopWorkout(): Promise<void>;
  /** For intervals, applies to the current one and those after it. */
  setTargetPace(targetPace: number | null): void;
  /** The strokes of the live workout. The array is not a copy, and grows in place. */
  getStrokes(): readonly Stroke[];
  /** True from the end of a workout for as long as the recorder may still change it. */
  isAwaitingAmendment(workoutId: string): boolean;
  subscribe(listener: (event: RecorderEvent) => void): Unsubscribe;
  dispose(): void;
}
