import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createMMKV } from 'react-native-mmkv';

import { appLifecycle } from '@/lib/device/appLifecycle';
import { authBrowser } from '@/lib/device/authBrowser';
import { backgroundRunner } from '@/lib/device/backgroundRunner';
import { createBluetoothAdapter } from '@/lib/device/bluetoothAdapter';
import { clientKeys } from '@/lib/device/clientKeys';
import { deviceInfo } from '@/lib/device/deviceInfo';
import { networkMonitor } from '@/lib/device/networkMonitor';
import { createPlatformServices } from '@/lib/device/platformServices';
import { secureStorage } from '@/lib/device/secureStorage';
import { shareSheet } from '@/lib/device/shareSheet';
import { createStoreBilling } from '@/lib/device/storeBilling';
import { watchConnection } from '@/lib/device/watchConnection';
import type { AppServices } from '@/types/services';

export function createDeviceServices(): AppServices {
  const settingsStorage = createMMKV({ id: 'pacelane' });
  return {
    openSqlConnection: () => openDatabaseAsync('pacelane.db'),
    createUuid: randomUUID,
    device: deviceInfo,
    lifecycle: appLifecycle,
    settingsStorage,
    shareSheet,
    bluetooth: createBluetoothAdapter(),
    billing: createStoreBilling(settingsStorage),
    watchConnection,
    backgroundRunner,
    fetch,
    network: networkMonitor,
    secureStorage,
    authBrowser,
    clientKeys,
    ...createPlatformServices(),
  };
}
