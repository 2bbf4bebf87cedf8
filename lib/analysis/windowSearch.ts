// A sample's lag is its time minus the time to reach its distance at the run's average pace. The
// fastest window of a fixed distance, or of a fixed time, is the one whose lag increases least.
// Lag changes slowly, so its range within a block of samples rules out most blocks unvisited.
import type { SampleRun } from '@/lib/analysis/sampleRuns';
import type { PieceTarget } from '@/types/plan';

const BLOCK_SIZE = 16;

/** Block `b` holds samples `b * BLOCK_SIZE` to `(b + 1) * BLOCK_SIZE`, both included. */
export interface IndexedRun {
  run: SampleRun;
  secondsPerMeter: number;
  blockMinLagsS: number[];
  blockMaxLagsS: number[];
}

export function indexRun(run: SampleRun): IndexedRun {
  const { timesS, distancesM } = run;
  const lastIndex = timesS.length - 1;
  const secondsPerMeter = (timesS[lastIndex] - timesS[0]) / (distancesM[lastIndex] - distancesM[0]);
  const blockMinLagsS: number[] = [];
  const blockMaxLagsS: number[] = [];
  for (let blockStart = 0; blockStart < lastIndex; blockStart += BLOCK_SIZE) {
    const blockEnd = Math.min(blockStart + BLOCK_SIZE, lastIndex);
    let minLagS = Infinity;
    let maxLagS = -Infinity;
    for (let index = blockStart; index <= blockEnd; index += 1) {
      const lagS = timesS[index] - distancesM[index] * secondsPerMeter;
      if (lagS < minLagS) minLagS = lagS;
      if (lagS > maxLagS) maxLagS = lagS;
    }
    blockMinLagsS.push(minLagS);
    blockMaxLagsS.push(maxLagS);
  }
  return { run, secondsPerMeter, blockMinLagsS, blockMaxLagsS };
}

/** The lag at `position`, between samples `index - 1` and `index`. NaN inside a gap. */
function interpolateLag(
  { run, secondsPerMeter }: IndexedRun,
  axis: number[],
  index: number,
  position: number,
): number {
  const { timesS, distancesM, gapEndIndexes } = run;
  const fraction = (position - axis[index - 1]) / (axis[index] - axis[index - 1]);
  if (gapEndIndexes.size > 0 && fraction > 0 && fraction < 1 && gapEndIndexes.has(index))
    return NaN;
  const previousLagS = timesS[index - 1] - distancesM[index - 1] * secondsPerMeter;
  const nextLagS = timesS[index] - distancesM[index] * secondsPerMeter;
  return previousLagS + fraction * (nextLagS - previousLagS);
}

/** The least lag increase of the windows that start in a block and have a sample at either end. */
function searchBlock(
  indexedRun: IndexedRun,
  axis: number[],
  length: number,
  block: number,
  endBlock: number,
): number {
  const lastIndex = axis.length - 1;
  const blockEnd = Math.min((block + 1) * BLOCK_SIZE, lastIndex);
  let startIndex = block * BLOCK_SIZE + 1;
  let endIndex = endBlock * BLOCK_SIZE + 1;
  let start = axis[startIndex - 1];
  let end = start + length;
  let minIncreaseS = Infinity;
  while (axis[endIndex] < end) endIndex += 1;
  while (true) {
    const increaseS =
      interpolateLag(indexedRun, axis, endIndex, end) -
      interpolateLag(indexedRun, axis, startIndex, start);
    if (increaseS < minIncreaseS) minIncreaseS = increaseS;
    if (start >= axis[startIndex]) startIndex += 1;
    if (end >= axis[endIndex]) endIndex += 1;
    if (startIndex > blockEnd || endIndex > lastIndex) return minIncreaseS;
    // Slides the window until one of its ends meets the next sample.
    const isStartOnSample = axis[startIndex] + length <= axis[endIndex];
    start = isStartOnSample ? axis[startIndex] : axis[endIndex] - length;
    end = isStartOnSample ? start + length : axis[endIndex];
  }
}

function findMinLagIncrease(indexedRun: IndexedRun, axis: number[], length: number): number {
  const { blockMinLagsS, blockMaxLagsS } = indexedRun;
  const blockCount = blockMinLagsS.length;
  const lastPosition = axis[axis.length - 1];
  const lowerBoundsS: number[] = [];
  const endBlocks: number[] = [];
  let endBlock = 0;
  let seedBlock = 0;
  for (let block = 0; block < blockCount; block += 1) {
    const firstEnd = axis[block * BLOCK_SIZE] + length;
    if (firstEnd > lastPosition) break;
    const lastEnd = block + 1 < blockCount ? axis[(block + 1) * BLOCK_SIZE] + length : lastPosition;
    while (endBlock + 1 < blockCount && axis[(endBlock + 1) * BLOCK_SIZE] < firstEnd) endBlock += 1;
    let minEndLagS = blockMinLagsS[endBlock];
    for (
      let next = endBlock + 1;
      next < blockCount && axis[next * BLOCK_SIZE] < lastEnd;
      next += 1
    ) {
      if (blockMinLagsS[next] < minEndLagS) minEndLagS = blockMinLagsS[next];
    }
    lowerBoundsS.push(minEndLagS - blockMaxLagsS[block]);
    endBlocks.push(endBlock);
    if (lowerBoundsS[block] < lowerBoundsS[seedBlock]) seedBlock = block;
  }

  let minIncreaseS = searchBlock(indexedRun, axis, length, seedBlock, endBlocks[seedBlock]);
  for (let block = 0; block < lowerBoundsS.length; block += 1) {
    if (block === seedBlock || lowerBoundsS[block] >= minIncreaseS) continue;
    minIncreaseS = Math.min(
      minIncreaseS,
      searchBlock(indexedRun, axis, length, block, endBlocks[block]),
    );
  }
  return minIncreaseS;
}

/** The least seconds for a distance or the most metres in a time. Null when no window fits. */
export function findBestWindow(
  indexedRun: IndexedRun,
  { type, targetValue }: PieceTarget,
): number | null {
  const { run, secondsPerMeter } = indexedRun;
  const axis = type === 'distance' ? run.distancesM : run.timesS;
  if (axis[0] + targetValue > axis[axis.length - 1]) return null;
  const lagIncreaseS = findMinLagIncrease(indexedRun, axis, targetValue);
  if (lagIncreaseS === Infinity) return null;
  return type === 'distance'
    ? targetValue * secondsPerMeter + lagIncreaseS
    : (targetValue - lagIncreaseS) / secondsPerMeter;
}
