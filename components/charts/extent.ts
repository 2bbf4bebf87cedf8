import { extent } from 'd3-array';

import type { Extent } from '@/types/chart';

const SUSTAINED_VALUE_COUNT = 3;
const RELATIVE_TOLERANCE = 0.15;

export function getExtent(values: Iterable<number>): Extent {
  const [minimum = 0, maximum = 0] = extent(values);
  return [minimum, maximum];
}

/** The lowest and highest levels that `SUSTAINED_VALUE_COUNT` consecutive values all reach. */
function getSustainedExtent(values: readonly number[]): Extent {
  let low = Infinity;
  let high = -Infinity;
  for (let index = 0; index + SUSTAINED_VALUE_COUNT <= values.length; index += 1) {
    const windowValues = values.slice(index, index + SUSTAINED_VALUE_COUNT);
    low = Math.min(low, Math.max(...windowValues));
    high = Math.max(high, Math.min(...windowValues));
  }
  return [low, high];
}

/**
 * Drops the values far outside the sustained extent. Unlike a percentile, that extent ignores
 * stray values but includes a short sprint in a long series.
 */
export function removeOutliers(values: readonly number[], minTolerance = 0): readonly number[] {
  if (values.length < 2 * SUSTAINED_VALUE_COUNT) return values;
  // The levels cross when the values alternate.
  const [low, high] = getExtent(getSustainedExtent(values));
  const tolerance = Math.max(high * RELATIVE_TOLERANCE, minTolerance);
  return values.filter((value) => value >= low - tolerance && value <= high + tolerance);
}
