import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import type { ChartAxis } from '@/components/charts/axes';
import { downsamplePoints } from '@/components/charts/downsample';
import { getExtent, removeOutliers } from '@/components/charts/extent';
import {
  type AxisLabel,
  createPlot,
  estimateLabelWidth,
  LABEL_GAP,
  type Plot,
  type Scale,
} from '@/components/charts/plot';
import { listInnerTicks } from '@/components/charts/ticks';
import type { LayoutSize } from '@/lib/hooks/useLayoutSize';
import type { ChartPoint, ChartTarget, Extent } from '@/types/chart';

export const MARKER_RADIUS = 4;

const LINE_WIDTH = 2;
// A downsampled line alternates between peaks, which a thick stroke would merge into a block.
const DOWNSAMPLED_LINE_WIDTH = 1.25;

export interface LineData {
  points: readonly ChartPoint[];
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  /** Defaults to the extent of `points`. Must contain every point. */
  xExtent?: Extent;
  /** A second, muted line behind the first. */
  comparisonPoints?: readonly ChartPoint[];
  /** Dashed lines. On an inverted axis the main line is orange where it is below them. */
  targets?: readonly ChartTarget[];
  /** For a few exact results: each point gets a dot, and none is treated as an outlier. */
  hasMarkers?: boolean;
}

export type Pixel = [x: number, y: number];

export interface LineGeometry {
  plot: Plot;
  xScale: Scale;
  xLabels: AxisLabel[];
  /** The vertices of `linePath`. */
  pixels: Pixel[];
  linePath: string;
  lineWidth: number;
  areaPath: string;
  comparisonPath: string;
}

function getYExtent(data: LineData): Extent {
  const { points, comparisonPoints = [], targets = [], yAxis, hasMarkers } = data;
  const lineValues = [points, comparisonPoints].flatMap((linePoints) => {
    const values = linePoints.map(({ y }) => y);
    return hasMarkers ? values : removeOutliers(values, yAxis.minSpan);
  });
  return getExtent(lineValues.concat(targets.map(({ y }) => y)));
}

function listXLabels(xExtent: Extent, xAxis: ChartAxis, xScale: Scale, plot: Plot): AxisLabel[] {
  const unitSuffix = xAxis.unit === undefined ? '' : ` ${xAxis.unit}`;
  // The last label carries the unit and may end at its tick; its neighbour is centred.
  const labelWidth = estimateLabelWidth(xAxis.formatTick(xExtent[1]));
  const minSpacing = labelWidth * 1.5 + estimateLabelWidth(unitSuffix) + LABEL_GAP;
  const ticks = listInnerTicks(xExtent, xAxis, (plot.right - plot.left) / minSpacing);
  return ticks.map((tick, index) => ({
    position: xScale(tick),
    text: xAxis.formatTick(tick) + (index === ticks.length - 1 ? unitSuffix : ''),
  }));
}

/** One list of pixels for each unbroken run of `points`, with at most one vertex a pixel in all. */
function projectSegments(points: readonly ChartPoint[], xScale: Scale, plot: Plot): Pixel[][] {
  const segments: Pixel[][] = [];
  for (const { x, y, isAfterBreak } of downsamplePoints(points, plot.right - plot.left)) {
    if (isAfterBreak || segments.length === 0) segments.push([]);
    segments[segments.length - 1].push([xScale(x), plot.yScale(y)]);
  }
  return segments;
}

export function createLinePath(pixels: Pixel[]): string {
  return line().curve(curveMonotoneX).digits(1)(pixels) ?? '';
}

export function createAreaPath(pixels: Pixel[], { bottom }: Plot): string {
  return area().y0(bottom).curve(curveMonotoneX).digits(1)(pixels) ?? '';
}

export function createLineGeometry(data: LineData, size: LayoutSize): LineGeometry {
  const { points, comparisonPoints = [], xAxis, yAxis, hasMarkers } = data;
  const plot = createPlot(size, yAxis, getYExtent(data));
  const xExtent = data.xExtent ?? getExtent(points.map(({ x }) => x));
  const inset = hasMarkers ? MARKER_RADIUS : 0;
  const xScale = scaleLinear(xExtent, [plot.left + inset, plot.right - inset]).clamp(true);
  const segments = projectSegments(points, xScale, plot);
  return {
    plot,
    xScale,
    xLabels: listXLabels(xExtent, xAxis, xScale, plot),
    pixels: segments.flat(),
    linePath: segments.map(createLinePath).join(''),
    lineWidth: points.length > plot.right - plot.left ? DOWNSAMPLED_LINE_WIDTH : LINE_WIDTH,
    areaPath: segments.map((segment) => createAreaPath(segment, plot)).join(''),
    comparisonPath: projectSegments(comparisonPoints, xScale, plot).map(createLinePath).join(''),
  };
}
