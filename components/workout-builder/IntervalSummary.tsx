import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NumberBadge } from '@/components/ui/number-badge';
import { Text } from '@/components/ui/text';
import { formatIntervalLabel, formatRest } from '@/lib/plans/describePlan';
import type { PlannedInterval } from '@/types/plan';

interface IntervalSummaryProps {
  intervals: readonly PlannedInterval[];
  index: number;
}

export function IntervalSummary({ intervals, index }: IntervalSummaryProps): ReactElement {
  const interval = intervals[index];
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <NumberBadge value={index + 1} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{formatIntervalLabel(interval)}</Text>
        <Text variant="caption">
          {index === intervals.length - 1 ? 'Finish' : formatRest(interval.restDurationS)}
        </Text>
      </View>
    </View>
  );
}
