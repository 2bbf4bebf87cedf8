import { BLOCK_SIZE, type IndexedRun } from '@/lib/analysis/lagIndex';
import type { PieceTarget } from '@/types/plan';

/** Windows of `length` on `axis`, which is the run's times or its distances. */
interface WindowShape {
  axis: Float64Array;
  length: number;
}

/**
 * Lowers `minIncreaseS` to the least lag increase of the windows that start in `startBlock` with
 * either end on a sample. The first of those windows ends in `endBlock`.
 */
function searchBlock(
  { run: { gapEndIndexes }, lagsS }: IndexedRun,
  { axis, length }: WindowShape,
  startBlock: number,
  endBlock: number,
  minIncreaseS: number,
): number {
  const lastIndex = axis.length - 1;
  const lastStartIndex = Math.min((startBlock + 1) * BLOCK_SIZE, lastIndex);
  let startIndex = startBlock * BLOCK_SIZE;
  let endIndex = endBlock * BLOCK_SIZE;
  while (axis[endIndex] < axis[startIndex] + length) endIndex += 1;

  while (startIndex <= lastStartIndex && endIndex <= lastIndex) {
    const excess = axis[endIndex] - (axis[startIndex] + length);
    // The window ends before `endIndex` if the two samples are too far apart, and otherwise starts
    // before `startIndex`. Either way, one end is interpolated.
    const index = excess >= 0 ? endIndex : startIndex;
    const lagSlope = (lagsS[index] - lagsS[index - 1]) / (axis[index] - axis[index - 1]);
    const increaseS = lagsS[endIndex] - lagsS[startIndex] - excess * lagSlope;
    if (increaseS < minIncreaseS && (excess === 0 || !gapEndIndexes.has(index)))
      minIncreaseS = increaseS;
    if (excess >= 0) startIndex += 1;
    else endIndex += 1;
  }
  return minIncreaseS;
}

/** Searches the most promising block first, and then only those that could still beat it. */
function findMinLagIncrease(indexedRun: IndexedRun, shape: WindowShape): number {
  const { blockMinLagsS, blockMaxLagsS } = indexedRun;
  const { axis, length } = shape;
  const lastBlock = blockMinLagsS.length - 1;
  const lastPosition = axis[axis.length - 1];
  const lowerBoundsS: number[] = [];
  const endBlocks: number[] = [];
  let firstBlock = 0;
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
    if (lowerBoundsS[block] < lowerBoundsS[firstBlock]) firstBlock = block;
  }

  let minIncreaseS = searchBlock(indexedRun, shape, firstBlock, endBlocks[firstBlock], Infinity);
  for (let block = 0; block < lowerBoundsS.length; block += 1) {
    if (lowerBoundsS[block] < minIncreaseS && block !== firstBlock) {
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
