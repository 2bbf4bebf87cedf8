import { createDriveFileStore } from '@/lib/sync/destinations/cloud/driveFileStore';
import { createICloudFileStore } from '@/lib/sync/destinations/cloud/iCloudFileStore';
import type { CloudFileStore } from '@/types/cloud';
import type { AppServices } from '@/types/services';

export function createCloudFileStore({
  cloudProvider,
  fetch,
  createUuid,
}: Pick<AppServices, 'cloudProvider' | 'fetch' | 'createUuid'>): CloudFileStore {
  return cloudProvider.kind === 'iCloud'
    ? createICloudFileStore(cloudProvider)
    : createDriveFileStore(cloudProvider, fetch, createUuid);
}
