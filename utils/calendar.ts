import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Weekday } from '@/types/services';
import { type LocalDate, parseLocalDate, toLocalDate } from '@/utils/localTime';

const DAYS_PER_WEEK = 7;
const MAY_INDEX = 4;

/** Both dates are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function getMonthStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfMonth(parseLocalDate(date)));
}

export function getMonthRange(date: LocalDate): DateRange {
  return { from: getMonthStart(date), to: toLocalDate(lastDayOfMonth(parseLocalDate(date))) };
}

export function shiftMonth(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** The Concept2 season that contains `date`: 1 May to 30 April. */
export function getSeasonRange(date: LocalDate): DateRange {
  const startYear = addMonths(parseLocalDate(date), -MAY_INDEX).getFullYear();
  return { from: `${startYear}-05-01`, to: `${startYear + 1}-04-30` };
}

/** The whole weeks that overlap `range`, each as its seven dates. */
export function listWeeks({ from, to }: DateRange, firstWeekday: Weekday): LocalDate[][] {
  const interval = { start: parseLocalDate(from), end: parseLocalDate(to) };
  return eachWeekOfInterval(interval, { weekStartsOn: firstWeekday }).map((weekStart) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      toLocalDate(addDays(weekStart, dayIndex)),
    ),
  );
}
