import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { formatMetric, type TrendMetric } from '@/components/insights/trends/trendMetrics';
import { CARD_CLASSES } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { useFigureSize } from '@/lib/hooks/useFigureSize';
import { useToday } from '@/lib/hooks/useToday';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { TrendPeriod, TrendUnit } from '@/types/analysis';

interface MetricCardProps {
  metric: TrendMetric;
  unit: TrendUnit;
  period: TrendPeriod;
  previousPeriod: TrendPeriod;
  isSelected: boolean;
  onPress: () => void;
}

export function MetricCard({
  metric,
  unit,
  period,
  previousPeriod,
  isSelected,
  onPress,
}: MetricCardProps): ReactElement {
  const figureSize = useFigureSize(34);
  const previousName = period.to >= useToday() ? `last ${unit}` : `${unit} before`;
  const value = formatMetric(metric, period);
  const comparison = `${previousName} ${formatMetric(metric, previousPeriod)}`;
  return (
    <Pressable
      role="radio"
      aria-label={`${metric.label} ${value}, ${comparison}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        CARD_CLASSES,
        'grow basis-2/5 gap-0.5 py-3 pr-2 active:opacity-60',
        isSelected && 'border-accent',
      )}
    >
      <Text variant="label" maxFontSizeMultiplier={1.4} className="text-sm">
        {metric.label}
      </Text>
      <Figure size={figureSize}>{value}</Figure>
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {comparison}
      </Text>
    </Pressable>
  );
}
