import type { Piece } from '@/lib/recording/piece/piece';
import type { StrokeCounters } from '@/lib/recording/strokes/strokePosition';
import type { WorkoutGoal } from '@/lib/recording/workoutGoal';

/**
 * How much of a monitor's unfinished piece is stored. It commits with each write of the workout,
 * as JSON, so changing its shape needs a migration.
 */
export interface Checkpoint {
  piece: Piece;
  lastStroke: StrokeCounters | null;
  /** Without the opponent, since the rest of a piece is no race. */
  goal: WorkoutGoal;
  /** True when the rower ended the workout in the app. */
  isStopped: boolean;
}
