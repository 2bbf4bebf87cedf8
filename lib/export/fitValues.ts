import { clamp } from '@/utils/math';

// In each integer type, the next value up means "invalid".
const MAX_UINT8 = 0xfe;
const MAX_UINT16 = 0xfffe;

const DISTANCE_SCALE = 100;
const DURATION_SCALE = 1000;
const SPEED_SCALE = 1000;

type Measurement = number | null | undefined;

/** The writer multiplies by `scale` and truncates, so adding half a unit makes it round. */
function addHalfUnit(value: number, scale: number): number {
  return value + 0.5 / scale;
}

export function toFitDistance(distanceM: number): number {
  return addHalfUnit(distanceM, DISTANCE_SCALE);
}

export function toFitDuration(durationS: number): number {
  return addHalfUnit(durationS, DURATION_SCALE);
}

export function toFitSpeed(distanceM: number, durationS: number): number {
  const speedMPerS = durationS > 0 ? distanceM / durationS : 0;
  return addHalfUnit(Math.min(speedMPerS, MAX_UINT16 / SPEED_SCALE), SPEED_SCALE);
}

/** Returns undefined for a missing measurement, so that the writer leaves its field out. */
function toOptionalInteger(value: Measurement, maximum: number): number | undefined {
  return value ? clamp(Math.round(value), 0, maximum) : undefined;
}

export function toFitUint8(value: Measurement): number | undefined {
  return toOptionalInteger(value, MAX_UINT8);
}

export function toFitUint16(value: Measurement): number | undefined {
  return toOptionalInteger(value, MAX_UINT16);
}
