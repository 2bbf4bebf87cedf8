import type { UnitSystem } from '@/types/settings';

export const NEWTONS_PER_POUND_FORCE = 4.448222;
export const KILOGRAMS_PER_POUND = 0.45359237;

export const FORCE_UNITS: Record<UnitSystem, { symbol: string; name: string }> = {
  metric: { symbol: 'N', name: 'newtons' },
  imperial: { symbol: 'lbf', name: 'pounds' },
};

export function convertForce(forceN: number, units: UnitSystem): number {
  return units === 'metric' ? forceN : forceN / NEWTONS_PER_POUND_FORCE;
}
