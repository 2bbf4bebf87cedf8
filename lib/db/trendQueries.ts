import { sumByPeriod } from '@/lib/analysis/trends';
import { SAVED_IN_RANGE, TOTAL_DISTANCE } from '@/lib/db/sql';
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
    `SELECT localDate, ${TOTAL_DISTANCE} AS distanceM, SUM(durationS) AS durationS, COUNT(*) AS workoutCount
     FROM workouts WHERE ${SAVED_IN_RANGE} GROUP BY localDate`,
    [ranges[0].from, ranges[ranges.length - 1].to],
  );
  return sumByPeriod(ranges, days);
}
