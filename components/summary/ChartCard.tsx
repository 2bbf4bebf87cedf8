import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CHART_METRICS, type ChartMetric } from '@/components/summary/chartMetrics';
import { formatTargetPaces } from '@/components/summary/formatTargetPaces';
import { StrokeChart } from '@/components/summary/StrokeChart';
import { Card, CardHeading } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import type { WorkoutRecord } from '@/types/workout';

/** Names the dashed target line if the chart has one, since an average would be mistaken for it. */
function formatHeadingDetail(record: WorkoutRecord, metric: ChartMetric): string | undefined {
  const targetResults = metric.listTargetResults?.(record) ?? [];
  if (targetResults.length > 0) return formatTargetPaces(targetResults).toLowerCase();
  const average = record.workout[metric.averageField];
  return average ? `average ${metric.formatValue(average)}` : undefined;
}

interface ChartCardProps {
  record: WorkoutRecord;
  opponent: WorkoutRecord | null;
}

export function ChartCard({ record, opponent }: ChartCardProps): ReactElement {
  const [selectedMetric, setSelectedMetric] = useState(CHART_METRICS[0]);
  const metrics = CHART_METRICS.filter(({ strokeField }) =>
    record.strokes.some((stroke) => !stroke.isRest && stroke[strokeField]),
  );
  if (metrics.length === 0) {
    return (
      <Notice
        icon={ChartLine}
        tone="neutral"
        title="No stroke data"
        message="This row was saved without its strokes, so it has no chart or stroke profile."
      />
    );
  }

  const metric = metrics.includes(selectedMetric) ? selectedMetric : metrics[0];
  return (
    <Card className="gap-2 pb-3">
      <CardHeading title={metric.label} detail={formatHeadingDetail(record, metric)} />
      <StrokeChart record={record} opponent={opponent} metric={metric} />
      <View className="flex-row flex-wrap gap-x-2">
        {metrics.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option === metric}
            onPress={() => setSelectedMetric(option)}
          />
        ))}
      </View>
    </Card>
  );
}
