import type { UnsupportedMachine } from '@/types/monitor';
import type { MonitorPacket } from '@/types/monitorPackets';

const UNSUPPORTED_MACHINES: Record<number, UnsupportedMachine | undefined> = {
  64: 'Dyno',
  128: 'SkiErg',
  143: 'SkiErg',
  192: 'BikeErg',
  193: 'BikeErg',
  194: 'BikeErg',
  207: 'BikeErg',
  225: 'SkiErg',
  226: 'BikeErg',
};

export function getUnsupportedMachine(machineType: number | null): UnsupportedMachine | null {
  return machineType === null ? null : (UNSUPPORTED_MACHINES[machineType] ?? null);
}

interface MachineFilterOptions {
  /** False when the monitor has no machine type characteristic to read before subscribing. */
  isMachineVerified: boolean;
  onPacket(packet: MonitorPacket): void;
  onUnsupportedMachine(machine: UnsupportedMachine): void;
}

/**
 * Forwards only the packets of a rowing machine. Each `paceStatus` carries the machine type but
 * follows the `status` that would start a recording, so an unverified monitor's first sample is
 * buffered. A second `status` without a `paceStatus` releases the buffer.
 */
export function createMachineFilter({
  isMachineVerified,
  onPacket,
  onUnsupportedMachine,
}: MachineFilterOptions): (packet: MonitorPacket) => void {
  let buffer: MonitorPacket[] | null = isMachineVerified ? null : [];
  let previousMachine: UnsupportedMachine | null = null;

  return (packet) => {
    if (packet.kind === 'paceStatus') {
      const machine = getUnsupportedMachine(packet.machineType);
      // On a verified rowing machine, a single packet with another type is dropped as malformed.
      const isConfirmed = buffer !== null || machine === previousMachine;
      previousMachine = machine;
      if (machine !== null && isConfirmed) onUnsupportedMachine(machine);
      if (machine !== null) return;
    }
    if (buffer === null) return onPacket(packet);

    const packets = [...buffer, packet];
    const statusCount = packets.filter(({ kind }) => kind === 'status').length;
    buffer = packet.kind === 'paceStatus' || statusCount > 1 ? null : packets;
    if (buffer === null) packets.forEach((bufferedPacket) => onPacket(bufferedPacket));
  };
}
