import { DEV_FLAGS } from '@/dev/devEnvironment';
import { createSampleRecord } from '@/dev/samples/sampleRecord';
import { listSampleSessions } from '@/dev/samples/trainingSchedule';
import type { TextEntries } from '@/dev/storage/memoryStorage';
import { findWorkout, selectWorkouts } from '@/lib/db/workoutRepository';
import type { AppRuntime } from '@/lib/runtime/createAppRuntime';
import type { WorkoutRecord } from '@/types/workout';
import { delay } from '@/utils/delay';

export const INITIAL_DAY_COUNT = 120;

const INITIAL_LOAD_DELAY_MS = 1000;

type WorkoutStorage = Pick<AppRuntime, 'database' | 'workoutWriter'>;

/** A training history of about one workout every two days, newest first, ending today. */
export function createSampleHistory(dayCount: number): WorkoutRecord[] {
  return listSampleSessions(dayCount).map(createSampleRecord);
}

/** Saves the workouts of `createSampleHistory` that are missing, yielding to the UI after each. */
export async function saveSampleHistory(
  { database, workoutWriter }: WorkoutStorage,
  dayCount: number,
): Promise<void> {
  for (const session of listSampleSessions(dayCount)) {
    const record = createSampleRecord(session);
    if ((await findWorkout(database, record.workout.id)) === null) {
      await workoutWriter.saveWorkout(record, { needsSyncJobs: false });
    }
    await delay(0);
  }
}

/** Saves a few months of history on the first launch, after the first screen has rendered. */
export async function saveInitialSamples(
  storage: WorkoutStorage,
  entries: TextEntries,
): Promise<void> {
  if (entries.get(DEV_FLAGS.hasLoadedSamples)) return;
  await delay(INITIAL_LOAD_DELAY_MS);
  await saveSampleHistory(storage, INITIAL_DAY_COUNT);
  entries.set(DEV_FLAGS.hasLoadedSamples, 'true');
}

export async function deleteSavedWorkouts({
  database,
  workoutWriter,
}: WorkoutStorage): Promise<void> {
  for (const { id } of await selectWorkouts(database, "WHERE status = 'saved'", [])) {
    await workoutWriter.deleteWorkout(id);
  }
}
