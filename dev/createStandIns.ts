import { createFakeBilling, type FakeBilling } from '@/dev/billing/fakeBilling';
import { createFakeShareSheet, type FakeShareSheet } from '@/dev/fakeShareSheet';
import {
  createSimulatedBluetooth,
  type SimulatedBluetooth,
} from '@/dev/monitor/simulatedBluetooth';
import { createMemorySettingsStorage, type TextEntries } from '@/dev/storage/memoryStorage';
import type { AppServices, DeviceInfo } from '@/types/services';

/** Services that the dev entry takes from the device and that tests supply themselves. */
type HostService = 'openSqlConnection' | 'createUuid' | 'device' | 'lifecycle';

/** The fake services with their controls, shared by the dev entry, tests and scripts. */
export interface StandIns extends Omit<AppServices, HostService> {
  bluetooth: SimulatedBluetooth;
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
    settingsStorage: createMemorySettingsStorage(entries),
    billing: createFakeBilling(platform, entries),
    shareSheet: createFakeShareSheet(),
  };
}
