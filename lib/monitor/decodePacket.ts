import { convertToNewtons } from '@/lib/monitor/forceCurve';
import { CHARACTERISTIC_IDS } from '@/lib/monitor/uuids';
import { DurationType, WorkoutState } from '@/types/monitorEnums';
import type { MonitorPacket } from '@/types/monitorPackets';
import type { PieceTarget } from '@/types/plan';

/** Reads an unsigned little-endian integer. */
type ReadField = (offset: number, byteCount: number) => number;

interface PacketLayout {
  /** The length on the oldest firmware. Later versions append bytes. */
  minLength: number;
  decode(read: ReadField, length: number): MonitorPacket;
}

function decodeHeartRate(value: number): number | null {
  return value === 0 || value === 0xff ? null : value;
}

function decodePace(value: number): number | null {
  return value === 0 || value === 0xffff ? null : value / 100;
}

function decodeTarget(duration: number, durationType: DurationType): PieceTarget | null {
  if (duration === 0) return null;
  if (durationType === DurationType.Time) return { type: 'time', targetValue: duration / 100 };
  if (durationType === DurationType.Distance) return { type: 'distance', targetValue: duration };
  return null;
}

const LAYOUTS: Record<string, PacketLayout | undefined> = {
  [CHARACTERISTIC_IDS.status]: {
    minLength: 19,
    decode: (read) => ({
      kind: 'status',
      elapsedS: read(0, 3) / 100,
      distanceM: read(3, 3) / 10,
      workoutType: read(6, 1),
      workoutState: read(8, 1),
      isRowing: read(9, 1) === 1,
      strokeState: read(10, 1),
      target: decodeTarget(read(14, 3), read(17, 1)),
      dragFactor: read(18, 1) || null,
    }),
  },
  [CHARACTERISTIC_IDS.paceStatus]: {
    minLength: 16,
    decode: (read, length) => ({
      kind: 'paceStatus',
      elapsedS: read(0, 3) / 100,
      rate: read(5, 1),
      hr: decodeHeartRate(read(6, 1)),
      pace: decodePace(read(7, 2)),
      avgPace: decodePace(read(9, 2)),
      restDistanceM: read(11, 2),
      restRemainingS: read(13, 3) / 100,
      machineType: length > 16 ? read(16, 1) : null,
    }),
  },
  [CHARACTERISTIC_IDS.intervalStatus]: {
    minLength: 20,
    decode: (read) => ({
      kind: 'intervalStatus',
      elapsedS: read(0, 3) / 100,
      intervalCount: read(3, 1),
      calories: read(6, 2),
      // Documented in tenths of a second, but monitors send hundredths.
      lastSplitDurationS: read(14, 3) / 100,
      lastSplitDistanceM: read(17, 3),
    }),
  },
  [CHARACTERISTIC_IDS.stroke]: {
    minLength: 20,
    decode: (read) => ({
      kind: 'stroke',
      elapsedS: read(0, 3) / 100,
      distanceM: read(3, 3) / 10,
      driveLengthM: read(6, 1) / 100,
      driveTimeS: read(7, 1) / 100,
      peakForceN: convertToNewtons(read(12, 2) / 10),
      strokeCount: read(18, 2),
    }),
  },
  [CHARACTERISTIC_IDS.strokePower]: {
    minLength: 15,
    decode: (read) => ({
      kind: 'strokePower',
      watts: read(3, 2),
      caloriesPerHour: read(5, 2),
      strokeCount: read(7, 2),
    }),
  },
  [CHARACTERISTIC_IDS.split]: {
    minLength: 18,
    decode: (read) => ({
      kind: 'split',
      elapsedS: read(0, 3) / 100,
      distanceM: read(3, 3) / 10,
      splitDurationS: read(6, 3) / 10,
      splitDistanceM: read(9, 3),
      restDurationS: read(12, 2),
      restDistanceM: read(14, 2),
      intervalType: read(16, 1),
      splitNumber: read(17, 1),
    }),
  },
  [CHARACTERISTIC_IDS.splitAverages]: {
    minLength: 18,
    decode: (read) => ({
      kind: 'splitAverages',
      rate: read(3, 1),
      hr: decodeHeartRate(read(4, 1)),
      splitNumber: read(17, 1),
    }),
  },
  [CHARACTERISTIC_IDS.summary]: {
    minLength: 20,
    decode: (read) => ({
      kind: 'summary',
      durationS: read(4, 3) / 100,
      distanceM: read(7, 3) / 10,
      dragFactor: read(15, 1) || null,
    }),
  },
  [CHARACTERISTIC_IDS.summaryDetails]: {
    minLength: 19,
    decode: (read) => ({
      kind: 'summaryDetails',
      splitCount: read(7, 1),
      calories: read(8, 2),
      restDistanceM: read(12, 3),
    }),
  },
};

/** Null for a short or malformed notification, and for a characteristic without a fixed layout. */
export function decodePacket(characteristicId: string, bytes: Uint8Array): MonitorPacket | null {
  const layout = LAYOUTS[characteristicId];
  if (layout === undefined || bytes.length < layout.minLength) return null;

  const packet = layout.decode((offset, byteCount) => {
    let value = 0;
    for (let index = byteCount - 1; index >= 0; index -= 1) {
      value = value * 256 + bytes[offset + index];
    }
    return value;
  }, bytes.length);
  // An undefined workout state would end the workout in progress.
  return packet.kind === 'status' && packet.workoutState > WorkoutState.Rearm ? null : packet;
}
