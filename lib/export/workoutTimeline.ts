import { cumsum, pairs } from 'd3-array';

import type { WorkoutRecord } from '@/types/workout';

/** A stop of the monitor's clock. */
export interface Pause {
  /** Work seconds completed before the pause. */
  workS: number;
  offsetS: number;
  durationS: number;
}

/** Offsets are real seconds since `startedAt`, whereas a stroke's `t` counts work only. */
export interface WorkoutTimeline {
  /** Parallel to the record's strokes. */
  strokeOffsetsS: number[];
  pauses: Pause[];
  /** Work, rests and pauses together. */
  elapsedS: number;
}

export function buildWorkoutTimeline({ workout, splits, strokes }: WorkoutRecord): WorkoutTimeline {
  const earlierRestsS = [0, ...cumsum(splits, (split) => split.restDurationS)];
  const strokeOffsetsS = strokes.map(
    ({ t, intervalIndex, restElapsedS, pausedS }) =>
      t + earlierRestsS[Math.min(intervalIndex, splits.length)] + restElapsedS + pausedS,
  );
  const pauses = pairs([{ t: 0, pausedS: 0 }, ...strokes])
    .map(([previous, next], index) => ({
      workS: previous.t,
      offsetS: strokeOffsetsS[index - 1] ?? 0,
      durationS: next.pausedS - previous.pausedS,
    }))
    .filter(({ durationS }) => durationS > 0);
  const pausedS = strokes[strokes.length - 1]?.pausedS ?? 0;
  return { strokeOffsetsS, pauses, elapsedS: workout.durationS + workout.restDurationS + pausedS };
}
