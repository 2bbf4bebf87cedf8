import { cumsum, pairs } from 'd3-array';

import type { Stroke, WorkoutRecord } from '@/types/workout';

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

function isAfterPause(previous: Stroke, stroke: Stroke): boolean {
  return (
    stroke.segmentIndex > previous.segmentIndex &&
    stroke.intervalIndex === previous.intervalIndex &&
    !stroke.isRest
  );
}

/** The length of a pause is not stored, so the pauses share the unaccounted time equally. */
export function buildWorkoutTimeline({ workout, splits, strokes }: WorkoutRecord): WorkoutTimeline {
  const timedS = workout.durationS + workout.restDurationS;
  const untimedS = Math.max(0, (workout.endedAt - workout.startedAt) / 1000 - timedS);
  const pauseCount = pairs(strokes, isAfterPause).filter(Boolean).length;
  const pauseDurationS = pauseCount > 0 ? untimedS / pauseCount : 0;
  const earlierRestsS = [0, ...cumsum(splits, (split) => split.restDurationS)];

  const strokeOffsetsS: number[] = [];
  const pauses: Pause[] = [];
  strokes.forEach((stroke, index) => {
    if (index > 0 && isAfterPause(strokes[index - 1], stroke)) {
      pauses.push({
        workS: strokes[index - 1].t,
        offsetS: strokeOffsetsS[index - 1],
        durationS: pauseDurationS,
      });
    }
    const restS =
      earlierRestsS[Math.min(stroke.intervalIndex, splits.length)] + stroke.restElapsedS;
    strokeOffsetsS.push(stroke.t + restS + pauses.length * pauseDurationS);
  });
  return { strokeOffsetsS, pauses, elapsedS: timedS + pauseCount * pauseDurationS };
}
