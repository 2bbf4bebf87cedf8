import { EPSILON, type Totals } from '@/dev/monitor/workoutCounters';
import { convertWattsToCaloriesPerHour } from '@/lib/analysis/energy';
import { getAverageWatts, PACE_DISTANCE_M } from '@/lib/analysis/pace';

export const INTERVAL_TYPE_CODES = { time: 0, distance: 1, rest: 2 };
export const DURATION_TYPE_CODES = { time: 0x00, distance: 0x80 };

export interface SimulatedPacket {
  /** The four lower-case hexadecimal digits that vary in the UUID, such as `003d`. */
  characteristicId: string;
  bytes: Uint8Array;
}

/** An unsigned little-endian integer. `value` is truncated. */
export type Field = [byteCount: number, value: number];

export function createPacket(characteristicId: string, fields: Field[]): SimulatedPacket {
  const bytes: number[] = [];
  for (const [byteCount, value] of fields) {
    // Fields are scaled by up to 100, and their floating-point error with them.
    const integer = Math.max(0, Math.floor(value + 100 * EPSILON));
    for (let index = 0; index < byteCount; index += 1) bytes.push((integer >>> (8 * index)) & 0xff);
  }
  return { characteristicId, bytes: new Uint8Array(bytes) };
}

type Averages = Record<'pace' | 'speedMPerS' | 'rate' | 'watts' | 'caloriesPerHour', number>;

export function getAverages({ distanceM, durationS, strokeCount }: Totals): Averages {
  if (distanceM === 0) return { pace: 0, speedMPerS: 0, rate: 0, watts: 0, caloriesPerHour: 0 };
  const watts = getAverageWatts(distanceM, durationS);
  return {
    pace: (durationS * PACE_DISTANCE_M) / distanceM,
    speedMPerS: distanceM / durationS,
    rate: Math.round((strokeCount * 60) / durationS),
    watts,
    caloriesPerHour: convertWattsToCaloriesPerHour(watts),
  };
}
