import { group } from 'd3-array';

import type { HistoryPage, MonthTotals } from '@/lib/db/historyQueries';
import type { Workout } from '@/types/workout';
import { getMonthStart } from '@/utils/calendar';
import { getWorkoutDate } from '@/utils/localTime';

export type HistoryItem =
  | { type: 'month'; key: string; totals: MonthTotals }
  | { type: 'workout'; key: string; workout: Workout };

/** Each month's heading followed by its workouts. A month that spans pages gets one heading. */
export function listHistoryItems(pages: readonly HistoryPage[]): HistoryItem[] {
  const totalsByMonth = new Map(
    pages.flatMap((page) => page.months).map((totals) => [totals.monthStart, totals]),
  );
  const workoutsByMonth = group(
    pages.flatMap((page) => page.workouts),
    (workout) => getMonthStart(getWorkoutDate(workout)),
  );
  const items: HistoryItem[] = [];
  for (const [monthStart, totals] of totalsByMonth) {
    items.push({ type: 'month', key: monthStart, totals });
    for (const workout of workoutsByMonth.get(monthStart) ?? []) {
      items.push({ type: 'workout', key: workout.id, workout });
    }
  }
  return items;
}
