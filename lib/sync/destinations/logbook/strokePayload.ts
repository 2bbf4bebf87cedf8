import { cumsum } from 'd3-array';

import type { WorkoutRecord } from '@/types/workout';

interface StrokePayload {
  /** Tenths of a second. */
  t: number;
  /** Decimetres. */
  d: number;
  /** Tenths of a second per 500 m. */
  p: number;
  spm: number;
  hr?: number;
}

function roundToTenthCount(value: number): number {
  return Math.max(0, Math.round(value * 10));
}

/** In the Logbook, `t` and `d` restart at each interval and keep counting through its rest. */
export function buildStrokePayloads({ splits, strokes }: WorkoutRecord): StrokePayload[] {
  const startTimesS = [0, ...cumsum(splits, (split) => split.durationS)];
  const startDistancesM = [0, ...cumsum(splits, (split) => split.distanceM)];
  // An interval that ended before it covered any distance has no split.
  const intervalCount = Math.max(1, splits.length);

  return strokes
    .filter(({ intervalIndex }) => intervalIndex < intervalCount)
    .map((stroke) => ({
      t: roundToTenthCount(stroke.t - startTimesS[stroke.intervalIndex] + stroke.restElapsedS),
      d: roundToTenthCount(
        stroke.distanceM - startDistancesM[stroke.intervalIndex] + stroke.restDistanceM,
      ),
      p: roundToTenthCount(stroke.pace),
      spm: Math.round(stroke.rate),
      ...(stroke.hr !== null && { hr: Math.round(stroke.hr) }),
    }));
}
