import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Characteristic } from 'react-native-ble-plx';

import type { BluetoothConnection } from '@/types/bluetooth';

export async function openBluetoothConnection(
  manager: BleManager,
  deviceId: string,
): Promise<BluetoothConnection> {
  // Without a `timeout` option the request never expires on iOS, even while the app is suspended.
  const device = await manager.connectToDevice(deviceId, { autoConnect: false });
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = (
    await Promise.all(services.map((service) => service.characteristics()))
  ).flat();
  const characteristicsByUuid = new Map(
    characteristics.map((characteristic) => [characteristic.uuid.toLowerCase(), characteristic]),
  );

  function getCharacteristic(uuid: string): Characteristic {
    const characteristic = characteristicsByUuid.get(uuid);
    if (characteristic === undefined) {
      throw new Error(`No characteristic with uuid = ${uuid} on deviceId = ${deviceId}`);
    }
    return characteristic;
  }

  return {
    characteristicUuids: [...characteristicsByUuid.keys()],
    async read(uuid) {
      const { value } = await getCharacteristic(uuid).read();
      return toByteArray(value ?? '');
    },
    async write(uuid, bytes) {
      await getCharacteristic(uuid).writeWithResponse(fromByteArray(bytes));
    },
    subscribe(uuid, listener) {
      // The library reports cancellation and disconnection as errors. A subscription that fails
      // for another reason delivers no packets, which the packet timeout detects.
      const subscription = getCharacteristic(uuid).monitor((_error, characteristic) => {
        if (characteristic?.value) listener(toByteArray(characteristic.value));
      });
      return () => subscription.remove();
    },
    subscribeToDisconnect(listener) {
      const subscription = device.onDisconnected(() => listener());
      return () => subscription.remove();
    },
  };
}
