import { type ScaleLinear, scaleLinear } from 'd3-scale';

import type { ChartAxis } from '@/components/charts/axes';
import { listEnclosingTicks } from '@/components/charts/ticks';
import type { LayoutSize } from '@/lib/hooks/useLayoutSize';
import type { Extent } from '@/types/chart';
import { clamp } from '@/utils/math';

export const LABEL_FONT_SIZE = 11;
export const LABEL_GAP = 8;

const MEAN_CHARACTER_WIDTH = 6.2;
const TOP_MARGIN = 8;
const TOP_MARGIN_WITH_UNIT = 26;
const BOTTOM_MARGIN = 22;
const RIGHT_MARGIN = 2;
const MIN_GRID_SPACING = 30;
const MAX_GRID_INTERVAL_COUNT = 6;

export type Scale = ScaleLinear<number, number>;

export interface AxisLabel {
  /** The pixel coordinate of the label's centre along its axis. */
  position: number;
  text: string;
}

/** The rectangle inside the axes, in pixels, with its vertical scale. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  yScale: Scale;
  yLabels: AxisLabel[];
  yUnit?: string;
}

export function estimateLabelWidth(text: string): number {
  return text.length * MEAN_CHARACTER_WIDTH;
}

/** Values outside `yExtent` are drawn on the plot's edge. */
export function createPlot({ width, height }: LayoutSize, yAxis: ChartAxis, yExtent: Extent): Plot {
  const top = yAxis.unit === undefined ? TOP_MARGIN : TOP_MARGIN_WITH_UNIT;
  const bottom = Math.max(top, height - BOTTOM_MARGIN);
  const intervalCount = clamp((bottom - top) / MIN_GRID_SPACING, 2, MAX_GRID_INTERVAL_COUNT);
  const ticks = listEnclosingTicks(yExtent, yAxis, intervalCount);
  const yScale = scaleLinear()
    .domain([ticks[0], ticks[ticks.length - 1]])
    .range(yAxis.isInverted ? [top, bottom] : [bottom, top])
    .clamp(true);
  const yLabels = ticks.map((tick) => ({ position: yScale(tick), text: yAxis.formatTick(tick) }));
  const left = Math.max(...yLabels.map(({ text }) => estimateLabelWidth(text))) + LABEL_GAP + 2;
  const right = Math.max(left, width - RIGHT_MARGIN);
  return { left, right, top, bottom, yScale, yLabels, yUnit: yAxis.unit };
}

/** Moves horizontal `labels` inside the plot and drops each one that would touch the previous. */
export function fitLabels(labels: readonly AxisLabel[], { left, right }: Plot): AxisLabel[] {
  const fittedLabels: AxisLabel[] = [];
  let previousEnd = -Infinity;
  for (const { position, text } of labels) {
    const halfWidth = estimateLabelWidth(text) / 2;
    const center = clamp(position, left + halfWidth, right - halfWidth);
    if (center - halfWidth < previousEnd + LABEL_GAP / 2) continue;
    fittedLabels.push({ position: center, text });
    previousEnd = center + halfWidth;
  }
  return fittedLabels;
}
