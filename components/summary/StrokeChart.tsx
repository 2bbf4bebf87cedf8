import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { DISTANCE_AXIS } from '@/components/charts/axes';
import { getExtent } from '@/components/charts/extent';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartMetric } from '@/components/summary/chartMetrics';
import { Text } from '@/components/ui/text';
import { listInterruptions } from '@/lib/analysis/interruptions';
import { getStrokeSeries } from '@/lib/analysis/strokeSeries';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { useTheme } from '@/lib/theme/useTheme';
import type { ChartBand, ChartPoint, ChartTarget } from '@/types/chart';
import type { WorkoutRecord } from '@/types/workout';
import { formatDistance } from '@/utils/format';

const PHONE_CHART_HEIGHT = 190;
const TABLET_CHART_HEIGHT = 220;

interface StrokeChartProps {
  record: WorkoutRecord;
  opponent: WorkoutRecord | null;
  metric: ChartMetric;
}

interface StrokeChartData {
  points: ChartPoint[];
  comparisonPoints: ChartPoint[];
  targets: ChartTarget[];
  bands: ChartBand[];
}

function createChartData({
  record,
  opponent,
  metric: { strokeField, listTargetResults },
}: StrokeChartProps): StrokeChartData {
  const targetResults = listTargetResults?.(record) ?? [];
  return {
    points: getStrokeSeries(record.strokes, strokeField),
    comparisonPoints: getStrokeSeries(opponent?.strokes ?? [], strokeField).filter(
      ({ x }) => x <= record.workout.distanceM,
    ),
    targets: targetResults.map(({ fromM, toM, targetPace }) => ({
      fromX: fromM,
      toX: toM,
      y: targetPace,
    })),
    bands: listInterruptions(record).map(({ fromM, toM, type }) => ({
      fromX: fromM,
      toX: toM,
      label: type,
    })),
  };
}

function LegendItem({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-[3px] w-4 rounded-full" style={{ backgroundColor: color }} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function StrokeChart({ record, opponent, metric }: StrokeChartProps): ReactElement {
  const { colors } = useTheme();
  const { isTablet } = useWindowLayout();
  const data = useMemo(
    () => createChartData({ record, opponent, metric }),
    [record, opponent, metric],
  );
  const { label, axis, color, formatValue } = metric;
  const { distanceM } = record.workout;
  const [minimum, maximum] = getExtent(data.points.map(({ y }) => y));
  return (
    <>
      <LineChart
        {...data}
        summary={`${label} over ${formatDistance(distanceM)}, between ${formatValue(minimum)} and ${formatValue(maximum)} ${axis.unit}`}
        height={isTablet ? TABLET_CHART_HEIGHT : PHONE_CHART_HEIGHT}
        xAxis={DISTANCE_AXIS}
        xExtent={[0, distanceM]}
        yAxis={axis}
        color={color}
        formatReadout={({ x, y }) => `${formatValue(y)} ${axis.unit} at ${formatDistance(x)}`}
      />
      {data.comparisonPoints.length > 0 && (
        <View className="flex-row flex-wrap justify-center gap-x-4">
          <LegendItem label="This row" color={colors[color]} />
          <LegendItem label="The row you raced" color={colors['muted-foreground']} />
        </View>
      )}
    </>
  );
}
