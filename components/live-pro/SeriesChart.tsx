import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { memo, type ReactElement } from 'react';

import { DISTANCE_AXIS } from '@/components/charts/axes';
import { getExtent } from '@/components/charts/extent';
import { LineChart } from '@/components/charts/LineChart';
import type { LineData } from '@/components/charts/lineGeometry';
import { ChartPlaceholder } from '@/components/live-pro/ChartPlaceholder';
import type { ColorToken } from '@/lib/theme/tokens';
import { formatDistance } from '@/utils/format';

const MIN_POINT_COUNT = 2;
const MIN_AXIS_DISTANCE_M = 100;

interface SeriesChartProps extends Omit<LineData, 'xAxis' | 'xExtent'> {
  /** The quantity on the y axis, as it starts a sentence. */
  title: string;
  color?: ColorToken;
}

/** One quantity over the distance rowed so far. */
export const SeriesChart = memo(function SeriesChart({
  title,
  ...chart
}: SeriesChartProps): ReactElement {
  const { points, yAxis } = chart;
  if (points.length < MIN_POINT_COUNT) {
    return (
      <ChartPlaceholder
        icon={ChartSpline}
        title={`${title} through your row`}
        message="Your first strokes start the chart."
      />
    );
  }
  const distanceM = points[points.length - 1].x;
  const valueRange = getExtent(points.map(({ y }) => y))
    .map(yAxis.formatTick)
    .join(' to ');
  return (
    <LineChart
      {...chart}
      summary={`${title} over ${formatDistance(distanceM)}, from ${valueRange} ${yAxis.unit}`}
      xAxis={DISTANCE_AXIS}
      xExtent={[0, Math.max(MIN_AXIS_DISTANCE_M, distanceM)]}
    />
  );
});
