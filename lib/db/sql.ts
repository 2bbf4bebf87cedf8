import type { SqlConnection, SqlValue } from '@/types/database';

// SQLite's limit is 32,766. A smaller statement is quicker to prepare.
const MAX_PARAMETER_COUNT = 2000;

/** A subquery that resolves one bound workout id to the key that child tables reference. */
export const WORKOUT_KEY_BY_ID = '(SELECT workoutKey FROM workouts WHERE id = ?)';

/** Sums whole metres, so that a total equals the sum of the distances that are displayed. */
export const TOTAL_DISTANCE = 'total(CAST(distanceM AS INTEGER))';

/** A condition on workouts that binds the two inclusive dates of a range. */
export const SAVED_IN_RANGE = "status = 'saved' AND localDate BETWEEN ? AND ?";

/** Matches the index workoutsByDate. */
export const NEWEST_FIRST = 'ORDER BY localDate DESC, startedAt DESC, id DESC';

export function joinColumns(columns: readonly string[]): string {
  return columns.map((column) => `"${column}"`).join(', ');
}

/** 3 → "?, ?, ?" */
export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

/** Inserts `rows` with multi-row statements, replacing rows that have the same primary key. */
export async function replaceRows<Column extends string>(
  transaction: SqlConnection,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<Column, SqlValue>[],
): Promise<void> {
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    const batch = rows.slice(startIndex, startIndex + batchSize);
    await transaction.runAsync(
      `INSERT OR REPLACE INTO ${table} (${joinColumns(columns)})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
