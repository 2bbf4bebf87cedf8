import { openDatabase } from '@/lib/db/database';
import { createWorkoutWriter, type WorkoutWriter } from '@/lib/db/workoutWriter';
import { createSavedPlans, type SavedPlans } from '@/lib/plans/savedPlans';
import { createSettingsStore, type SettingsStore } from '@/lib/settings/settings';
import type { Database } from '@/types/database';
import type { AppServices } from '@/types/services';

export interface StorageRuntime {
  database: Database;
  workoutWriter: WorkoutWriter;
  settings: SettingsStore;
  savedPlans: SavedPlans;
}

export async function createStorageRuntime(services: AppServices): Promise<StorageRuntime> {
  const database = await openDatabase(await services.openSqlConnection());
  return {
    database,
    workoutWriter: createWorkoutWriter(database),
    settings: createSettingsStore(services.settingsStorage),
    savedPlans: createSavedPlans(services.settingsStorage),
  };
}
