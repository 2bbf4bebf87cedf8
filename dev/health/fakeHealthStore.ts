import { createFakeAppleHealth, type FakeAppleHealth } from '@/dev/health/fakeAppleHealth';
import { createFakeHealthConnect, type FakeHealthConnect } from '@/dev/health/fakeHealthConnect';
import { createHealthControls } from '@/dev/health/healthControls';
import type { TextEntries } from '@/dev/storage/memoryStorage';
import type { DeviceInfo } from '@/types/services';

export type FakeHealthStore = FakeAppleHealth | FakeHealthConnect;

/** Permissions survive a reload. Written workouts do not. */
export function createFakeHealthStore(
  platform: DeviceInfo['platform'],
  entries: TextEntries,
): FakeHealthStore {
  const controls = createHealthControls(entries);
  return platform === 'ios' ? createFakeAppleHealth(controls) : createFakeHealthConnect(controls);
}
