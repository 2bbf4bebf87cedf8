import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BarChart, type ChartBar } from '@/components/charts/BarChart';
import { formatAxisLabel, formatPeriodTitle } from '@/components/insights/trends/periodLabels';
import { formatMetric, type TrendMetric } from '@/components/insights/trends/trendMetrics';
import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { useFigureSize } from '@/lib/hooks/useFigureSize';
import { useToday } from '@/lib/hooks/useToday';
import type { TrendPage } from '@/lib/hooks/useTrendPage';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { TrendPeriod } from '@/types/analysis';

const CHART_HEIGHTS = {
  phone: { portrait: 180, landscape: 96 },
  tablet: { portrait: 260, landscape: 420 },
};

interface TrendChartCardProps {
  page: TrendPage;
  metric: TrendMetric;
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** The paging buttons. */
  children: ReactNode;
}

export function TrendChartCard({
  page: { unit, periods },
  metric,
  selectedIndex,
  onSelect,
  children,
}: TrendChartCardProps): ReactElement {
  const { isTablet, isLandscape } = useWindowLayout();
  const figureSize = useFigureSize(54);
  const selectedPeriod = periods[selectedIndex];
  const isInProgress = selectedPeriod.to >= useToday();
  const height =
    CHART_HEIGHTS[isTablet ? 'tablet' : 'phone'][isLandscape ? 'landscape' : 'portrait'];

  function createBar(period: TrendPeriod): ChartBar {
    const value = metric.getValue(period);
    return {
      value: value === 0 ? null : value,
      axisLabel: formatAxisLabel(period, unit),
      description: `${formatPeriodTitle(period, unit)}: ${metric.formatValue(value)} ${metric.getUnit(value)}`,
    };
  }

  return (
    <Card className="gap-2 pt-1">
      <View>
        <View className="-mb-2 flex-row items-center justify-between">
          <Text variant="caption" maxFontSizeMultiplier={1.3} className="shrink">
            {formatPeriodTitle(selectedPeriod, unit)}
          </Text>
          {children}
        </View>
        <View accessible className="max-w-full flex-row items-end gap-1.5 self-start">
          <Figure size={figureSize}>{formatMetric(metric, selectedPeriod)}</Figure>
          <Text variant="caption" maxFontSizeMultiplier={1.3} className="shrink pb-0.5">
            {metric.getUnit(metric.getValue(selectedPeriod))}
            {isInProgress && ' so far'}
          </Text>
        </View>
      </View>
      {periods.some((period) => period.workoutCount > 0) ? (
        <BarChart
          summary={`${metric.label} for each of ${periods.length} ${unit}s`}
          height={height}
          bars={periods.map(createBar)}
          yAxis={metric.axis}
          selectedIndex={selectedIndex}
          onSelect={onSelect}
        />
      ) : (
        <View className="items-center justify-center" style={{ height }}>
          <Text variant="description">{`No rows in these ${periods.length} ${unit}s.`}</Text>
        </View>
      )}
    </Card>
  );
}
