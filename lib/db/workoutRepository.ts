import { createPlaceholders, joinColumns } from '@/lib/db/sql';
import type { SqlConnection, SqlReader, SqlValue } from '@/types/database';
import type { Workout, WorkoutRecord } from '@/types/workout';
import { getWorkoutDate } from '@/utils/localTime';

const COLUMNS = [
  'id',
  'startedAt',
  'endedAt',
  'timeZone',
  'utcOffsetMinutes',
  'type',
  'targetValue',
  'targetPace',
  'intervals',
  'opponentWorkoutId',
  'distanceM',
  'durationS',
  'restDistanceM',
  'restDurationS',
  'avgPace',
  'avgRate',
  'avgWatts',
  'avgHr',
  'maxHr',
  'heartRateSource',
  'calories',
  'dragFactor',
  'note',
  'status',
  'endReason',
  'isContinued',
  'source',
  'createdAt',
] as const satisfies (keyof Workout)[];

const INSERTED_COLUMNS = [...COLUMNS, 'localDate', 'hasStrokes'] as const;

// The rower may have edited the note before a late summary packet amends the totals.
const UPDATED_COLUMNS = COLUMNS.filter((column) => column !== 'id' && column !== 'note');

const UPSERT_SQL = `
  INSERT INTO workouts (${joinColumns(INSERTED_COLUMNS)})
  VALUES (${createPlaceholders(INSERTED_COLUMNS.length)})
  ON CONFLICT (id) DO UPDATE SET
    analysisVersion = 0,
    localDate = excluded.localDate,
    hasStrokes = hasStrokes OR excluded.hasStrokes,
    ${UPDATED_COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}
  RETURNING workoutKey`;

const SELECT_SQL = `SELECT ${COLUMNS.map((column) => `workouts.${column}`).join(', ')} FROM workouts`;

type WorkoutRow = Omit<Workout, 'intervals' | 'isContinued'> & {
  intervals: string | null;
  isContinued: number;
};

function parseWorkoutRow(row: WorkoutRow): Workout {
  return {
    ...row,
    intervals: row.intervals === null ? null : JSON.parse(row.intervals),
    isContinued: row.isContinued === 1,
  };
}

/** `clauses` is the SQL that follows `FROM workouts`: joins, conditions, order and limit. */
export async function selectWorkouts(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<Workout[]> {
  const rows = await reader.getAllAsync<WorkoutRow>(`${SELECT_SQL} ${clauses}`, parameters);
  return rows.map(parseWorkoutRow);
}

export async function findWorkout(reader: SqlReader, workoutId: string): Promise<Workout | null> {
  const [workout] = await selectWorkouts(reader, 'WHERE id = ?', [workoutId]);
  return workout ?? null;
}

/** Reads a flag on the workout, so that History and Insights need not open the stroke table. */
export async function hasStrokes(reader: SqlReader, workoutId: string): Promise<boolean> {
  const sql = 'SELECT 1 FROM workouts WHERE id = ? AND hasStrokes';
  return (await reader.getFirstAsync(sql, [workoutId])) !== null;
}

/** Returns the workout's key. An existing workout keeps its note, and its analysis becomes stale. */
export async function upsertWorkout(
  transaction: SqlConnection,
  { workout, strokes }: WorkoutRecord,
): Promise<number> {
  const row = {
    ...workout,
    intervals: workout.intervals && JSON.stringify(workout.intervals),
    isContinued: Number(workout.isContinued),
    localDate: getWorkoutDate(workout),
    hasStrokes: Number(strokes.length > 0),
  };
  const [{ workoutKey }] = await transaction.getAllAsync<{ workoutKey: number }>(
    UPSERT_SQL,
    INSERTED_COLUMNS.map((column) => row[column]),
  );
  return workoutKey;
}

export async function markNeedsSyncJobs(
  transaction: SqlConnection,
  workoutId: string,
): Promise<void> {
  await transaction.runAsync('UPDATE workouts SET needsSyncJobs = 1 WHERE id = ?', [workoutId]);
}

export async function updateWorkoutNote(
  transaction: SqlConnection,
  workoutId: string,
  note: string,
): Promise<void> {
  await transaction.runAsync('UPDATE workouts SET note = ? WHERE id = ?', [note, workoutId]);
}

/** Child rows are removed by their foreign keys. */
export async function deleteWorkoutRow(
  transaction: SqlConnection,
  workoutId: string,
): Promise<void> {
  await transaction.runAsync('DELETE FROM workouts WHERE id = ?', [workoutId]);
}
