import {
  createFakeBackgroundRunner,
  type FakeBackgroundRunner,
} from '@/dev/background/fakeBackgroundRunner';
import { createFakeBilling, type FakeBilling } from '@/dev/billing/fakeBilling';
import { createFakeShareSheet, type FakeShareSheet } from '@/dev/fakeShareSheet';
import {
  createSimulatedBluetooth,
  type SimulatedBluetooth,
} from '@/dev/monitor/simulatedBluetooth';
import { createMemorySettingsStorage, type TextEntries } from '@/dev/storage/memoryStorage';
import { createFakeWatch, type FakeWatch } from '@/dev/watch/fakeWatch';
import type { AppServices, DeviceInfo } from '@/types/services';

/** Services that the dev entry takes from the device and that tests supply themselves. */
type HostService = 'openSqlConnection' | 'createUuid' | 'device' | 'lifecycle';

/** The fake services with their controls, shared by the dev entry, tests and scripts. */
export interface StandIns extends Omit<AppServices, HostService> {
  bluetooth: SimulatedBluetooth;
  watchConnection: FakeWatch;
  backgroundRunner: FakeBackgroundRunner;
  billing: FakeBilling;
  shareSheet: FakeShareSheet;
}

export function createStandIns(
  platform: DeviceInfo['platform'],
  entries: TextEntries = new Map(),
): StandIns {
  const bluetooth = createSimulatedBluetooth();
  return {
    bluetooth,
    watchConnection: createFakeWatch(() => bluetooth.monitor.getEffort()),
    backgroundRunner: createFakeBackgroundRunner(),
    settingsStorage: createMemorySettingsStorage(entries),
    billing: createFakeBilling(platform, entries),
    shareSheet: createFakeShareSheet(),
  };
}
