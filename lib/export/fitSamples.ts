import { cumsum } from 'd3-array';

import type { FitLap } from '@/lib/export/fitLaps';
import type { WorkoutTimeline } from '@/lib/export/workoutTimeline';
import type { Stroke, WorkoutRecord } from '@/types/workout';
import { clamp } from '@/utils/math';

/** The content of one FIT `record` message. */
export interface FitSample {
  offsetS: number;
  distanceM: number;
  stroke?: Stroke;
}

function listLapEnds(laps: FitLap[]): FitSample[] {
  const distancesM = cumsum(laps, (lap) => lap.distanceM);
  return laps.map((lap, index) => ({
    offsetS: lap.startOffsetS + lap.elapsedS,
    distanceM: distancesM[index],
  }));
}

/**
 * Samples from 0 m to the workout's total, at strictly increasing whole seconds as FIT requires.
 * They come from the strokes or, in a workout without any, from the ends of the laps.
 */
export function buildFitSamples(
  { workout, strokes }: WorkoutRecord,
  { strokeOffsetsS, elapsedS }: WorkoutTimeline,
  laps: FitLap[],
): FitSample[] {
  const strokeSamples: FitSample[] = strokes.map((stroke, index) => ({
    offsetS: strokeOffsetsS[index],
    distanceM: stroke.distanceM,
    stroke,
  }));
  const finish = { offsetS: Math.max(1, Math.ceil(elapsedS)), distanceM: workout.distanceM };

  const samples: FitSample[] = [{ offsetS: 0, distanceM: 0 }];
  for (const sample of strokes.length > 0 ? strokeSamples : listLapEnds(laps)) {
    const previous = samples[samples.length - 1];
    const offsetS = Math.round(sample.offsetS);
    if (offsetS <= previous.offsetS || offsetS >= finish.offsetS) continue;
    const distanceM = clamp(sample.distanceM, previous.distanceM, finish.distanceM);
    samples.push({ ...sample, offsetS, distanceM });
  }
  return [...samples, finish];
}
