import type { ReactElement } from 'react';

import { NoteEditor } from '@/components/summary/NoteEditor';
import { RecordFallback } from '@/components/summary/RecordFallback';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useWorkoutRecord } from '@/lib/hooks/useWorkoutRecord';

/** A route of its own, so that a draft outlives a rotation, a resize and Live opening over it. */
export function NoteScreen({ workoutId }: { workoutId: string }): ReactElement {
  const query = useWorkoutRecord(workoutId);
  if (query.data) return <NoteEditor workout={query.data.workout} />;
  return (
    <Screen header={<ScreenHeader title="Note" hasBackButton />}>
      <RecordFallback query={query} />
    </Screen>
  );
}
