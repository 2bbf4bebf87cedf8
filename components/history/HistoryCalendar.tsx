import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { CardList } from '@/components/history/CardList';
import { DistanceTotalsCard } from '@/components/history/DistanceTotalsCard';
import { HistorySkeleton } from '@/components/history/HistorySkeleton';
import { MonthCard } from '@/components/history/MonthCard';
import { MonthGrid } from '@/components/history/MonthGrid';
import { MonthSelector } from '@/components/history/MonthSelector';
import { PeriodHeading } from '@/components/history/PeriodHeading';
import { sumDistances } from '@/components/history/sumDistances';
import { WorkoutCard, type WorkoutSelection } from '@/components/history/WorkoutCard';
import { LoadError } from '@/components/ui/load-error';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import type { DistanceTotals } from '@/lib/db/historyQueries';
import { useDistanceTotals } from '@/lib/hooks/useDistanceTotals';
import { useToday } from '@/lib/hooks/useToday';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { useWorkoutsInRange } from '@/lib/hooks/useWorkoutsInRange';
import type { Workout } from '@/types/workout';
import { type DateRange, getMonthRange, getSeasonRange } from '@/utils/calendar';
import { formatLocalDate, getWorkoutDate, type LocalDate } from '@/utils/localTime';

/** Covers today and every workout. One rowed in another time zone can be dated tomorrow. */
function getSelectableRange(totals: DistanceTotals | undefined, today: LocalDate): DateRange {
  const [from, , to] = [totals?.firstDate ?? today, today, totals?.lastDate ?? today].sort();
  return { from, to };
}

export function HistoryCalendar(selection: WorkoutSelection): ReactElement {
  const today = useToday();
  const { isWide, isTablet } = useWindowLayout();
  const hasColumns = isWide && !isTablet;
  const listRef = useRef<FlashListRef<Workout>>(null);
  const [selectedMonthStart, setSelectedMonthStart] = useState<LocalDate | null>(null);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const month = getMonthRange(selectedDate ?? selectedMonthStart ?? today);
  const season = getSeasonRange(month.from);
  const monthQuery = useWorkoutsInRange(month);
  const totalsQuery = useDistanceTotals(season);

  // On a short screen the workouts of the selected day would start below the bottom edge.
  useEffect(() => {
    if (selectedDate !== null) void listRef.current?.scrollToEnd({ animated: true });
  }, [selectedDate]);

  if (monthQuery.isError || totalsQuery.isError) {
    return (
      <ScrollContent>
        <LoadError
          title="Couldn’t load your calendar"
          onRetry={() => Promise.all([monthQuery.refetch(), totalsQuery.refetch()])}
        />
      </ScrollContent>
    );
  }

  const monthWorkouts = monthQuery.data ?? [];
  const listedWorkouts = monthWorkouts.filter(
    (workout) => selectedDate === null || getWorkoutDate(workout) === selectedDate,
  );

  function selectMonth(monthStart: LocalDate): void {
    setSelectedMonthStart(monthStart);
    setSelectedDate(null);
  }

  const monthCard = (
    <MonthCard>
      <MonthSelector
        monthStart={month.from}
        selectableRange={getSelectableRange(totalsQuery.data, today)}
        onChange={selectMonth}
      />
      <MonthGrid
        month={month}
        today={today}
        workouts={monthWorkouts}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
    </MonthCard>
  );
  const header = (
    <View className="gap-2 pt-1">
      <DistanceTotalsCard season={season} totals={totalsQuery.data} />
      {!hasColumns && monthCard}
      {monthQuery.isSuccess && (
        <PeriodHeading
          title={
            selectedDate === null
              ? `All of ${formatLocalDate(month.from, 'MMMM')}`
              : formatLocalDate(selectedDate, 'EEEE d MMMM')
          }
          workoutCount={listedWorkouts.length}
          distanceM={sumDistances(listedWorkouts)}
        />
      )}
    </View>
  );
  const emptyMessage = (
    <Text variant="description">
      {selectedDate === null ? 'No rows in this month.' : 'No rows on this day.'}
    </Text>
  );

  return (
    <CardList
      ref={listRef}
      leadingColumn={hasColumns && monthCard}
      data={listedWorkouts}
      renderItem={({ item }) => <WorkoutCard workout={item} {...selection} />}
      keyExtractor={(workout) => workout.id}
      ListHeaderComponent={header}
      ListEmptyComponent={monthQuery.isPending ? <HistorySkeleton /> : emptyMessage}
    />
  );
}
