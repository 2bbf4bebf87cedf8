import { type ReactElement, useState } from 'react';

import { navigateBack } from '@/components/shell/navigateBack';
import { RecordFallback } from '@/components/summary/RecordFallback';
import { SummaryActions } from '@/components/summary/SummaryActions';
import { SummaryCards } from '@/components/summary/SummaryCards';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useSafeWidth } from '@/lib/hooks/useSafeWidth';
import { useWorkoutRecord } from '@/lib/hooks/useWorkoutRecord';
import { formatWorkoutTitle } from '@/utils/formatWorkout';

export function WorkoutSummaryScreen({ workoutId }: { workoutId: string }): ReactElement {
  const width = useSafeWidth();
  const query = useWorkoutRecord(workoutId);
  const record = query.data;
  // Keeps the not-found state from appearing while the screen slides away.
  const [isClosing, setIsClosing] = useState(false);

  function closeScreen(): void {
    setIsClosing(true);
    navigateBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={record ? formatWorkoutTitle(record.workout) : 'Summary'} hasBackButton>
          {record && <SummaryActions record={record} onDeleted={closeScreen} />}
        </ScreenHeader>
      }
    >
      {record ? (
        <SummaryCards key={workoutId} record={record} width={width} />
      ) : (
        !isClosing && <RecordFallback query={query} />
      )}
    </Screen>
  );
}
