import type { Position } from '@/lib/analysis/timeline';
import type { StrokeSample } from '@/types/analysis';

// No stroke covers this distance, even with the flywheel running down after it.
const MAX_STROKE_DISTANCE_M = 50;

/** Samples with no rest or stopped clock between them. Both series strictly increase. */
export interface SampleRun {
  timesS: number[];
  distancesM: number[];
  /** Holds `index` when strokes are missing between samples `index - 1` and `index`. */
  gapEndIndexes: Set<number>;
}

function createRun({ t, distanceM }: Position): SampleRun {
  return { timesS: [t], distancesM: [distanceM], gapEndIndexes: new Set() };
}

/** Ignores a sample that does not advance both time and distance, such as a repeated packet. */
function appendSample(run: SampleRun, t: number, distanceM: number, isAfterGap: boolean): void {
  const { timesS, distancesM } = run;
  const sampleCount = timesS.length;
  const advanceM = distanceM - distancesM[sampleCount - 1];
  if (advanceM <= 0 || t <= timesS[sampleCount - 1]) return;
  if (isAfterGap || advanceM > MAX_STROKE_DISTANCE_M) run.gapEndIndexes.add(sampleCount);
  timesS.push(t);
  distancesM.push(distanceM);
}

/** Divides the strokes of one continuous workout or one interval at each stop of the clock. */
export function listSampleRuns(
  strokes: readonly StrokeSample[],
  start: Position,
  finish: Position,
): SampleRun[] {
  const runs: SampleRun[] = [];
  let run: SampleRun | undefined;
  let segmentIndex = 0;
  for (const stroke of strokes) {
    const { t, distanceM, isAfterGap } = stroke;
    if (stroke.isRest || t > finish.t || distanceM > finish.distanceM) continue;
    if (run === undefined || stroke.segmentIndex !== segmentIndex) {
      // A gap before the first stroke is distance rowed before connecting.
      run = createRun(run === undefined && !isAfterGap ? start : stroke);
      runs.push(run);
      segmentIndex = stroke.segmentIndex;
    }
    appendSample(run, t, distanceM, isAfterGap);
  }
  if (run !== undefined) appendSample(run, finish.t, finish.distanceM, false);
  return runs;
}
