import { sum } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CardList } from '@/components/history/CardList';
import { DistanceTotalsCard } from '@/components/history/DistanceTotalsCard';
import { HistorySkeleton } from '@/components/history/HistorySkeleton';
import { MonthGrid } from '@/components/history/MonthGrid';
import { MonthSelector } from '@/components/history/MonthSelector';
import { PeriodHeading } from '@/components/history/PeriodHeading';
import { WorkoutCard, type WorkoutSelection } from '@/components/history/WorkoutCard';
import { Card } from '@/components/ui/card';
import { LoadError } from '@/components/ui/load-error';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import type { DistanceTotals } from '@/lib/db/historyQueries';
import { useDistanceTotals } from '@/lib/hooks/useDistanceTotals';
import { useWorkoutsInRange } from '@/lib/hooks/useWorkoutsInRange';
import { type DateRange, getMonthRange, getSeasonRange } from '@/utils/calendar';
import { formatLocalDate, getToday, getWorkoutDate, type LocalDate } from '@/utils/localTime';

/** Covers today and every workout. One rowed in another time zone can be dated tomorrow. */
function getSelectableRange(totals: DistanceTotals | undefined): DateRange {
  const today = getToday();
  const [from, , to] = [totals?.firstDate ?? today, today, totals?.lastDate ?? today].sort();
  return { from, to };
}

export function HistoryCalendar(selection: WorkoutSelection): ReactElement {
  const [selectedMonthStart, setSelectedMonthStart] = useState<LocalDate | null>(null);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const month = getMonthRange(selectedDate ?? selectedMonthStart ?? getToday());
  const season = getSeasonRange(month.from);
  const monthQuery = useWorkoutsInRange(month);
  const totalsQuery = useDistanceTotals(season);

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

  const header = (
    <View className="gap-2 pt-1">
      <DistanceTotalsCard season={season} totals={totalsQuery.data} />
      <Card className="gap-1 p-1.5">
        <MonthSelector
          monthStart={month.from}
          selectableRange={getSelectableRange(totalsQuery.data)}
          onChange={selectMonth}
        />
        <MonthGrid
          month={month}
          workouts={monthWorkouts}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
        />
      </Card>
      {monthQuery.isSuccess && (
        <PeriodHeading
          title={
            selectedDate === null
              ? `All of ${formatLocalDate(month.from, 'MMMM')}`
              : formatLocalDate(selectedDate, 'EEEE d MMMM')
          }
          workoutCount={listedWorkouts.length}
          distanceM={sum(listedWorkouts, (workout) => workout.distanceM)}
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
      data={listedWorkouts}
      renderItem={({ item }) => <WorkoutCard workout={item} {...selection} />}
      keyExtractor={(workout) => workout.id}
      ListHeaderComponent={header}
      ListEmptyComponent={monthQuery.isPending ? <HistorySkeleton /> : emptyMessage}
    />
  );
}
