import { createFakeCloud, type FakeCloud } from '@/dev/cloud/fakeCloud';
import { createFakeDriveApi } from '@/dev/cloud/fakeDriveApi';
import { createFakeGoogleAccount } from '@/dev/cloud/fakeGoogleAccount';
import { createFakeICloud } from '@/dev/cloud/fakeICloud';
import type { TextEntries } from '@/dev/storage/memoryStorage';
import type { FakeApi } from '@/dev/sync/fakeApi';
import type { CloudProvider } from '@/types/cloud';
import type { DeviceInfo } from '@/types/services';

/** `driveApi` belongs on the fake network. */
export function createFakeCloudProvider(
  platform: DeviceInfo['platform'],
  entries: TextEntries = new Map(),
): { cloud: FakeCloud; cloudProvider: CloudProvider; driveApi: FakeApi } {
  const cloud = createFakeCloud();
  const googleAccount = createFakeGoogleAccount(cloud, entries);
  return {
    cloud,
    cloudProvider: platform === 'ios' ? createFakeICloud(cloud) : googleAccount,
    driveApi: createFakeDriveApi(cloud, googleAccount),
  };
}
