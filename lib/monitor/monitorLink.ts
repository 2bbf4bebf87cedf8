import { createCsafeChannel, type CsafeChannel } from '@/lib/monitor/csafe/channel';
import { createForcePoller } from '@/lib/monitor/csafe/forcePoller';
import { decodePacket } from '@/lib/monitor/decodePacket';
import { createForceCurveAssembler } from '@/lib/monitor/forceCurve';
import type { MonitorLog } from '@/lib/monitor/monitorLog';
import { startPacketTimeout } from '@/lib/monitor/packetTimeout';
import { CHARACTERISTIC_IDS as IDS, getMonitorUuid } from '@/lib/monitor/uuids';
import type { BluetoothConnection } from '@/types/bluetooth';
import type { MonitorPacket, StatusPacket } from '@/types/monitorPackets';
import type { Unsubscribe } from '@/types/services';
import { createEmitter } from '@/utils/emitter';

// Subscriptions take effect in this order. `paceStatus` precedes `status`, so that the first
// status sample includes the machine type.
const NOTIFYING_IDS = [
  IDS.csafeResponse,
  IDS.paceStatus,
  IDS.intervalStatus,
  IDS.status,
  IDS.stroke,
  IDS.strokePower,
  IDS.split,
  IDS.splitAverages,
  IDS.summary,
  IDS.summaryDetails,
  IDS.forceCurve,
];
const SAMPLE_EVERY_500_MS = 1;

interface MonitorLinkOptions {
  connection: BluetoothConnection;
  log: MonitorLog;
  onPacket(packet: MonitorPacket): void;
  /** Called when the connection drops or stays silent. The caller then closes the link. */
  onLost(): void;
}

/** The PM5 protocol on one Bluetooth connection. */
export interface MonitorLink {
  /** Aborts when the link closes. */
  signal: AbortSignal;
  sendRequest: CsafeChannel['sendRequest'];
  subscribeToStatus(listener: (status: StatusPacket) => void): Unsubscribe;
  close(): void;
}

export function hasCharacteristic(connection: BluetoothConnection, id: string): boolean {
  return connection.characteristicUuids.includes(getMonitorUuid(id));
}

export function openMonitorLink({
  connection,
  log,
  onPacket,
  onLost,
}: MonitorLinkOptions): MonitorLink {
  const abortController = new AbortController();
  const { signal } = abortController;
  const statuses = createEmitter<StatusPacket>();
  const channel = createCsafeChannel((chunk) => writeBytes(IDS.csafeRequest, chunk), signal);
  const assembleForceCurve = createForceCurveAssembler();
  const packetTimeout = startPacketTimeout(onLost);

  function writeBytes(id: string, bytes: Uint8Array): Promise<void> {
    log.append({ direction: 'write', characteristic: id, bytes });
    return connection.write(getMonitorUuid(id), bytes);
  }

  function emitForceCurve(forcesN: number[] | null): void {
    if (forcesN !== null) onPacket({ kind: 'forceCurve', forcesN });
  }

  function handleNotification(id: string, bytes: Uint8Array): void {
    if (signal.aborted) return;
    packetTimeout.recordPacket();
    log.append({ direction: 'notify', characteristic: id, bytes });
    if (id === IDS.csafeResponse) return channel.receiveChunk(bytes);
    if (id === IDS.forceCurve) return emitForceCurve(assembleForceCurve(bytes));

    const packet = decodePacket(id, bytes);
    if (packet?.kind === 'status') statuses.emit(packet);
    if (packet !== null) onPacket(packet);
  }

  const canPoll = [IDS.csafeRequest, IDS.csafeResponse].every((id) =>
    hasCharacteristic(connection, id),
  );
  if (canPoll && !hasCharacteristic(connection, IDS.forceCurve)) {
    const updateStrokeState = createForcePoller(channel, emitForceCurve);
    statuses.subscribe(({ strokeState }) => updateStrokeState(strokeState));
  }

  const unsubscribes = [
    connection.subscribeToDisconnect(onLost),
    ...NOTIFYING_IDS.filter((id) => hasCharacteristic(connection, id)).map((id) =>
      connection.subscribe(getMonitorUuid(id), (bytes) => handleNotification(id, bytes)),
    ),
  ];
  // Another app may have changed the rate. Any rate records correctly, so a failure is ignored.
  if (hasCharacteristic(connection, IDS.sampleRate)) {
    writeBytes(IDS.sampleRate, Uint8Array.of(SAMPLE_EVERY_500_MS)).catch(() => undefined);
  }

  return {
    signal,
    sendRequest: channel.sendRequest,
    subscribeToStatus: statuses.subscribe,
    close() {
      abortController.abort();
      packetTimeout.cancel();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
