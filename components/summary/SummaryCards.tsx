import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NewBestCard } from '@/components/insights/NewBestCard';
import { WorkoutPacingCard } from '@/components/insights/WorkoutPacingCard';
import { WorkoutZonesCard } from '@/components/insights/WorkoutZonesCard';
import { ChartCard } from '@/components/summary/ChartCard';
import { NoteCard } from '@/components/summary/NoteCard';
import { RaceResultCard } from '@/components/summary/RaceResultCard';
import { SplitsCard } from '@/components/summary/SplitsCard';
import { StrokeProfileCard } from '@/components/summary/StrokeProfileCard';
import { TotalsCard } from '@/components/summary/TotalsCard';
import { WorkoutNotices } from '@/components/summary/WorkoutNotices';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { ScrollContent } from '@/components/ui/scroll-content';
import { RaceButton } from '@/components/workout-builder/RaceButton';
import { useWorkoutRecord } from '@/lib/hooks/useWorkoutRecord';
import { GUTTER } from '@/lib/theme/tokens';
import type { WorkoutRecord } from '@/types/workout';

const TWO_COLUMN_MIN_WIDTH = 680;
const MAX_COLUMN_WIDTH = 600;
const COLUMN_GAP = 12;
const CARD_PADDING_AND_BORDER = 17;

interface SummaryCardsProps {
  record: WorkoutRecord;
  /** Given rather than measured, so that figures have their final size in the first frame. */
  width: number;
}

export function SummaryCards({ record, width }: SummaryCardsProps): ReactElement {
  const { workout } = record;
  // A continued workout starts part-way along its opponent's course, so the two do not compare.
  const opponentId = workout.isContinued ? null : workout.opponentWorkoutId;
  const { data: opponent } = useWorkoutRecord(opponentId);

  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH;
  const innerWidth = width - 2 * GUTTER;
  const columnWidth = Math.min(
    MAX_COLUMN_WIDTH,
    hasTwoColumns ? (innerWidth - COLUMN_GAP) / 2 : innerWidth,
  );
  const contentWidth = columnWidth - 2 * CARD_PADDING_AND_BORDER;

  const overview = (
    <>
      <TotalsCard record={record} contentWidth={contentWidth} />
      <NewBestCard workoutId={workout.id} />
      {opponentId !== null && opponent !== undefined && (
        <RaceResultCard record={record} opponent={opponent} />
      )}
      <WorkoutNotices workout={workout} />
    </>
  );
  const syncStatus = <SyncStatusCard workout={workout} />;
  const chart = <ChartCard record={record} opponent={opponent ?? null} />;
  const splits = (
    <>
      <SplitsCard record={record} contentWidth={contentWidth} />
      <WorkoutPacingCard workout={workout} />
    </>
  );
  const details = (
    <>
      <StrokeProfileCard record={record} contentWidth={contentWidth} />
      <WorkoutZonesCard workout={workout} />
      <NoteCard workout={workout} />
      <RaceButton workout={workout} />
    </>
  );

  return (
    <ScrollContent className="max-w-full flex-row items-start justify-center">
      <View className="gap-3" style={{ width: columnWidth }}>
        {overview}
        {!hasTwoColumns && syncStatus}
        {!hasTwoColumns && chart}
        {splits}
        {hasTwoColumns ? syncStatus : details}
      </View>
      {hasTwoColumns && (
        <View className="gap-3" style={{ width: columnWidth }}>
          {chart}
          {details}
        </View>
      )}
    </ScrollContent>
  );
}
