import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CardList } from '@/components/history/CardList';
import { AnalyzedWorkoutRow } from '@/components/insights/AnalyzedWorkoutRow';
import { formatDateRange } from '@/components/insights/formatDateRange';
import { PageButtons } from '@/components/insights/PageButtons';
import { QueryContent } from '@/components/insights/QueryContent';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { getFourWeekRange } from '@/lib/analysis/trends';
import { useAnalyzedWorkouts } from '@/lib/hooks/useAnalyzedWorkouts';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { AnalyzedWorkout } from '@/types/analysis';
import type { DateRange } from '@/utils/calendar';

export interface PeriodSummaryProps {
  /** Newest first. */
  items: readonly AnalyzedWorkout[];
  /** The period's dates with the paging buttons, for the top of the summary's card. */
  heading: ReactElement;
}

interface AnalyzedWorkoutListProps {
  historyRange: DateRange;
  subject: string;
  Summary: (props: PeriodSummaryProps) => ReactElement;
  RowContent: (props: AnalyzedWorkout) => ReactElement;
}

/** Four weeks of workouts beneath their summary, or beside it in a wide window. */
export function AnalyzedWorkoutList({
  historyRange,
  subject,
  Summary,
  RowContent,
}: AnalyzedWorkoutListProps): ReactElement {
  const { isWide, isLandscape } = useWindowLayout();
  const hasColumns = isWide && isLandscape;
  const [pageIndex, setPageIndex] = useState(0);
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
        onChange={setPageIndex}
      />
    </View>
  );

  function renderPeriod(items: AnalyzedWorkout[]): ReactElement {
    const summary = <Summary items={items} heading={heading} />;
    return (
      <View
        className={mergeClasses(
          'w-full flex-1 flex-row self-center',
          hasColumns ? 'max-w-[924px]' : 'max-w-[640px]',
        )}
      >
        {hasColumns && (
          <View className="flex-1">
            <ScrollContent className="pr-0">{summary}</ScrollContent>
          </View>
        )}
        <View className="flex-1">
          <CardList
            data={items}
            keyExtractor={({ workout }) => workout.id}
            ListHeaderComponent={
              <View className="gap-3 pb-2 pt-1">
                {!hasColumns && summary}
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
        </View>
      </View>
    );
  }

  return (
    <QueryContent query={query} subject={subject}>
      {renderPeriod}
    </QueryContent>
  );
}
