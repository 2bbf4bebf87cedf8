import { type ControlStore, MACHINE_TYPE_CODES } from '@/dev/monitor/controls';
import { MAX_PACKET_LENGTH } from '@/dev/monitor/csafeResponder';
import type { SimulatedPacket } from '@/dev/monitor/packet';
import type { SimulatedMonitor } from '@/dev/monitor/simulatedMonitor';
import type { BluetoothConnection } from '@/types/bluetooth';
import { createEmitter } from '@/utils/emitter';

const FIRST_GENERATION_IDS = '0021 0022 0031 0032 0033 0034 0035 0036 0037 0038 0039 003a'.split(
  ' ',
);
const CURRENT_GENERATION_IDS = [...FIRST_GENERATION_IDS, '0016', '003d'];

/** Call `deliver` never to drop a packet, twice to repeat it, later to hold it, or with other bytes. */
export type PacketInterceptor = (
  packet: SimulatedPacket,
  deliver: (packet: SimulatedPacket) => void,
) => void;

export interface SimulatedLink {
  connection: BluetoothConnection;
  /** Closes the link as the app does, without a disconnect event. */
  close(): void;
  /** Closes the link and reports the loss to the app. */
  drop(): void;
}

export function expandUuid(shortId: string): string {
  return `ce06${shortId}-43e5-11e4-916c-0800200c9a66`;
}

export function openSimulatedLink(
  monitor: SimulatedMonitor,
  controls: ControlStore,
  interceptPacket: PacketInterceptor,
): SimulatedLink {
  const ids = controls.getState().isFirstGeneration ? FIRST_GENERATION_IDS : CURRENT_GENERATION_IDS;
  const emittersById = new Map(ids.map((id) => [id, createEmitter<Uint8Array>()]));
  const disconnects = createEmitter();
  let isOpen = true;

  function deliverPacket({ characteristicId, bytes }: SimulatedPacket): void {
    if (isOpen) emittersById.get(characteristicId)?.emit(bytes);
  }

  function assertOpen(): void {
    if (!isOpen) throw new Error('The device is not connected');
  }

  function close(): void {
    isOpen = false;
    monitor.setPacketListener(null);
  }

  monitor.setPacketListener((packet) => {
    const isSent = emittersById.has(packet.characteristicId) && !controls.getState().isLinkSilent;
    if (isSent) interceptPacket(packet, deliverPacket);
  });

  const connection: BluetoothConnection = {
    characteristicUuids: ids.map(expandUuid),
    async read(uuid) {
      assertOpen();
      if (uuid !== expandUuid('0016') || !ids.includes('0016')) {
        throw new Error(`Characteristic ${uuid} is not readable`);
      }
      return Uint8Array.of(MACHINE_TYPE_CODES[controls.getState().machineType]);
    },
    async write(uuid, bytes) {
      assertOpen();
      const isCommand = uuid === expandUuid('0021') && bytes.length <= MAX_PACKET_LENGTH;
      const isSampleRate = uuid === expandUuid('0034') && bytes.length === 1;
      if (isCommand) monitor.writeCsafe(bytes);
      else if (!isSampleRate) {
        throw new Error(`Characteristic ${uuid} rejected ${bytes.length} bytes`);
      }
    },
    subscribe(uuid, listener) {
      const emitter = emittersById.get(ids.find((id) => expandUuid(id) === uuid) ?? '');
      if (emitter === undefined) throw new Error(`Characteristic ${uuid} does not exist`);
      return emitter.subscribe(listener);
    },
    subscribeToDisconnect: disconnects.subscribe,
  };

  return {
    connection,
    close,
    drop() {
      close();
      disconnects.emit();
    },
  };
}
