import { CHARACTERISTIC_IDS, getMonitorUuid } from '@/lib/monitor/uuids';
import type { BluetoothAdapter, BluetoothConnection } from '@/types/bluetooth';
import type { CaptureEvent, MonitorIdentity } from '@/types/monitor';
import { createEmitter } from '@/utils/emitter';
import { decodeHex } from '@/utils/hex';

export const CAPTURED_MONITOR: MonitorIdentity = { id: 'captured-pm5', name: 'PM5 capture' };

interface CapturePlayer extends BluetoothAdapter {
  /** Delivers every event and then drops the link. `wait` lets real or virtual time pass. */
  play(wait: (durationMs: number) => Promise<unknown>): Promise<void>;
}

/** A monitor that sends the notifications of `events` and ignores what is written to it. */
export function createCapturePlayer(events: readonly CaptureEvent[]): CapturePlayer {
  const notifications = createEmitter<{ uuid: string; bytes: Uint8Array }>();
  const disconnects = createEmitter();
  const characteristicIds = new Set<string>([CHARACTERISTIC_IDS.status]);
  for (const event of events) if ('hex' in event) characteristicIds.add(event.characteristic);
  let isInRange = true;
  let pendingConnect: { resolve(): void; reject(error: Error): void } | null = null;

  const connection: BluetoothConnection = {
    characteristicUuids: [...characteristicIds].map(getMonitorUuid),
    read: (uuid) => Promise.reject(new Error(`A capture holds no value to read for ${uuid}`)),
    write: async () => undefined,
    subscribe: (subscribedUuid, listener) =>
      notifications.subscribe(({ uuid, bytes }) => {
        if (uuid === subscribedUuid) listener(bytes);
      }),
    subscribeToDisconnect: disconnects.subscribe,
  };

  function dropLink(): void {
    isInRange = false;
    disconnects.emit();
  }

  const play: CapturePlayer['play'] = async (wait) => {
    let timeMs = events[0]?.timeMs ?? 0;
    await wait(0);
    for (const event of events) {
      if (event.timeMs > timeMs) await wait(event.timeMs - timeMs);
      timeMs = event.timeMs;
      if (event.direction === 'disconnect') {
        dropLink();
      } else if (!isInRange) {
        // Any other event implies a link, also when its `connect` line was cut out.
        isInRange = true;
        pendingConnect?.resolve();
        await wait(0);
      }
      if (event.direction === 'notify') {
        notifications.emit({
          uuid: getMonitorUuid(event.characteristic),
          bytes: decodeHex(event.hex),
        });
      }
    }
    dropLink();
  };

  return {
    play,
    requestPermission: async () => undefined,
    getState: async () => 'poweredOn',
    subscribeToStateChange: () => () => undefined,
    openSystemSettings: async () => undefined,
    startScan(onAdvertisement) {
      const { id, name } = CAPTURED_MONITOR;
      onAdvertisement({ deviceId: id, name, serviceUuids: [], rssiDbm: null });
      return () => undefined;
    },
    async connect() {
      if (!isInRange) {
        await new Promise<void>((resolve, reject) => (pendingConnect = { resolve, reject }));
      }
      return connection;
    },
    disconnect: async () => pendingConnect?.reject(new Error('The connection was cancelled')),
  };
}
