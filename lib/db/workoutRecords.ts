import { deleteSplits, listSplits, upsertSplits } from '@/lib/db/splitRepository';
import { listStrokes, upsertStrokes } from '@/lib/db/strokeRepository';
import { findWorkout, upsertWorkout } from '@/lib/db/workoutRepository';
import type { Database, SqlConnection } from '@/types/database';
import type { WorkoutRecord } from '@/types/workout';

export function findWorkoutRecord(
  database: Database,
  workoutId: string,
): Promise<WorkoutRecord | null> {
  return database.readSnapshot(async (reader) => {
    const workout = await findWorkout(reader, workoutId);
    if (workout === null) return null;
    return {
      workout,
      splits: await listSplits(reader, workoutId),
      strokes: await listStrokes(reader, workoutId),
    };
  });
}

/** Writes the workout and adds or overwrites the given splits and strokes, keeping the others. */
export async function mergeWorkoutRecord(
  transaction: SqlConnection,
  record: WorkoutRecord,
): Promise<void> {
  const workoutKey = await upsertWorkout(transaction, record);
  await upsertSplits(transaction, workoutKey, record.splits);
  await upsertStrokes(transaction, workoutKey, record.strokes);
}

/** As `mergeWorkoutRecord`, but `record.splits` is the complete list. */
export async function finalizeWorkoutRecord(
  transaction: SqlConnection,
  record: WorkoutRecord,
): Promise<void> {
  await deleteSplits(transaction, record.workout.id);
  await mergeWorkoutRecord(transaction, record);
}
