import { NEWEST_FIRST, SAVED_IN_RANGE, WORKOUT_KEY_BY_ID } from '@/lib/db/sql';
import { selectWorkouts } from '@/lib/db/workoutRepository';
import type { AnalyzedWorkout, WorkoutAnalysis } from '@/types/analysis';
import type { Database, SqlConnection, SqlReader } from '@/types/database';
import type { Workout } from '@/types/workout';
import type { DateRange } from '@/utils/calendar';

/** Increment when a stored result changes for the same input; every workout is then analysed again. */
const ANALYSIS_VERSION = 1;

// Without the hint SQLite prefers the equality on status, and visits every saved workout.
const STALE_WORKOUTS = `INDEXED BY workoutsByAnalysisVersion
  WHERE analysisVersion < ${ANALYSIS_VERSION} AND status = 'saved'`;

const ANALYZED_WORKOUTS_IN_RANGE = `CROSS JOIN workoutAnalyses USING (workoutKey)
  WHERE ${SAVED_IN_RANGE} ${NEWEST_FIRST}`;

/** A workout just saved or amended has version 0, so it precedes those of an older version. */
export async function findStaleWorkout(reader: SqlReader): Promise<Workout | null> {
  const [workout] = await selectWorkouts(
    reader,
    `WHERE workoutKey = (
      SELECT workoutKey FROM workouts ${STALE_WORKOUTS}
      AND analysisVersion = (SELECT MIN(analysisVersion) FROM workouts ${STALE_WORKOUTS})
      ORDER BY workoutKey DESC LIMIT 1
    )`,
    [],
  );
  return workout ?? null;
}

export async function countStaleWorkouts(reader: SqlReader): Promise<number> {
  const [{ count }] = await reader.getAllAsync<{ count: number }>(
    `SELECT COUNT(*) AS count FROM workouts ${STALE_WORKOUTS}`,
    [],
  );
  return count;
}

/** Stores `analysis`, marks the workout as current and returns its key. */
export async function storeAnalysis(
  transaction: SqlConnection,
  workoutId: string,
  analysis: WorkoutAnalysis,
): Promise<number> {
  const [{ workoutKey }] = await transaction.getAllAsync<{ workoutKey: number }>(
    `UPDATE workouts SET analysisVersion = ${ANALYSIS_VERSION} WHERE id = ? RETURNING workoutKey`,
    [workoutId],
  );
  await transaction.runAsync(
    'INSERT OR REPLACE INTO workoutAnalyses (workoutKey, analysis) VALUES (?, ?)',
    [workoutKey, JSON.stringify(analysis)],
  );
  return workoutKey;
}

export async function findAnalysis(
  reader: SqlReader,
  workoutId: string,
): Promise<WorkoutAnalysis | null> {
  const row = await reader.getFirstAsync<{ analysis: string }>(
    `SELECT analysis FROM workoutAnalyses WHERE workoutKey = ${WORKOUT_KEY_BY_ID}`,
    [workoutId],
  );
  return row && JSON.parse(row.analysis);
}

/** Newest first. */
export function listAnalyzedWorkouts(
  database: Database,
  { from, to }: DateRange,
): Promise<AnalyzedWorkout[]> {
  return database.readSnapshot(async (reader) => {
    const workouts = await selectWorkouts(reader, ANALYZED_WORKOUTS_IN_RANGE, [from, to]);
    const rows = await reader.getAllAsync<{ analysis: string }>(
      `SELECT analysis FROM workouts ${ANALYZED_WORKOUTS_IN_RANGE}`,
      [from, to],
    );
    return workouts.map((workout, index) => ({ workout, ...JSON.parse(rows[index].analysis) }));
  });
}
