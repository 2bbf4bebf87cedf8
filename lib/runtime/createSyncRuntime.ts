import { type BackupRestorer, createBackupRestorer } from '@/lib/restore/backupRestorer';
import type { StorageRuntime } from '@/lib/runtime/createStorageRuntime';
import { createCloudDestination } from '@/lib/sync/destinations/cloud/cloudDestination';
import { createCloudFileStore } from '@/lib/sync/destinations/cloud/cloudFileStore';
import { createHealthDestination } from '@/lib/sync/destinations/health/healthDestination';
import {
  createLogbookClient,
  type LogbookClient,
} from '@/lib/sync/destinations/logbook/logbookClient';
import { createLogbookDestination } from '@/lib/sync/destinations/logbook/logbookDestination';
import { createStravaDestination } from '@/lib/sync/destinations/sharing/stravaDestination';
import { createLogbookImporter, type LogbookImporter } from '@/lib/sync/import/logbookImporter';
import { createSyncService, type SyncService } from '@/lib/sync/syncService';
import type { Recorder } from '@/types/live';
import type { AppServices } from '@/types/services';

export interface SyncRuntime {
  sync: SyncService;
  logbook: LogbookClient;
  logbookImporter: LogbookImporter;
  backupRestorer: BackupRestorer;
  dispose(): void;
}

export function createSyncRuntime(
  services: AppServices,
  storage: StorageRuntime,
  isAwaitingAmendment: Recorder['isAwaitingAmendment'],
): SyncRuntime {
  const dependencies = { ...services, ...storage };
  const logbook = createLogbookClient(services);
  const cloudFileStore = createCloudFileStore(services);
  const destinations = {
    logbook: createLogbookDestination(logbook, storage.settings),
    health: createHealthDestination(services.healthStore),
    sharing: createStravaDestination(services),
    cloud: createCloudDestination(cloudFileStore),
  };
  const sync = createSyncService({ ...dependencies, destinations, isAwaitingAmendment });
  const logbookImporter = createLogbookImporter({ ...dependencies, logbook });
  const backupRestorer = createBackupRestorer({ ...dependencies, cloudFileStore });

  return {
    sync,
    logbook,
    logbookImporter,
    backupRestorer,
    dispose: () => [sync, logbookImporter, backupRestorer].forEach((part) => part.dispose()),
  };
}
