import {
  createFakeBackgroundRunner,
  type FakeBackgroundRunner,
} from '@/dev/background/fakeBackgroundRunner';
import { createFakeBilling, type FakeBilling } from '@/dev/billing/fakeBilling';
import type { FakeCloud } from '@/dev/cloud/fakeCloud';
import { createFakeCloudProvider } from '@/dev/cloud/fakeCloudProvider';
import { createFakeShareSheet, type FakeShareSheet } from '@/dev/fakeShareSheet';
import { createFakeHealthStore, type FakeHealthStore } from '@/dev/health/fakeHealthStore';
import {
  createSimulatedBluetooth,
  type SimulatedBluetooth,
} from '@/dev/monitor/simulatedBluetooth';
import { createMemorySettingsStorage, type TextEntries } from '@/dev/storage/memoryStorage';
import { createSyncStandIns, type SyncStandIns } from '@/dev/sync/createSyncStandIns';
import { createFakeWatch, type FakeWatch } from '@/dev/watch/fakeWatch';
import type { AppServices, DeviceInfo } from '@/types/services';

/** Services that the dev entry takes from the device and that tests supply themselves. */
type HostService = 'openSqlConnection' | 'createUuid' | 'device' | 'lifecycle';

/** The fake services with their controls, shared by the dev entry, tests and scripts. */
export interface StandIns
  extends SyncStandIns, Omit<AppServices, HostService | keyof SyncStandIns> {
  bluetooth: SimulatedBluetooth;
  watchConnection: FakeWatch;
  backgroundRunner: FakeBackgroundRunner;
  cloud: FakeCloud;
  healthStore: FakeHealthStore;
  billing: FakeBilling;
  shareSheet: FakeShareSheet;
}

export function createStandIns(
  platform: DeviceInfo['platform'],
  entries: TextEntries = new Map(),
): StandIns {
  const bluetooth = createSimulatedBluetooth();
  const { cloud, cloudProvider, driveApi } = createFakeCloudProvider(platform, entries);
  return {
    ...createSyncStandIns(entries, [driveApi]),
    cloud,
    cloudProvider,
    healthStore: createFakeHealthStore(platform, entries),
    bluetooth,
    watchConnection: createFakeWatch(() => bluetooth.monitor.getEffort()),
    backgroundRunner: createFakeBackgroundRunner(),
    settingsStorage: createMemorySettingsStorage(entries),
    billing: createFakeBilling(platform, entries),
    shareSheet: createFakeShareSheet(),
  };
}
