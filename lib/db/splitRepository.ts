import { joinColumns, replaceRows, WORKOUT_KEY_BY_ID } from '@/lib/db/sql';
import type { SqlConnection, SqlReader } from '@/types/database';
import type { Split } from '@/types/workout';

const COLUMNS = [
  'index',
  'distanceM',
  'durationS',
  'pace',
  'rate',
  'watts',
  'avgHr',
  'restDistanceM',
  'restDurationS',
] as const satisfies (keyof Split)[];

export function listSplits(reader: SqlReader, workoutId: string): Promise<Split[]> {
  return reader.getAllAsync<Split>(
    `SELECT ${joinColumns(COLUMNS)} FROM splits WHERE workoutKey = ${WORKOUT_KEY_BY_ID} ORDER BY "index"`,
    [workoutId],
  );
}

export function upsertSplits(
  transaction: SqlConnection,
  workoutKey: number,
  splits: readonly Split[],
): Promise<void> {
  const rows = splits.map((split) => ({ ...split, workoutKey }));
  return replaceRows(transaction, 'splits', ['workoutKey', ...COLUMNS], rows);
}

export async function deleteSplits(transaction: SqlConnection, workoutId: string): Promise<void> {
  await transaction.runAsync(`DELETE FROM splits WHERE workoutKey = ${WORKOUT_KEY_BY_ID}`, [
    workoutId,
  ]);
}
