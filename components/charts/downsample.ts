import { maxIndex, minIndex } from 'd3-array';

import type { ChartPoint } from '@/types/chart';

/** At most `maxCount` points: both ends, and the lowest and highest of each run in between. */
export function downsamplePoints(
  points: readonly ChartPoint[],
  maxCount: number,
): readonly ChartPoint[] {
  if (points.length <= maxCount) return points;

  const bucketCount = Math.max(1, Math.floor(maxCount / 2) - 1);
  const keptIndexes = new Set([0, points.length - 1]);
  for (let bucketIndex = 0; bucketIndex < bucketCount; bucketIndex += 1) {
    const startIndex = Math.floor((bucketIndex * points.length) / bucketCount);
    const endIndex = Math.floor(((bucketIndex + 1) * points.length) / bucketCount);
    const values = points.slice(startIndex, endIndex).map(({ y }) => y);
    keptIndexes.add(startIndex + minIndex(values)).add(startIndex + maxIndex(values));
  }

  const keptPoints: ChartPoint[] = [];
  let hasPendingBreak = false;
  points.forEach((point, index) => {
    if (point.isAfterBreak) hasPendingBreak = true;
    if (!keptIndexes.has(index)) return;
    keptPoints.push({ ...point, isAfterBreak: hasPendingBreak });
    hasPendingBreak = false;
  });
  return keptPoints;
}
