import { deriveSplits } from '@/lib/analysis/splits';
import { findWorkoutRecord } from '@/lib/db/workoutRecords';
import { selectWorkouts } from '@/lib/db/workoutRepository';
import type { Database } from '@/types/database';
import type { WorkoutRecord } from '@/types/workout';

/** The totals are those of the last flush, which the stored checkpoint matches. */
function closeRecord({ workout, splits, strokes }: WorkoutRecord): WorkoutRecord {
  return {
    workout: { ...workout, status: 'saved', endReason: 'recovered' },
    splits: workout.type === 'intervals' ? splits : deriveSplits(workout, strokes, splits),
    strokes: [],
  };
}

/** The records that save the workouts which a killed process left in the `recording` status. */
export async function listRecoveredRecords(database: Database): Promise<WorkoutRecord[]> {
  const records: WorkoutRecord[] = [];
  for (const { id } of await selectWorkouts(database, "WHERE status = 'recording'", [])) {
    const record = await findWorkoutRecord(database, id);
    if (record !== null) records.push(closeRecord(record));
  }
  return records;
}
