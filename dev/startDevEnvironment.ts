import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { openDatabaseAsync } from 'expo-sqlite';
import { Dimensions } from 'react-native';

import { createStandIns } from '@/dev/createStandIns';
import type { DevEnvironment } from '@/dev/devEnvironment';
import { saveInitialSamples } from '@/dev/samples/sampleHistory';
import { createFaultySqlConnection } from '@/dev/storage/faultySqlConnection';
import { persistentEntries } from '@/dev/storage/persistentEntries';
import { appLifecycle } from '@/lib/device/appLifecycle';
import { deviceInfo } from '@/lib/device/deviceInfo';
import { loadAppRuntime } from '@/lib/runtime/loadAppRuntime';
import type { AppServices } from '@/types/services';

const IMPORTABLE_RESULT_COUNT = 150;

export function startDevEnvironment(): {
  services: AppServices;
  environment: Promise<DevEnvironment>;
} {
  const standIns = createStandIns(deviceInfo.platform, persistentEntries);
  standIns.logbookApi.addEarlierSeasons(IMPORTABLE_RESULT_COUNT);
  const sqlConnection = openDatabaseAsync('pacelane-dev.db').then(createFaultySqlConnection);
  const services: AppServices = {
    ...standIns,
    openSqlConnection: () => sqlConnection,
    createUuid: randomUUID,
    device: deviceInfo,
    lifecycle: appLifecycle,
  };

  async function loadEnvironment(): Promise<DevEnvironment> {
    const runtime = await loadAppRuntime(services);
    void saveInitialSamples(runtime, persistentEntries);
    return {
      standIns,
      runtime,
      router,
      dimensions: Dimensions,
      sqlConnection: await sqlConnection,
    };
  }

  return { services, environment: loadEnvironment() };
}
