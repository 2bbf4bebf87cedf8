import type { Stroke, Workout } from '@/types/workout';

/** What ends a piece. `targetValue` is metres for `distance` and seconds for `time`. */
export interface PieceTarget {
  type: 'distance' | 'time';
  targetValue: number;
}

export interface PlannedInterval extends PieceTarget {
  restDurationS: number;
  targetPace: number | null;
}

/** A workout as it is sent to the monitor. Paces are seconds per 500 m. */
export type WorkoutPlan =
  | { type: 'justRow'; targetPace: number | null }
  | (PieceTarget & { targetPace: number | null })
  | { type: 'intervals'; intervals: PlannedInterval[] };

/** A saved continuous workout that the pace boat replays. */
export interface Opponent {
  workout: Workout;
  strokes: readonly Stroke[];
}
