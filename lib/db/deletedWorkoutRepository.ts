import { joinColumns, replaceRows } from '@/lib/db/sql';
import type { SqlConnection, SqlReader } from '@/types/database';
import type { WorkoutIdentity } from '@/types/sync';

const IDENTITY_COLUMNS = [
  'id',
  'source',
  'startedAt',
  'endedAt',
  'utcOffsetMinutes',
  'distanceM',
  'durationS',
] as const satisfies (keyof WorkoutIdentity)[];

const SELECT_SQL = `SELECT ${joinColumns(IDENTITY_COLUMNS)} FROM deletedWorkouts`;

export function insertDeletedWorkout(
  transaction: SqlConnection,
  workout: WorkoutIdentity,
  logbookResultId: string | null,
): Promise<void> {
  return replaceRows(
    transaction,
    'deletedWorkouts',
    [...IDENTITY_COLUMNS, 'logbookResultId'],
    [{ ...workout, logbookResultId }],
  );
}

export function findDeletedWorkout(
  reader: SqlReader,
  workoutId: string,
): Promise<WorkoutIdentity | null> {
  return reader.getFirstAsync(`${SELECT_SQL} WHERE id = ?`, [workoutId]);
}

export function findDeletedWorkoutByResultId(
  reader: SqlReader,
  logbookResultId: string,
): Promise<WorkoutIdentity | null> {
  return reader.getFirstAsync(`${SELECT_SQL} WHERE logbookResultId = ?`, [logbookResultId]);
}

export function listDeletedWorkoutsByEnd(
  reader: SqlReader,
  minEndedAt: number,
  maxEndedAt: number,
): Promise<WorkoutIdentity[]> {
  return reader.getAllAsync(`${SELECT_SQL} WHERE endedAt BETWEEN ? AND ?`, [
    minEndedAt,
    maxEndedAt,
  ]);
}
