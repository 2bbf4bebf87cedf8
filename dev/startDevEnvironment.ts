import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { openDatabaseAsync } from 'expo-sqlite';

import { createStandIns } from '@/dev/createStandIns';
import type { DevEnvironment } from '@/dev/devEnvironment';
import { createFaultySqlConnection } from '@/dev/storage/faultySqlConnection';
import { persistentEntries } from '@/dev/storage/persistentEntries';
import { appLifecycle } from '@/lib/device/appLifecycle';
import { deviceInfo } from '@/lib/device/deviceInfo';
import { loadAppRuntime } from '@/lib/runtime/loadAppRuntime';
import type { AppServices } from '@/types/services';

export function startDevEnvironment(): {
  services: AppServices;
  environment: Promise<DevEnvironment>;
} {
  const standIns = createStandIns(deviceInfo.platform, persistentEntries);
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
    return { standIns, runtime, router, sqlConnection: await sqlConnection };
  }

  return { services, environment: loadEnvironment() };
}
