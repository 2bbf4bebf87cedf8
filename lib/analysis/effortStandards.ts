import { getAveragePace } from '@/lib/analysis/pace';
import type { BestEffort, EffortKey, EffortStandard } from '@/types/analysis';

function createDistanceStandard(distanceM: number, label: string): EffortStandard {
  return { key: `${distanceM}m`, type: 'distance', targetValue: distanceM, label };
}

function createTimeStandard(durationS: number): EffortStandard {
  return {
    key: `${durationS}s`,
    type: 'time',
    targetValue: durationS,
    label: `${durationS / 60} min`,
  };
}

export const STANDARD_2K = createDistanceStandard(2000, '2k');

export const EFFORT_STANDARDS: readonly EffortStandard[] = [
  createDistanceStandard(500, '500 m'),
  createDistanceStandard(1000, '1k'),
  STANDARD_2K,
  createDistanceStandard(5000, '5k'),
  createDistanceStandard(6000, '6k'),
  createDistanceStandard(10_000, '10k'),
  createDistanceStandard(21_097, 'Half marathon'),
  createDistanceStandard(42_195, 'Marathon'),
  ...[60, 240, 1800, 3600].map(createTimeStandard),
];

export const STANDARDS_BY_KEY: Record<EffortKey, EffortStandard> = Object.fromEntries(
  EFFORT_STANDARDS.map((standard) => [standard.key, standard]),
);

export function getEffortTotals({ key, value }: BestEffort): {
  distanceM: number;
  durationS: number;
} {
  const { type, targetValue } = STANDARDS_BY_KEY[key];
  return type === 'distance'
    ? { distanceM: targetValue, durationS: value }
    : { distanceM: value, durationS: targetValue };
}

/** Metres per second, which ranks distance and time efforts alike. */
export function getEffortSpeed(effort: BestEffort): number {
  const { distanceM, durationS } = getEffortTotals(effort);
  return distanceM / durationS;
}

export function getEffortPace(effort: BestEffort): number {
  const { distanceM, durationS } = getEffortTotals(effort);
  return getAveragePace(distanceM, durationS);
}
