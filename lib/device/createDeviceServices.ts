import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createMMKV } from 'react-native-mmkv';

import { appLifecycle } from '@/lib/device/appLifecycle';
import { createBluetoothAdapter } from '@/lib/device/bluetoothAdapter';
import { deviceInfo } from '@/lib/device/deviceInfo';
import { shareSheet } from '@/lib/device/shareSheet';
import type { AppServices } from '@/types/services';

export function createDeviceServices(): AppServices {
  return {
    openSqlConnection: () => openDatabaseAsync('pacelane.db'),
    createUuid: randomUUID,
    device: deviceInfo,
    lifecycle: appLifecycle,
    settingsStorage: createMMKV({ id: 'pacelane' }),
    shareSheet,
    bluetooth: createBluetoothAdapter(),
  };
}
