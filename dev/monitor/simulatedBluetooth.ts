import { DISTANT_MONITOR_ID, listAdvertisements, MONITOR_ID } from '@/dev/monitor/advertisements';
import { type ControlStore, createControlStore } from '@/dev/monitor/controls';
import {
  openSimulatedLink,
  type PacketInterceptor,
  type SimulatedLink,
} from '@/dev/monitor/simulatedLink';
import { createSimulatedMonitor, type SimulatedMonitor } from '@/dev/monitor/simulatedMonitor';
import type { BluetoothAdapter, BluetoothConnection } from '@/types/bluetooth';

const ADVERTISING_INTERVAL_MS = 250;

export interface SimulatedBluetooth extends BluetoothAdapter {
  store: ControlStore;
  monitor: SimulatedMonitor;
  /** Drops every link once. The app can reconnect at once unless `isInRange` is false. */
  dropLinks(): void;
  setPacketInterceptor(interceptor: PacketInterceptor | null): void;
  dispose(): void;
}

interface ConnectRequest {
  isDelayed: boolean;
  resolve(connection: BluetoothConnection): void;
  reject(error: Error): void;
}

export function createSimulatedBluetooth(): SimulatedBluetooth {
  const store = createControlStore();
  const monitor = createSimulatedMonitor(store);
  // A second machine with a weak signal. It shares the controls.
  const distantMonitor = createSimulatedMonitor(store);
  const monitorsById = new Map([
    [MONITOR_ID, monitor],
    [DISTANT_MONITOR_ID, distantMonitor],
  ]);
  const linksById = new Map<string, SimulatedLink>();
  const requestsById = new Map<string, ConnectRequest>();
  let packetInterceptor: PacketInterceptor | null = null;

  const interceptPacket: PacketInterceptor = (packet, deliver) =>
    packetInterceptor === null ? deliver(packet) : packetInterceptor(packet, deliver);

  function dropLinks(): void {
    const links = [...linksById.values()];
    linksById.clear();
    links.forEach((link) => link.drop());
  }

  function closeDevice(deviceId: string): void {
    linksById.get(deviceId)?.close();
    linksById.delete(deviceId);
    requestsById
      .get(deviceId)
      ?.reject(new Error(`The connection to ${deviceId} failed or was cancelled`));
    requestsById.delete(deviceId);
  }

  function settleRequests(): void {
    const { bluetoothState, failsToConnect, isInRange } = store.getState();
    for (const [deviceId, request] of requestsById) {
      const requestedMonitor = monitorsById.get(deviceId);
      if (request.isDelayed) continue;
      if (bluetoothState !== 'poweredOn' || failsToConnect) {
        closeDevice(deviceId);
      } else if (isInRange && requestedMonitor !== undefined) {
        const link = openSimulatedLink(requestedMonitor, store, interceptPacket);
        linksById.set(deviceId, link);
        requestsById.delete(deviceId);
        request.resolve(link.connection);
      }
    }
  }

  function connect(deviceId: string): Promise<BluetoothConnection> {
    closeDevice(deviceId);
    return new Promise((resolve, reject) => {
      const { connectDelayMs } = store.getState();
      const request = { isDelayed: connectDelayMs > 0, resolve, reject };
      requestsById.set(deviceId, request);
      settleRequests();
      if (!request.isDelayed) return;
      setTimeout(() => {
        request.isDelayed = false;
        settleRequests();
      }, connectDelayMs);
    });
  }

  store.subscribe(({ bluetoothState, isInRange }) => {
    if (bluetoothState !== 'poweredOn' || !isInRange) dropLinks();
    settleRequests();
  });

  return {
    store,
    monitor,
    dropLinks,
    connect,
    disconnect: async (deviceId) => closeDevice(deviceId),
    requestPermission: async () => undefined,
    getState: async () => store.getState().bluetoothState,
    subscribeToStateChange: (listener) =>
      store.subscribe((controls, previousControls) => {
        if (controls.bluetoothState !== previousControls.bluetoothState) listener();
      }),
    // Stands for the rower correcting the setting and returning to the app.
    openSystemSettings: async () => store.setState({ bluetoothState: 'poweredOn' }),
    startScan(onAdvertisement, onError) {
      const timer = setInterval(() => {
        const controls = store.getState();
        if (controls.bluetoothState !== 'poweredOn') {
          clearInterval(timer);
          onError(new Error(`Cannot scan while bluetoothState is ${controls.bluetoothState}`));
          return;
        }
        // A connected monitor stops advertising.
        for (const advertisement of listAdvertisements(controls)) {
          if (!linksById.has(advertisement.deviceId)) onAdvertisement(advertisement);
        }
      }, ADVERTISING_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    setPacketInterceptor(interceptor) {
      packetInterceptor = interceptor;
    },
    dispose: () => monitorsById.forEach((simulatedMonitor) => simulatedMonitor.dispose()),
  };
}
