import type { SqlReader } from '@/types/database';

export async function countSavedWorkouts(reader: SqlReader): Promise<number> {
  const row = await reader.getFirstAsync<{ workoutCount: number }>(
    "SELECT count(*) AS workoutCount FROM workouts WHERE status = 'saved'",
    [],
  );
  return row?.workoutCount ?? 0;
}
