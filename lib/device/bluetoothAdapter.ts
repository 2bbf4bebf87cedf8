import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';

import { openBluetoothConnection } from '@/lib/device/bluetoothConnection';
import {
  hasRuntimePermissions,
  openBluetoothSettings,
  requestRuntimePermissions,
} from '@/lib/device/bluetoothPermission';
import type { BluetoothAdapter, BluetoothState } from '@/types/bluetooth';
import { createEmitter } from '@/utils/emitter';
import { withTimeout } from '@/utils/withTimeout';

const STATES: Record<Exclude<State, State.Unknown>, BluetoothState> = {
  [State.PoweredOn]: 'poweredOn',
  [State.PoweredOff]: 'poweredOff',
  [State.Resetting]: 'poweredOff',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
const DISCONNECT_TIMEOUT_MS = 5000;

/** iOS reports `Unknown` until Core Bluetooth has started and its prompt has been answered. */
function waitForKnownState(manager: BleManager): Promise<BluetoothState> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown) return;
      subscription.remove();
      resolve(STATES[state]);
    }, true);
  });
}

export function createBluetoothAdapter(): BluetoothAdapter {
  const stateChanges = createEmitter();
  let manager: BleManager | undefined;
  // Only a failed scan reveals this, so it is cleared whenever the rower may have resolved it.
  let isLocationOff = false;

  // Constructing the manager shows the permission prompt on iOS, so it waits for the first use.
  function getManager(): BleManager {
    if (manager === undefined) {
      // With restoration, iOS relaunches an app that it terminated mid-row. The launch then
      // reconnects by id, so the restored peripherals are not needed.
      manager = new BleManager({
        restoreStateIdentifier: 'monitor',
        restoreStateFunction: () => undefined,
      });
      manager.onStateChange(() => stateChanges.emit());
    }
    return manager;
  }

  return {
    requestPermission() {
      isLocationOff = false;
      return requestRuntimePermissions();
    },
    async getState() {
      if (!(await hasRuntimePermissions())) return 'unauthorized';
      const state = await waitForKnownState(getManager());
      return state === 'poweredOn' && isLocationOff ? 'locationOff' : state;
    },
    subscribeToStateChange: stateChanges.subscribe,
    openSystemSettings(state) {
      isLocationOff = false;
      return openBluetoothSettings(state);
    },
    startScan(onAdvertisement, onError) {
      getManager()
        .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
          if (error?.errorCode === BleErrorCode.LocationServicesDisabled) {
            isLocationOff = true;
            stateChanges.emit();
          } else if (error) {
            onError(error);
          } else if (device) {
            onAdvertisement({
              deviceId: device.id,
              name: device.localName ?? device.name,
              serviceUuids: (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
              // Core Bluetooth reports 127 when it has no reading.
              rssiDbm: device.rssi !== null && device.rssi < 0 ? device.rssi : null,
            });
          }
        })
        .catch(onError);
      return () => void getManager().stopDeviceScan().catch(onError);
    },
    connect: (deviceId) => openBluetoothConnection(getManager(), deviceId),
    async disconnect(deviceId) {
      // The library rejects when the device is already disconnected. On iOS it waits without a
      // limit for the disconnection event, which would block every later connection.
      const disconnection = getManager().cancelDeviceConnection(deviceId);
      await withTimeout(disconnection, DISCONNECT_TIMEOUT_MS).catch(() => undefined);
    },
  };
}
