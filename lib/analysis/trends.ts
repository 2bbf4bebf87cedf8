import { sum } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { DayTotals, TrendPeriod, TrendUnit } from '@/types/analysis';
import type { Weekday } from '@/types/services';
import { type DateRange, getMonthRange, shiftMonth } from '@/utils/calendar';
import { type LocalDate, parseLocalDate, toLocalDate } from '@/utils/localTime';

export const PERIODS_PER_PAGE = 12;

function getDayRange(firstDay: Date, dayCount: number): DateRange {
  return { from: toLocalDate(firstDay), to: toLocalDate(addDays(firstDay, dayCount - 1)) };
}

/** Page 0 is the 28 days that end on `lastDate`, page 1 the 28 before them. */
export function getFourWeekRange(lastDate: LocalDate, pageIndex: number): DateRange {
  return getDayRange(addDays(parseLocalDate(lastDate), 1 - 28 * (pageIndex + 1)), 28);
}

/**
 * The 12 weeks or months of a page, oldest first, preceded by the one that the oldest is compared
 * with. Page 0 ends with the period that contains `lastDate`.
 */
export function listTrendRanges(
  unit: TrendUnit,
  lastDate: LocalDate,
  pageIndex: number,
  firstWeekday: Weekday,
): DateRange[] {
  const lastWeekStart = startOfWeek(parseLocalDate(lastDate), { weekStartsOn: firstWeekday });
  return Array.from({ length: PERIODS_PER_PAGE + 1 }, (_, index) => {
    const periodOffset = index - PERIODS_PER_PAGE * (pageIndex + 1);
    return unit === 'week'
      ? getDayRange(addDays(lastWeekStart, 7 * periodOffset), 7)
      : getMonthRange(shiftMonth(lastDate, periodOffset));
  });
}

/** A range without workouts is kept, with totals of 0. */
export function sumByPeriod(
  ranges: readonly DateRange[],
  days: readonly DayTotals[],
): TrendPeriod[] {
  return ranges.map(({ from, to }) => {
    const periodDays = days.filter(({ localDate }) => localDate >= from && localDate <= to);
    return {
      from,
      to,
      distanceM: sum(periodDays, (day) => day.distanceM),
      durationS: sum(periodDays, (day) => day.durationS),
      workoutCount: sum(periodDays, (day) => day.workoutCount),
    };
  });
}
