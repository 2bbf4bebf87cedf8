import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordFallback } from '@/components/summary/RecordFallback';
import { SummaryActions } from '@/components/summary/SummaryActions';
import { SummaryCards } from '@/components/summary/SummaryCards';
import { SummarySkeleton } from '@/components/summary/SummarySkeleton';
import { Text } from '@/components/ui/text';
import { useWorkoutRecord } from '@/lib/hooks/useWorkoutRecord';
import { formatWorkoutTitle } from '@/utils/formatWorkout';

interface WorkoutSummaryPaneProps {
  workoutId: string;
  width: number;
}

/** The Summary as it appears beside History on a tablet. */
export function WorkoutSummaryPane({ workoutId, width }: WorkoutSummaryPaneProps): ReactElement {
  const query = useWorkoutRecord(workoutId);
  const record = query.data;
  // History is about to select another workout in place of a deleted one.
  if (record === null) return <SummarySkeleton />;
  if (record === undefined) return <RecordFallback query={query} />;
  return (
    <>
      <View className="min-h-[47px] flex-row items-center border-b border-border pl-4 pr-1.5">
        <Text variant="title" numberOfLines={1} className="flex-1 text-xl">
          {formatWorkoutTitle(record.workout)}
        </Text>
        <SummaryActions record={record} />
      </View>
      <SummaryCards record={record} width={width} />
    </>
  );
}
