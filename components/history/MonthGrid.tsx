import { rollup } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CalendarDay } from '@/components/history/CalendarDay';
import { sumDistances } from '@/components/history/sumDistances';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Workout } from '@/types/workout';
import { type DateRange, listWeeks } from '@/utils/calendar';
import { formatLocalDate, getWorkoutDate, type LocalDate } from '@/utils/localTime';

interface MonthGridProps {
  month: DateRange;
  today: LocalDate;
  workouts: readonly Workout[];
  selectedDate: LocalDate | null;
  /** Receives null when the selected day is pressed again. */
  onSelectDate: (date: LocalDate | null) => void;
}

export function MonthGrid({
  month,
  today,
  workouts,
  selectedDate,
  onSelectDate,
}: MonthGridProps): ReactElement {
  const weeks = listWeeks(month, useRuntime().services.device.getFirstWeekday());
  const distancesByDate = rollup(workouts, sumDistances, getWorkoutDate);
  return (
    <View>
      <View aria-hidden className="flex-row pb-1">
        {weeks[0].map((date) => (
          <Text
            key={date}
            variant="caption"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {formatLocalDate(date, 'EEE')}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} className="flex-row">
          {dates.map((date) => (
            <View key={date} className="flex-1">
              {date >= month.from && date <= month.to && (
                <CalendarDay
                  date={date}
                  distanceM={distancesByDate.get(date) ?? 0}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date === selectedDate ? null : date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
