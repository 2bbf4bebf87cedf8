import { openDatabase } from '@/lib/db/database';
import { createWorkoutWriter, type WorkoutWriter } from '@/lib/db/workoutWriter';
import { createSettingsStore, type SettingsStore } from '@/lib/settings/settings';
import type { Database } from '@/types/database';
import type { AppServices } from '@/types/services';

/** The app's long-lived parts. They run outside React, so no screen has to be mounted. */
export interface AppRuntime {
  services: AppServices;
  database: Database;
  workoutWriter: WorkoutWriter;
  settings: SettingsStore;
  /** Cancels timers and subscriptions without writing, as when the process is killed. */
  dispose(): void;
}

export async function createAppRuntime(services: AppServices): Promise<AppRuntime> {
  const settings = createSettingsStore(services.settingsStorage);
  const database = await openDatabase(await services.openSqlConnection());
  const workoutWriter = createWorkoutWriter(database);

  return { services, database, workoutWriter, settings, dispose: () => undefined };
}
