import { extent } from 'd3-array';

import type { Extent } from '@/types/chart';

const TAIL_FRACTION = 0.05;
const MIN_COUNT_FOR_OUTLIERS = 5;

export function getExtent(values: Iterable<number>): Extent {
  const [minimum = 0, maximum = 0] = extent(values);
  return [minimum, maximum];
}

/** Drops the values that lie further from the central 90 % than that range, or `minSpan`, is wide. */
export function removeOutliers(values: readonly number[], minSpan = 0): readonly number[] {
  if (values.length < MIN_COUNT_FOR_OUTLIERS) return values;
  const sortedValues = new Float64Array(values).sort();
  const tailCount = Math.ceil(values.length * TAIL_FRACTION);
  const low = sortedValues[tailCount];
  const high = sortedValues[values.length - 1 - tailCount];
  const tolerance = Math.max(high - low, minSpan);
  return values.filter((value) => value >= low - tolerance && value <= high + tolerance);
}
