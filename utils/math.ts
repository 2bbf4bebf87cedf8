// Absorbs binary rounding error, as in 104.3 * 10 = 1042.9999999999998.
const ROUNDING_TOLERANCE = 1e-6;

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** The whole number of tenths in `value`. The monitor truncates; it never rounds up. */
export function countTenths(value: number): number {
  return Math.floor((value + ROUNDING_TOLERANCE) * 10);
}

export function truncateToInteger(value: number): number {
  return Math.floor(value + ROUNDING_TOLERANCE);
}

export function truncateToTenth(value: number): number {
  return countTenths(value) / 10;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}
