import type { Unsubscribe } from '@/types/services';

/** `locationOff` occurs on Android 11 and earlier, which scan only while Location is on. */
export type BluetoothState =
  'poweredOn' | 'poweredOff' | 'unauthorized' | 'unsupported' | 'locationOff';

export interface Advertisement {
  deviceId: string;
  name: string | null;
  serviceUuids: string[];
  rssiDbm: number | null;
}

/** An open link. UUIDs are 128-bit and lower case. Callers run one `read` or `write` at a time. */
export interface BluetoothConnection {
  /** Every characteristic that service discovery found. */
  characteristicUuids: readonly string[];
  read(characteristicUuid: string): Promise<Uint8Array>;
  /** Writes at most 20 bytes, with response. */
  write(characteristicUuid: string, bytes: Uint8Array): Promise<void>;
  subscribe(characteristicUuid: string, listener: (bytes: Uint8Array) => void): Unsubscribe;
  /** Calls `listener` when the link is lost, including when Bluetooth is turned off. */
  subscribeToDisconnect(listener: () => void): Unsubscribe;
}

/** On iOS the first call of any method shows the permission prompt. */
export interface BluetoothAdapter {
  /** Prompts if the system still allows it. `getState` then reflects the answer. */
  requestPermission(): Promise<void>;
  getState(): Promise<BluetoothState>;
  /** Calls `listener` when the result of `getState` may have changed. */
  subscribeToStateChange(listener: () => void): Unsubscribe;
  /** Opens the page of the system settings on which `state` can be resolved. */
  openSystemSettings(state: BluetoothState): Promise<void>;
  /** Scans without a service filter until the returned function is called. Devices repeat. */
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /**
   * Connects and discovers services. While the device is out of range, the promise stays pending
   * on iOS and rejects after about 30 s on Android.
   */
  connect(deviceId: string): Promise<BluetoothConnection>;
  /** Closes the link to `deviceId`, or makes its pending `connect` reject. Never rejects. */
  disconnect(deviceId: string): Promise<void>;
}
