import type { UnitSystem } from '@/types/settings';
import { roundToDecimals } from '@/utils/math';
import { KILOGRAMS_PER_POUND } from '@/utils/units';

export const WEIGHT_SYMBOLS: Record<UnitSystem, string> = { metric: 'kg', imperial: 'lb' };

/** The number alone, to one decimal: (82, 'imperial') → "180.8" */
export function formatWeight(weightKg: number, units: UnitSystem): string {
  return String(roundToDecimals(units === 'metric' ? weightKg : weightKg / KILOGRAMS_PER_POUND, 1));
}
