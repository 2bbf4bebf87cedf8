import { EFFORT_STANDARDS, getEffortSpeed, STANDARD_2K } from '@/lib/analysis/effortStandards';
import { createPlaceholders, replaceRows, WORKOUT_KEY_BY_ID } from '@/lib/db/sql';
import { selectWorkouts } from '@/lib/db/workoutRepository';
import type { BestEffort, EffortKey, PersonalBest } from '@/types/analysis';
import type { Database, SqlConnection, SqlReader, SqlValue } from '@/types/database';

const COLUMNS = ['workoutKey', 'key', 'value', 'scope', 'speed', 'achievedAt'] as const;

/** Matches the index bestEffortsByRank. The earliest effort wins a tie. */
const RANK_ORDER = 'ORDER BY speed DESC, achievedAt, workoutKey';

/** The effort that was the personal best until the one aliased as `best`. */
const PREVIOUS_BEST = `
  FROM bestEfforts WHERE "key" = best."key" AND speed < best.speed AND achievedAt < best.achievedAt
  ${RANK_ORDER} LIMIT 1`;

const PERSONAL_BESTS_SQL = `
  WITH standards (effortKey) AS (VALUES ${EFFORT_STANDARDS.map(() => '(?)').join(', ')})
  SELECT "key", value, scope, workouts.id AS workoutId,
    CASE WHEN achievedAt >= ? THEN (SELECT value ${PREVIOUS_BEST}) END AS previousValue
  FROM standards
  CROSS JOIN bestEfforts AS best ON "key" = effortKey AND best.workoutKey = (
    SELECT workoutKey FROM bestEfforts WHERE "key" = effortKey ${RANK_ORDER} LIMIT 1
  )
  CROSS JOIN workouts USING (workoutKey)`;

// Steps from the personal best to the one that it replaced, in one pass down the rank index.
const PROGRESSION_SQL = `
  WITH RECURSIVE progression AS (
    SELECT * FROM (SELECT * FROM bestEfforts WHERE "key" = ? ${RANK_ORDER} LIMIT 1)
    UNION ALL
    SELECT previous.* FROM progression AS best
    CROSS JOIN bestEfforts AS previous
      ON previous."key" = best."key" AND previous.workoutKey = (SELECT workoutKey ${PREVIOUS_BEST})
  )
  SELECT "key", value, scope, workouts.id AS workoutId,
    LAG(value) OVER (ORDER BY achievedAt) AS previousValue
  FROM progression CROSS JOIN workouts USING (workoutKey)
  ORDER BY achievedAt DESC`;

function selectPersonalBests(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Promise<PersonalBest[]> {
  return database.readSnapshot(async (reader) => {
    const rows = await reader.getAllAsync<Omit<PersonalBest, 'workout'> & { workoutId: string }>(
      sql,
      parameters,
    );
    const workouts = await selectWorkouts(
      reader,
      `WHERE id IN (${createPlaceholders(rows.length)})`,
      rows.map((row) => row.workoutId),
    );
    const workoutsById = Object.fromEntries(workouts.map((workout) => [workout.id, workout]));
    return rows.map(({ workoutId, ...effort }) => ({
      ...effort,
      workout: workoutsById[workoutId],
    }));
  });
}

/**
 * The personal best at each standard that has one. `previousValue` is null for a best achieved
 * before `recentSinceAt`, because finding it visits every better effort since.
 */
export function listPersonalBests(
  database: Database,
  recentSinceAt: number,
): Promise<PersonalBest[]> {
  const keys = EFFORT_STANDARDS.map((standard) => standard.key);
  return selectPersonalBests(database, PERSONAL_BESTS_SQL, [...keys, recentSinceAt]);
}

/** Every effort that was the personal best when it was rowed, newest first. */
export function listBestProgression(database: Database, key: EffortKey): Promise<PersonalBest[]> {
  return selectPersonalBests(database, PROGRESSION_SQL, [key]);
}

/** The best 2k of any scope, or null until a whole 2,000 m workout has been completed. */
export function findBandBaseEffort(reader: SqlReader): Promise<BestEffort | null> {
  return reader.getFirstAsync<BestEffort>(
    `SELECT "key", value, scope FROM bestEfforts
     WHERE "key" = (SELECT "key" FROM bestEfforts WHERE "key" = ? AND scope = 'workout' LIMIT 1)
     ${RANK_ORDER} LIMIT 1`,
    [STANDARD_2K.key],
  );
}

export function listBestEfforts(reader: SqlReader, workoutId: string): Promise<BestEffort[]> {
  return reader.getAllAsync<BestEffort>(
    `SELECT "key", value, scope FROM bestEfforts WHERE workoutKey = ${WORKOUT_KEY_BY_ID}`,
    [workoutId],
  );
}

export async function replaceBestEfforts(
  transaction: SqlConnection,
  workoutKey: number,
  achievedAt: number,
  efforts: readonly BestEffort[],
): Promise<void> {
  const rows = efforts.map((effort) => ({
    ...effort,
    workoutKey,
    achievedAt,
    speed: getEffortSpeed(effort),
  }));
  await transaction.runAsync('DELETE FROM bestEfforts WHERE workoutKey = ?', [workoutKey]);
  await replaceRows(transaction, 'bestEfforts', COLUMNS, rows);
}
