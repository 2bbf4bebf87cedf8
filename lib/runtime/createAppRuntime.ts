import {
  createEntitlementManager,
  type EntitlementManager,
} from '@/lib/billing/entitlementManager';
import { createWorkoutAnalyzer, type WorkoutAnalyzer } from '@/lib/insights/workoutAnalyzer';
import {
  createRecordingRuntime,
  type RecordingRuntime,
} from '@/lib/runtime/createRecordingRuntime';
import { createStorageRuntime, type StorageRuntime } from '@/lib/runtime/createStorageRuntime';
import { createSyncRuntime, type SyncRuntime } from '@/lib/runtime/createSyncRuntime';
import type { AppServices } from '@/types/services';

/** The app's long-lived parts. They run outside React, so no screen has to be mounted. */
export interface AppRuntime extends StorageRuntime, RecordingRuntime, SyncRuntime {
  services: AppServices;
  entitlement: EntitlementManager;
  workoutAnalyzer: WorkoutAnalyzer;
  /** Cancels timers and subscriptions without writing, as when the process is killed. */
  dispose(): void;
}

export async function createAppRuntime(services: AppServices): Promise<AppRuntime> {
  const storageRuntime = await createStorageRuntime(services);
  const recordingRuntime = await createRecordingRuntime(services, storageRuntime);
  const syncRuntime = createSyncRuntime(
    services,
    storageRuntime,
    recordingRuntime.recorder.isAwaitingAmendment,
  );
  const entitlement = createEntitlementManager(services);
  const workoutAnalyzer = createWorkoutAnalyzer(storageRuntime);

  const parts = [workoutAnalyzer, entitlement, syncRuntime, recordingRuntime];
  return {
    ...storageRuntime,
    ...recordingRuntime,
    ...syncRuntime,
    services,
    entitlement,
    workoutAnalyzer,
    dispose: () => parts.forEach((part) => part.dispose()),
  };
}
