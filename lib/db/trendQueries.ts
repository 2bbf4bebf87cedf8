import { sumByPeriod } from '@/lib/analysis/trends';
import type { DayTotals, TrendPeriod } from '@/types/analysis';
import type { SqlReader } from '@/types/database';
import type { DateRange } from '@/utils/calendar';

/** The dates of the first and last saved workouts. Null without any. */
export function findWorkoutDateRange(reader: SqlReader): Promise<DateRange | null> {
  // In separate subqueries each aggregate is one index lookup; together they would scan the index.
  return reader.getFirstAsync<DateRange>(
    `SELECT (SELECT MIN(localDate) FROM workouts WHERE status = 'saved') AS "from",
       (SELECT MAX(localDate) FROM workouts WHERE status = 'saved') AS "to"
     FROM workouts WHERE status = 'saved' LIMIT 1`,
    [],
  );
}

/** `ranges` must be in ascending order. */
export async function listTrendPeriods(
  reader: SqlReader,
  ranges: readonly DateRange[],
): Promise<TrendPeriod[]> {
  const days = await reader.getAllAsync<DayTotals>(
    `SELECT localDate, SUM(distanceM) AS distanceM, SUM(durationS) AS durationS, COUNT(*) AS workoutCount
     FROM workouts WHERE status = 'saved' AND localDate BETWEEN ? AND ? GROUP BY localDate`,
    [ranges[0].from, ranges[ranges.length - 1].to],
  );
  return sumByPeriod(ranges, days);
}
