import { createMemorySecureStorage, type TextEntries } from '@/dev/storage/memoryStorage';
import type { FakeApi } from '@/dev/sync/fakeApi';
import { createFakeAuthBrowser, type FakeAuthBrowser } from '@/dev/sync/fakeAuthBrowser';
import { FAKE_CLIENT_KEYS } from '@/dev/sync/fakeClientKeys';
import { createFakeNetwork, type FakeNetwork } from '@/dev/sync/fakeNetwork';
import { createFakeLogbookApi, type FakeLogbookApi } from '@/dev/sync/logbook/fakeLogbookApi';
import { createFakeStravaApi, type FakeStravaApi } from '@/dev/sync/strava/fakeStravaApi';
import type { ClientKeys, Fetch } from '@/types/network';
import type { SecureStorage } from '@/types/services';

export interface SyncStandIns {
  fetch: Fetch;
  network: FakeNetwork;
  authBrowser: FakeAuthBrowser;
  secureStorage: SecureStorage;
  clientKeys: ClientKeys;
  logbookApi: FakeLogbookApi;
  stravaApi: FakeStravaApi;
}

export function createSyncStandIns(entries: TextEntries, otherApis: FakeApi[] = []): SyncStandIns {
  const logbookApi = createFakeLogbookApi(entries);
  const stravaApi = createFakeStravaApi(entries);
  const network = createFakeNetwork([logbookApi, stravaApi, ...otherApis]);
  return {
    fetch: network.fetch,
    network,
    authBrowser: createFakeAuthBrowser([logbookApi, stravaApi]),
    secureStorage: createMemorySecureStorage(entries),
    clientKeys: FAKE_CLIENT_KEYS,
    logbookApi,
    stravaApi,
  };
}
