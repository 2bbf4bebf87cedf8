import { NEWEST_FIRST, SAVED_IN_RANGE, TOTAL_DISTANCE } from '@/lib/db/sql';
import { selectWorkouts } from '@/lib/db/workoutRepository';
import type { Database, SqlReader, SqlValue } from '@/types/database';
import type { Workout, WorkoutType } from '@/types/workout';
import { type DateRange, getMonthRange } from '@/utils/calendar';
import { getWorkoutDate, type LocalDate } from '@/utils/localTime';

const PAGE_SIZE = 40;

/** The sort key of the last workout of a page. */
export type HistoryCursor = [localDate: LocalDate, startedAt: number, id: string];

export interface MonthTotals {
  monthStart: LocalDate;
  workoutCount: number;
  distanceM: number;
}

export interface HistoryPage {
  workouts: Workout[];
  /** Totals of the whole of each month in `workouts`, including its workouts on other pages. */
  months: MonthTotals[];
  nextCursor: HistoryCursor | null;
}

export interface DistanceTotals {
  seasonDistanceM: number;
  lifetimeDistanceM: number;
  /** Null without workouts. */
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
}

function createFilter(type: WorkoutType | null): { sql: string; parameters: SqlValue[] } {
  return type === null
    ? { sql: "status = 'saved'", parameters: [] }
    : { sql: "status = 'saved' AND type = ?", parameters: [type] };
}

function listMonthTotals(
  reader: SqlReader,
  type: WorkoutType | null,
  { from, to }: DateRange,
): Promise<MonthTotals[]> {
  const filter = createFilter(type);
  return reader.getAllAsync<MonthTotals>(
    `SELECT date(localDate, 'start of month') AS monthStart, count(*) AS workoutCount, ${TOTAL_DISTANCE} AS distanceM
     FROM workouts WHERE ${filter.sql} AND localDate BETWEEN ? AND ?
     GROUP BY monthStart ORDER BY monthStart DESC`,
    [...filter.parameters, from, to],
  );
}

/** The saved workouts of `type`, or of every type, that follow `cursor`, newest first. */
export function getHistoryPage(
  database: Database,
  type: WorkoutType | null,
  cursor: HistoryCursor | null,
): Promise<HistoryPage> {
  const filter = createFilter(type);
  const afterCursor = cursor === null ? '' : 'AND (localDate, startedAt, id) < (?, ?, ?)';
  return database.readSnapshot(async (reader) => {
    const workouts = await selectWorkouts(
      reader,
      `WHERE ${filter.sql} ${afterCursor} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}`,
      [...filter.parameters, ...(cursor ?? [])],
    );
    if (workouts.length === 0) return { workouts, months: [], nextCursor: null };

    const oldest = workouts[workouts.length - 1];
    const oldestDate = getWorkoutDate(oldest);
    return {
      workouts,
      months: await listMonthTotals(reader, type, {
        from: getMonthRange(oldestDate).from,
        to: getMonthRange(getWorkoutDate(workouts[0])).to,
      }),
      nextCursor: workouts.length < PAGE_SIZE ? null : [oldestDate, oldest.startedAt, oldest.id],
    };
  });
}

export function listWorkoutsInRange(
  reader: SqlReader,
  { from, to }: DateRange,
): Promise<Workout[]> {
  return selectWorkouts(reader, `WHERE ${SAVED_IN_RANGE} ${NEWEST_FIRST}`, [from, to]);
}

export async function getDistanceTotals(
  reader: SqlReader,
  season: DateRange,
): Promise<DistanceTotals> {
  const [totals] = await reader.getAllAsync<DistanceTotals>(
    `SELECT ${TOTAL_DISTANCE} FILTER (WHERE localDate BETWEEN ? AND ?) AS seasonDistanceM,
       ${TOTAL_DISTANCE} AS lifetimeDistanceM, min(localDate) AS firstDate, max(localDate) AS lastDate
     FROM workouts WHERE status = 'saved'`,
    [season.from, season.to],
  );
  return totals;
}

export async function countSavedWorkouts(reader: SqlReader): Promise<number> {
  const [{ count }] = await reader.getAllAsync<{ count: number }>(
    "SELECT count(*) AS count FROM workouts WHERE status = 'saved'",
    [],
  );
  return count;
}
