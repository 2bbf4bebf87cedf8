import type { Position } from '@/lib/analysis/timeline';
import type { StrokeSample } from '@/types/analysis';

// No stroke covers this distance, even with the flywheel running down after it.
export const MAX_STROKE_DISTANCE_M = 60;

/** Two or more samples with no rest or stopped clock between them. Both series strictly increase. */
export interface SampleRun {
  timesS: number[];
  distancesM: number[];
  /** The time of each sample that follows missing strokes. */
  gapEndTimesS: Set<number>;
}

/** The runs of one piece, concatenated. */
interface Samples extends SampleRun {
  runStartIndexes: number[];
  sampleCount: number;
}

// Visits every stroke, so it preallocates its arrays and makes no call for an ordinary stroke.
function collectSamples(
  strokes: readonly StrokeSample[],
  start: Position,
  { t: finishT, distanceM: finishM }: Position,
): Samples {
  const timesS = new Array<number>(strokes.length + 2);
  const distancesM = new Array<number>(strokes.length + 2);
  const gapEndTimesS = new Set<number>();
  const runStartIndexes: number[] = [];
  let { t: previousT, distanceM: previousM } = start;
  let previousSegmentIndex = -1;
  let sampleCount = 1;
  timesS[0] = previousT;
  distancesM[0] = previousM;

  for (let index = 0; index < strokes.length; index += 1) {
    const { t, distanceM, segmentIndex, isRest, isAfterGap } = strokes[index];
    if (isRest || t <= previousT || distanceM <= previousM) continue;
    if (t > finishT || distanceM > finishM) continue;
    if (segmentIndex !== previousSegmentIndex) {
      // The first run includes `start`, unless distance was rowed before connecting.
      runStartIndexes.push(sampleCount === 1 && !isAfterGap ? 0 : sampleCount);
      previousSegmentIndex = segmentIndex;
    }
    if (isAfterGap || distanceM - previousM > MAX_STROKE_DISTANCE_M) gapEndTimesS.add(t);
    timesS[sampleCount] = t;
    distancesM[sampleCount] = distanceM;
    previousT = t;
    previousM = distanceM;
    sampleCount += 1;
  }

  if (finishT > previousT && finishM > previousM) {
    if (finishM - previousM > MAX_STROKE_DISTANCE_M) gapEndTimesS.add(finishT);
    timesS[sampleCount] = finishT;
    distancesM[sampleCount] = finishM;
    sampleCount += 1;
  }
  return { timesS, distancesM, gapEndTimesS, runStartIndexes, sampleCount };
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
  const samples = collectSamples(strokes, start, finish);
  return samples.runStartIndexes
    .map((startIndex, runIndex) => {
      const endIndex = samples.runStartIndexes.at(runIndex + 1) ?? samples.sampleCount;
      return {
        timesS: samples.timesS.slice(startIndex, endIndex),
        distancesM: samples.distancesM.slice(startIndex, endIndex),
        gapEndTimesS: samples.gapEndTimesS,
      };
    })
    .filter((run) => run.timesS.length >= 2);
}
