import type { ChartPoint } from '@/types/chart';
import type { Stroke } from '@/types/workout';

export type StrokeMetric = 'pace' | 'rate' | 'watts' | 'hr';

/** `metric` over work distance. The line breaks at a gap, a pause, a rest and a missing value. */
export function getStrokeSeries(strokes: readonly Stroke[], metric: StrokeMetric): ChartPoint[] {
  const points: ChartPoint[] = [];
  let previousSegmentIndex: number | null = null;
  for (const stroke of strokes) {
    const value = stroke[metric];
    if (stroke.isRest || !value) {
      previousSegmentIndex = null;
      continue;
    }
    const isAfterBreak = stroke.isAfterGap || stroke.segmentIndex !== previousSegmentIndex;
    points.push({ x: stroke.distanceM, y: value, isAfterBreak });
    previousSegmentIndex = stroke.segmentIndex;
  }
  return points;
}
