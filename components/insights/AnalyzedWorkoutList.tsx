import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CardList } from '@/components/history/CardList';
import { AnalyzedWorkoutRow } from '@/components/insights/AnalyzedWorkoutRow';
import { formatDateRange } from '@/components/insights/formatDateRange';
import type { HistoryRange } from '@/components/insights/HistoryRangeContent';
import { PageButtons } from '@/components/insights/PageButtons';
import { QueryContent } from '@/components/insights/QueryContent';
import { Text } from '@/components/ui/text';
import { getFourWeekRange } from '@/lib/analysis/trends';
import { useAnalyzedWorkouts } from '@/lib/hooks/useAnalyzedWorkouts';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { AnalyzedWorkout } from '@/types/analysis';

export interface PeriodSummaryProps {
  /** Newest first. */
  items: readonly AnalyzedWorkout[];
  /** The period's dates with the paging buttons, for the top of the summary's card. */
  heading: ReactElement;
}

interface AnalyzedWorkoutListProps {
  historyRange: HistoryRange;
  subject: string;
  Summary: (props: PeriodSummaryProps) => ReactElement;
  RowContent: (props: AnalyzedWorkout) => ReactElement;
}

function findLastWorkoutPageIndex({ to, lastWorkoutDate }: HistoryRange): number {
  let pageIndex = 0;
  while (getFourWeekRange(to, pageIndex).from > lastWorkoutDate) pageIndex += 1;
  return pageIndex;
}

/** Four weeks of workouts beneath their summary, or beside it in a wide window. */
export function AnalyzedWorkoutList({
  historyRange,
  subject,
  Summary,
  RowContent,
}: AnalyzedWorkoutListProps): ReactElement {
  const { hasTwoColumns } = useWindowLayout();
  const [selectedPageIndex, setSelectedPageIndex] = useState<number | null>(null);
  const pageIndex = selectedPageIndex ?? findLastWorkoutPageIndex(historyRange);
  const range = getFourWeekRange(historyRange.to, pageIndex);
  const query = useAnalyzedWorkouts(range);

  const heading = (
    <View className="-my-2 flex-row items-center justify-between">
      <Text variant="heading" className="shrink">
        {pageIndex === 0 ? 'Last 4 weeks' : formatDateRange(range)}
      </Text>
      <PageButtons
        pageIndex={pageIndex}
        hasEarlierPage={historyRange.from < range.from}
        onChange={setSelectedPageIndex}
      />
    </View>
  );

  function renderPeriod(items: AnalyzedWorkout[]): ReactElement {
    const summary = <Summary items={items} heading={heading} />;
    return (
      <CardList
        leadingColumn={hasTwoColumns && summary}
        data={items}
        keyExtractor={({ workout }) => workout.id}
        ListHeaderComponent={
          <View className="gap-3 pb-2 pt-1">
            {!hasTwoColumns && summary}
            {items.length > 0 && <Text variant="heading">By row</Text>}
          </View>
        }
        renderItem={({ item, index }) => (
          <AnalyzedWorkoutRow
            workout={item.workout}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          >
            <RowContent {...item} />
          </AnalyzedWorkoutRow>
        )}
      />
    );
  }

  return (
    <QueryContent query={query} subject={subject}>
      {renderPeriod}
    </QueryContent>
  );
}
