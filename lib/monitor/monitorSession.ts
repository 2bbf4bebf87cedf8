import { createMachineFilter, getUnsupportedMachine } from '@/lib/monitor/machineType';
import { hasCharacteristic, type MonitorLink, openMonitorLink } from '@/lib/monitor/monitorLink';
import type { MonitorLog } from '@/lib/monitor/monitorLog';
import { CHARACTERISTIC_IDS, getMonitorUuid } from '@/lib/monitor/uuids';
import { createWorkoutCommands, type WorkoutCommands } from '@/lib/monitor/workoutCommands';
import type { BluetoothAdapter, BluetoothConnection } from '@/types/bluetooth';
import type { UnsupportedMachine } from '@/types/monitor';
import type { MonitorPacket } from '@/types/monitorPackets';
import { withTimeout } from '@/utils/withTimeout';

const READ_TIMEOUT_MS = 5000;

interface MonitorSessionOptions {
  bluetooth: BluetoothAdapter;
  log: MonitorLog;
  monitorId: string;
  /** Resolves when the previous session has disconnected, which would otherwise cancel this one. */
  previousDisconnection: Promise<void>;
  onConnected(commands: WorkoutCommands): void;
  onPacket(packet: MonitorPacket): void;
  /** The attempt failed, or the link was lost after `onConnected`. */
  onFailure(): void;
  onUnsupportedMachine(machine: UnsupportedMachine): void;
}

/** One connection attempt and, if it succeeds, its link. */
export interface MonitorSession {
  /** Cancels the attempt or disconnects. No callback runs afterwards. */
  close(): Promise<void>;
}

/** Null on first-generation monitors, which lack the characteristic. */
async function readMachineType(connection: BluetoothConnection): Promise<number | null> {
  if (!hasCharacteristic(connection, CHARACTERISTIC_IDS.machineType)) return null;
  const uuid = getMonitorUuid(CHARACTERISTIC_IDS.machineType);
  const [machineType = null] = await withTimeout(connection.read(uuid), READ_TIMEOUT_MS);
  return machineType;
}

export function startMonitorSession(options: MonitorSessionOptions): MonitorSession {
  const { bluetooth, log, monitorId, onPacket, onFailure, onUnsupportedMachine } = options;
  let link: MonitorLink | null = null;
  let isClosed = false;

  async function establishLink(): Promise<void> {
    await options.previousDisconnection;
    if (isClosed) return;
    const connection = await bluetooth.connect(monitorId);
    const machineType = await readMachineType(connection);
    if (isClosed) return;

    const machine = getUnsupportedMachine(machineType);
    if (machine !== null) return onUnsupportedMachine(machine);
    if (!hasCharacteristic(connection, CHARACTERISTIC_IDS.status)) return onFailure();

    const isMachineVerified = machineType !== null;
    log.appendConnection(monitorId);
    link = openMonitorLink({
      connection,
      log,
      onPacket: createMachineFilter({ isMachineVerified, onPacket, onUnsupportedMachine }),
      onLost: reportFailure,
    });
    options.onConnected(createWorkoutCommands(link));
  }

  function reportFailure(): void {
    if (!isClosed) onFailure();
  }

  establishLink().catch(reportFailure);

  return {
    close() {
      isClosed = true;
      if (link !== null) log.append({ direction: 'disconnect' });
      link?.close();
      return bluetooth.disconnect(monitorId);
    },
  };
}
