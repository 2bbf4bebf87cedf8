import { range } from 'd3-array';

import type { ChartAxis } from '@/components/charts/axes';
import type { Extent } from '@/types/chart';

function findTickStep({ tickSteps }: ChartAxis, isSufficient: (step: number) => boolean): number {
  return tickSteps.find(isSufficient) ?? tickSteps[tickSteps.length - 1];
}

function widenExtent([minimum, maximum]: Extent, { includesZero, minSpan = 1 }: ChartAxis): Extent {
  if (includesZero) return [Math.min(0, minimum), Math.max(minSpan, maximum)];
  const padding = Math.max(0, minSpan - (maximum - minimum)) / 2;
  return [Math.max(minimum - padding, Math.min(0, minimum)), maximum + padding];
}

/** Round values, at least two, of which the first and last enclose `extent`. */
export function listEnclosingTicks(
  extent: Extent,
  axis: ChartAxis,
  maxIntervalCount: number,
): number[] {
  const [minimum, maximum] = widenExtent(extent, axis);
  const tickStep = findTickStep(
    axis,
    (step) => Math.ceil(maximum / step) - Math.floor(minimum / step) <= maxIntervalCount,
  );
  return range(Math.floor(minimum / tickStep), Math.ceil(maximum / tickStep) + 1).map(
    (stepCount) => stepCount * tickStep,
  );
}

/** Round values inside `extent`. */
export function listInnerTicks(
  [minimum, maximum]: Extent,
  axis: ChartAxis,
  maxIntervalCount: number,
): number[] {
  const tickStep = findTickStep(axis, (step) => (maximum - minimum) / step <= maxIntervalCount);
  return range(Math.ceil(minimum / tickStep), Math.floor(maximum / tickStep) + 1).map(
    (stepCount) => stepCount * tickStep,
  );
}
