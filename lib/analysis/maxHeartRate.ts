import type { Settings } from '@/types/settings';

const DEFAULT_MAX_HR = 190;
const AGE_FORMULA_BASE_HR = 220;

/** The rower's own figure, else 220 − age, else 190. */
export function getMaxHeartRate({
  maxHr,
  birthYear,
}: Pick<Settings, 'maxHr' | 'birthYear'>): number {
  if (maxHr !== null) return maxHr;
  if (birthYear === null) return DEFAULT_MAX_HR;
  return AGE_FORMULA_BASE_HR - (new Date().getFullYear() - birthYear);
}
