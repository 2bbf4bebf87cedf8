import { BLOCK_SIZE, type IndexedRun } from '@/lib/analysis/lagIndex';
import type { PieceTarget } from '@/types/plan';

/** Windows of `length` on `axis`, which is the run's times or its distances. */
interface WindowShape {
  axis: number[];
  length: number;
}

/**
 * Lowers `minIncreaseS` to the least lag increase of the windows that start in `startBlock` with
 * either end on a sample. The first of those windows ends in `endBlock`.
 */
function searchBlock(
  { run: { timesS, gapEndTimesS }, lagsS }: IndexedRun,
  { axis, length }: WindowShape,
  startBlock: number,
  endBlock: number,
  minIncreaseS: number,
): number {
  const lastIndex = axis.length - 1;
  const firstStartIndex = startBlock * BLOCK_SIZE;
  const lastStartIndex = Math.min(firstStartIndex + BLOCK_SIZE, lastIndex);
  const firstEnd = axis[firstStartIndex] + length;
  let endIndex = endBlock * BLOCK_SIZE;
  while (axis[endIndex] < firstEnd) endIndex += 1;

  for (let startIndex = firstStartIndex; startIndex <= lastStartIndex; startIndex += 1) {
    const start = axis[startIndex];
    const end = start + length;
    const startLagS = lagsS[startIndex];

    // The windows that end on a sample and start between `startIndex - 1` and `startIndex`.
    while (axis[endIndex] < end) {
      const fraction = (end - axis[endIndex]) / (start - axis[startIndex - 1]);
      const increaseS =
        lagsS[endIndex] - startLagS + fraction * (startLagS - lagsS[startIndex - 1]);
      if (increaseS < minIncreaseS && !gapEndTimesS.has(timesS[startIndex])) {
        minIncreaseS = increaseS;
      }
      if (endIndex === lastIndex) return minIncreaseS;
      endIndex += 1;
    }

    // The window that starts on `startIndex` and ends between `endIndex - 1` and `endIndex`.
    const afterEnd = axis[endIndex];
    const endLagS = lagsS[endIndex];
    const fraction = (afterEnd - end) / (afterEnd - axis[endIndex - 1]);
    const increaseS = endLagS - startLagS - fraction * (endLagS - lagsS[endIndex - 1]);
    if (increaseS < minIncreaseS && (fraction === 0 || !gapEndTimesS.has(timesS[endIndex]))) {
      minIncreaseS = increaseS;
    }
  }
  return minIncreaseS;
}

/** Searches the block with the least lower bound, and then only those that could still beat it. */
function findMinLagIncrease(indexedRun: IndexedRun, shape: WindowShape): number {
  const { blockMinLagsS, blockMaxLagsS } = indexedRun;
  const { axis, length } = shape;
  const lastBlock = blockMinLagsS.length - 1;
  const lastPosition = axis[axis.length - 1];
  const lowerBoundsS: number[] = [];
  const endBlocks: number[] = [];
  let minBoundBlock = 0;
  let end = axis[0] + length;
  let endBlock = 0;
  while (endBlock < lastBlock && axis[(endBlock + 1) * BLOCK_SIZE] < end) endBlock += 1;
  for (let block = 0; end <= lastPosition; block += 1) {
    endBlocks[block] = endBlock;
    end = block < lastBlock ? axis[(block + 1) * BLOCK_SIZE] + length : Infinity;
    let minEndLagS = blockMinLagsS[endBlock];
    while (endBlock < lastBlock && axis[(endBlock + 1) * BLOCK_SIZE] < end) {
      endBlock += 1;
      if (blockMinLagsS[endBlock] < minEndLagS) minEndLagS = blockMinLagsS[endBlock];
    }
    lowerBoundsS[block] = minEndLagS - blockMaxLagsS[block];
    if (lowerBoundsS[block] < lowerBoundsS[minBoundBlock]) minBoundBlock = block;
  }

  let minIncreaseS = searchBlock(
    indexedRun,
    shape,
    minBoundBlock,
    endBlocks[minBoundBlock],
    Infinity,
  );
  for (let block = 0; block < lowerBoundsS.length; block += 1) {
    if (lowerBoundsS[block] < minIncreaseS && block !== minBoundBlock) {
      minIncreaseS = searchBlock(indexedRun, shape, block, endBlocks[block], minIncreaseS);
    }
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
  const lagIncreaseS = findMinLagIncrease(indexedRun, { axis, length: targetValue });
  if (lagIncreaseS === Infinity) return null;
  return type === 'distance'
    ? targetValue * secondsPerMeter + lagIncreaseS
    : (targetValue - lagIncreaseS) / secondsPerMeter;
}
