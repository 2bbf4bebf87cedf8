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
  'isEstimated',
] as const satisfies (keyof Split)[];

type SplitRow = Omit<Split, 'isEstimated'> & { isEstimated: number };

export async function listSplits(reader: SqlReader, workoutId: string): Promise<Split[]> {
  const rows = await reader.getAllAsync<SplitRow>(
    `SELECT ${joinColumns(COLUMNS)} FROM splits WHERE workoutKey = ${WORKOUT_KEY_BY_ID} ORDER BY "index"`,
    [workoutId],
  );
  return rows.map((row) => ({ ...row, isEstimated: row.isEstimated === 1 }));
}

export function upsertSplits(
  transaction: SqlConnection,
  workoutKey: number,
  splits: readonly Split[],
): Promise<void> {
  const rows = splits.map((split) => ({
    ...split,
    workoutKey,
    isEstimated: Number(split.isEstimated),
  }));
  return replaceRows(transaction, 'splits', ['workoutKey', ...COLUMNS], rows);
}

export async function deleteSplits(transaction: SqlConnection, workoutId: string): Promise<void> {
  await transaction.runAsync(`DELETE FROM splits WHERE workoutKey = ${WORKOUT_KEY_BY_ID}`, [
    workoutId,
  ]);
}
