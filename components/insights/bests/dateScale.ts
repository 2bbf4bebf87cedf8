import { millisecondsInDay, monthsInYear } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { ChartAxis } from '@/components/charts/axes';
import { toWallClock } from '@/utils/localTime';

// A longer span contains the first day of at least two months.
const MAX_DAY_SCALE_SPAN_DAYS = 62;

interface DateScale {
  axis: ChartAxis;
  getPosition: (wallClock: Date) => number;
}

/** Days since 1970. */
const DAY_SCALE: DateScale = {
  axis: {
    tickSteps: [1, 2, 7, 14, 28],
    formatTick: (dayCount) => format(toWallClock(dayCount * millisecondsInDay, 0), 'd MMM'),
  },
  getPosition: (wallClock) => wallClock.getTime() / millisecondsInDay,
};

/** Months since 1970, which puts each tick on the first of a month. January reads as its year. */
const MONTH_SCALE: DateScale = {
  axis: {
    tickSteps: [1, 2, 3, 6, 12, 24, 60, 120],
    formatTick: (monthCount) =>
      format(
        toWallClock(Date.UTC(1970, monthCount), 0),
        monthCount % monthsInYear === 0 ? 'yyyy' : 'MMM',
      ),
  },
  getPosition(wallClock) {
    const elapsedDays =
      DAY_SCALE.getPosition(wallClock) - DAY_SCALE.getPosition(startOfMonth(wallClock));
    const monthCount = (wallClock.getFullYear() - 1970) * monthsInYear + wallClock.getMonth();
    return monthCount + elapsedDays / getDaysInMonth(wallClock);
  },
};

export function selectDateScale(firstWallClock: Date, lastWallClock: Date): DateScale {
  const spanDays = DAY_SCALE.getPosition(lastWallClock) - DAY_SCALE.getPosition(firstWallClock);
  return spanDays > MAX_DAY_SCALE_SPAN_DAYS ? MONTH_SCALE : DAY_SCALE;
}
