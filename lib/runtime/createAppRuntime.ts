import {
  createEntitlementManager,
  type EntitlementManager,
} from '@/lib/billing/entitlementManager';
import { openDatabase } from '@/lib/db/database';
import { createWorkoutWriter, type WorkoutWriter } from '@/lib/db/workoutWriter';
import { createWatchReceiver, type WatchReceiver } from '@/lib/heart-rate/watchReceiver';
import { createWorkoutAnalyzer, type WorkoutAnalyzer } from '@/lib/insights/workoutAnalyzer';
import { createMonitorConnection } from '@/lib/monitor/monitorConnection';
import { createSavedPlans, type SavedPlans } from '@/lib/plans/savedPlans';
import { createSettingsStore, type SettingsStore } from '@/lib/settings/settings';
import type { Database } from '@/types/database';
import type { MonitorConnection } from '@/types/monitor';
import type { AppServices } from '@/types/services';

/** The app's long-lived parts. They run outside React, so no screen has to be mounted. */
export interface AppRuntime {
  services: AppServices;
  database: Database;
  workoutWriter: WorkoutWriter;
  settings: SettingsStore;
  savedPlans: SavedPlans;
  entitlement: EntitlementManager;
  workoutAnalyzer: WorkoutAnalyzer;
  monitor: MonitorConnection;
  watch: WatchReceiver;
  /** Cancels timers and subscriptions without writing, as when the process is killed. */
  dispose(): void;
}

export async function createAppRuntime(services: AppServices): Promise<AppRuntime> {
  const settings = createSettingsStore(services.settingsStorage);
  const database = await openDatabase(await services.openSqlConnection());
  const workoutWriter = createWorkoutWriter(database);
  const entitlement = createEntitlementManager(services);
  const workoutAnalyzer = createWorkoutAnalyzer({ database, workoutWriter });
  const monitor = createMonitorConnection({ ...services, settings });
  const watch = createWatchReceiver({ ...services, settings, platform: services.device.platform });

  const parts = { watch, monitor, workoutAnalyzer, entitlement };
  // Last, so that every part has subscribed before the first monitor event.
  monitor.reconnect();
  return {
    ...parts,
    services,
    database,
    workoutWriter,
    settings,
    savedPlans: createSavedPlans(services.settingsStorage),
    dispose: () => Object.values(parts).forEach((part) => part.dispose()),
  };
}
