// A sample's lag is its time minus the time to reach its distance at the run's average pace. The
// fastest window of a fixed distance, or of a fixed time, is the one whose lag increases least.
// Lag changes slowly, so its range within a block of samples rules out most blocks unvisited.
import type { SampleRun } from '@/lib/analysis/sampleRuns';

/** Block `b` holds samples `b * BLOCK_SIZE` to `(b + 1) * BLOCK_SIZE`, both included. */
export const BLOCK_SIZE = 12;

export interface IndexedRun {
  run: SampleRun;
  secondsPerMeter: number;
  lagsS: number[];
  blockMinLagsS: number[];
  blockMaxLagsS: number[];
}

export function indexRun(run: SampleRun): IndexedRun {
  const { timesS, distancesM } = run;
  const lastIndex = timesS.length - 1;
  const secondsPerMeter = (timesS[lastIndex] - timesS[0]) / (distancesM[lastIndex] - distancesM[0]);
  const blockMinLagsS: number[] = [];
  const blockMaxLagsS: number[] = [];
  const lagsS = new Array<number>(timesS.length);
  lagsS[0] = timesS[0] - distancesM[0] * secondsPerMeter;
  for (let blockStart = 0; blockStart < lastIndex; blockStart += BLOCK_SIZE) {
    const blockEnd = Math.min(blockStart + BLOCK_SIZE, lastIndex);
    let minLagS = lagsS[blockStart];
    let maxLagS = minLagS;
    for (let index = blockStart + 1; index <= blockEnd; index += 1) {
      const lagS = timesS[index] - distancesM[index] * secondsPerMeter;
      lagsS[index] = lagS;
      if (lagS < minLagS) minLagS = lagS;
      else if (lagS > maxLagS) maxLagS = lagS;
    }
    blockMinLagsS.push(minLagS);
    blockMaxLagsS.push(maxLagS);
  }
  return { run, secondsPerMeter, lagsS, blockMinLagsS, blockMaxLagsS };
}
