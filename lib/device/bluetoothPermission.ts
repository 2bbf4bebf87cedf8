import { Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { BluetoothState } from '@/types/bluetooth';

const ANDROID_12_API_LEVEL = 31;

const ANDROID_SETTINGS_ACTIONS: Partial<Record<BluetoothState, string>> = {
  poweredOff: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Empty on iOS, where Core Bluetooth prompts by itself and reports a refusal as its state. */
function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

export async function hasRuntimePermissions(): Promise<boolean> {
  const results = await Promise.all(
    getRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

export async function requestRuntimePermissions(): Promise<void> {
  if (!(await hasRuntimePermissions())) {
    await PermissionsAndroid.requestMultiple(getRuntimePermissions());
  }
}

/** iOS lets an app open only its own page of the settings. */
export function openBluetoothSettings(state: BluetoothState): Promise<void> {
  const action = Platform.OS === 'android' ? ANDROID_SETTINGS_ACTIONS[state] : undefined;
  return action === undefined ? Linking.openSettings() : Linking.sendIntent(action);
}
