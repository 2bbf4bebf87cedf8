import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BestBadge } from '@/components/insights/BestBadge';
import { StatGrid } from '@/components/summary/StatGrid';
import { TargetResultRow } from '@/components/summary/TargetResultRow';
import { listMeasurements, listTotals } from '@/components/summary/workoutTotals';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { fitFigureSize } from '@/lib/theme/figureMetrics';
import type { WorkoutRecord } from '@/types/workout';
import { formatPace } from '@/utils/format';
import { formatWorkoutStart } from '@/utils/localTime';

const MAX_HEADLINE_SIZE = 60;
const HEADLINE_SPACING = 28;

interface TotalsCardProps {
  record: WorkoutRecord;
  contentWidth: number;
}

export function TotalsCard({ record, contentWidth }: TotalsCardProps): ReactElement {
  const { workout } = record;
  const [result, otherTotal] = listTotals(workout);
  const pace = formatPace(workout.avgPace);
  // The result takes at least half of the width, and more when it is the longer figure.
  const headlineSize = Math.min(
    fitFigureSize(result.value + pace, contentWidth - HEADLINE_SPACING),
    fitFigureSize(pace, contentWidth / 2 - 1, MAX_HEADLINE_SIZE),
  );
  const datePattern = useWindowLayout().isNarrow ? 'EEE d MMM yyyy' : 'EEEE d MMMM yyyy';
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" className="shrink">
          {formatWorkoutStart(workout, `${datePattern} · HH:mm`)}
        </Text>
        <BestBadge workoutId={workout.id} />
      </View>
      <View className="flex-row">
        <Stat {...result} size={headlineSize} className="min-w-[50%] pr-6" />
        <Stat
          value={pace}
          label="average /500 m"
          size={headlineSize}
          className="flex-1"
          valueClassName="text-accent"
        />
      </View>
      <Divider />
      <StatGrid stats={[otherTotal, ...listMeasurements(record)]} width={contentWidth} />
      <TargetResultRow record={record} />
    </Card>
  );
}
