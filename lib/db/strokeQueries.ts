import { WORKOUT_KEY_BY_ID } from '@/lib/db/sql';
import type { SqlReader } from '@/types/database';

/** One primary key lookup, however many strokes the workout has. */
export async function hasStrokes(reader: SqlReader, workoutId: string): Promise<boolean> {
  const sql = `SELECT 1 FROM strokes WHERE workoutKey = ${WORKOUT_KEY_BY_ID} LIMIT 1`;
  return (await reader.getFirstAsync(sql, [workoutId])) !== null;
}
