import type { Position } from '@/lib/analysis/timeline';
import type { StrokeSample } from '@/types/analysis';

// No stroke covers this distance, even with the flywheel running down after it.
export const MAX_STROKE_DISTANCE_M = 60;

/** Two or more samples with no rest or stopped clock between them. Both series strictly increase. */
export interface SampleRun {
  timesS: Float64Array;
  distancesM: Float64Array;
  /** Holds `index` when strokes are missing between samples `index - 1` and `index`. */
  gapEndIndexes: Set<number>;
}

/**
 * Divides the strokes of one continuous workout or one interval at each stop of the clock. A stroke
 * that does not advance both time and distance, such as a repeated packet, is left out.
 */
export function listSampleRuns(
  strokes: readonly StrokeSample[],
  start: Position,
  finish: Position,
): SampleRun[] {
  const timesS = new Float64Array(strokes.length + 2);
  const distancesM = new Float64Array(strokes.length + 2);
  const runs: { firstIndex: number; gapEndIndexes: Set<number> }[] = [];
  const { t: finishT, distanceM: finishDistanceM } = finish;
  timesS[0] = start.t;
  distancesM[0] = start.distanceM;
  let previousT = timesS[0];
  let previousDistanceM = distancesM[0];
  let previousSegmentIndex = -1;
  let sampleCount = 1;

  function markGapEnd(sampleIndex: number): void {
    const run = runs[runs.length - 1];
    run.gapEndIndexes.add(sampleIndex - run.firstIndex);
  }

  // This loop dominates the cost of best efforts, so its usual path makes no call.
  for (let index = 0; index < strokes.length; index += 1) {
    const { t, distanceM, segmentIndex, isRest, isAfterGap } = strokes[index];
    if (isRest || t <= previousT || distanceM <= previousDistanceM) continue;
    if (t > finishT || distanceM > finishDistanceM) continue;
    if (segmentIndex !== previousSegmentIndex) {
      // The first run includes `start`, unless distance was rowed before connecting.
      const firstIndex = runs.length === 0 && !isAfterGap ? 0 : sampleCount;
      runs.push({ firstIndex, gapEndIndexes: new Set() });
      previousSegmentIndex = segmentIndex;
    }
    if (isAfterGap || distanceM - previousDistanceM > MAX_STROKE_DISTANCE_M)
      markGapEnd(sampleCount);
    timesS[sampleCount] = t;
    distancesM[sampleCount] = distanceM;
    previousT = t;
    previousDistanceM = distanceM;
    sampleCount += 1;
  }

  if (runs.length > 0 && finishT > previousT && finishDistanceM > previousDistanceM) {
    if (finishDistanceM - previousDistanceM > MAX_STROKE_DISTANCE_M) markGapEnd(sampleCount);
    timesS[sampleCount] = finishT;
    distancesM[sampleCount] = finishDistanceM;
    sampleCount += 1;
  }

  return runs
    .map(({ firstIndex, gapEndIndexes }, runIndex) => {
      const endIndex = runs.at(runIndex + 1)?.firstIndex ?? sampleCount;
      return {
        timesS: timesS.subarray(firstIndex, endIndex),
        distancesM: distancesM.subarray(firstIndex, endIndex),
        gapEndIndexes,
      };
    })
    .filter((run) => run.timesS.length >= 2);
}
