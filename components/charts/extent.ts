import { extent, median, range } from 'd3-array';

import type { Extent } from '@/types/chart';

const BLOCK_SIZE = 7;

export function getExtent(values: Iterable<number>): Extent {
  const [minimum = 0, maximum = 0] = extent(values);
  return [minimum, maximum];
}

/** The median of each block of consecutive values. The last block takes the remainder. */
function listBlockMedians(values: readonly number[]): number[] {
  const blockCount = Math.floor(values.length / BLOCK_SIZE);
  return range(blockCount).flatMap((index) => {
    const endIndex = index === blockCount - 1 ? values.length : (index + 1) * BLOCK_SIZE;
    return median(values.slice(index * BLOCK_SIZE, endIndex)) ?? [];
  });
}

/**
 * Drops the values far outside the range of the block medians. Unlike a percentile, that range
 * ignores a few stray values but includes a short sprint in a long series.
 */
export function removeOutliers(values: readonly number[], minTolerance = 0): readonly number[] {
  if (values.length < BLOCK_SIZE) return values;
  const [low, high] = getExtent(listBlockMedians(values));
  const tolerance = Math.max((high - low) / 2, minTolerance);
  return values.filter((value) => value >= low - tolerance && value <= high + tolerance);
}
