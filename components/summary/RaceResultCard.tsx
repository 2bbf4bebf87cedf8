import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { isTimeTheResult } from '@/components/summary/workoutTotals';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { Notice } from '@/components/ui/notice';
import { getRaceResult, type RaceResult } from '@/lib/analysis/raceResult';
import type { WorkoutRecord } from '@/types/workout';
import { formatDistance, formatPreciseDuration } from '@/utils/format';
import { formatWorkoutStart } from '@/utils/localTime';

function formatRaceResult({ lead, leadUnit, isFinished }: RaceResult): string {
  if (lead === 0) return isFinished ? 'A dead heat' : 'Level when you stopped';
  const margin =
    leadUnit === 'meters' ? formatDistance(Math.abs(lead)) : `${Math.abs(lead).toFixed(1)} s`;
  if (!isFinished) return `${margin} ${lead > 0 ? 'ahead' : 'behind'} when you stopped`;
  return `${lead > 0 ? 'You' : 'Your earlier row'} won by ${margin}`;
}

interface RaceResultCardProps {
  record: WorkoutRecord;
  /** Null when the raced workout has been deleted. */
  opponent: WorkoutRecord | null;
}

export function RaceResultCard({ record, opponent }: RaceResultCardProps): ReactElement {
  if (opponent === null) {
    return (
      <Notice
        icon={Flag}
        tone="neutral"
        title="A race against an earlier row"
        message="That row has been deleted, so there is no result to show."
      />
    );
  }
  const result = getRaceResult(record, opponent);
  const { workout } = opponent;
  const opponentResult = isTimeTheResult(workout)
    ? formatPreciseDuration(workout.durationS)
    : formatDistance(workout.distanceM);
  return (
    <ListSection>
      <ListRow
        icon={result.isFinished && result.lead > 0 ? Trophy : Flag}
        title={formatRaceResult(result)}
        subtitle={`Against ${opponentResult} on ${formatWorkoutStart(workout, 'd MMM yyyy')}`}
        onPress={() => router.push(`/workout/${workout.id}`)}
      />
    </ListSection>
  );
}
