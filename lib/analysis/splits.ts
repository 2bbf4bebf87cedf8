import type { PieceTarget } from '@/types/plan';
import { clamp } from '@/utils/math';

const DEFAULT_SPLIT_COUNT = 5;

/** The monitor's limits, in metres for `distance` and seconds for `time`. */
const SPLIT_LENGTH_RANGES = {
  distance: { minimum: 100, maximum: 60_000 },
  time: { minimum: 20, maximum: 5400 },
};

const SPLIT_DISTANCE_BY_TARGET_M: Record<number, number | undefined> = { 2000: 500, 42_195: 2000 };

/** The monitor's default split length for `target`, in the whole units of `targetValue`. */
export function getDefaultSplitLength({ type, targetValue }: PieceTarget): number {
  const standardLength = type === 'distance' ? SPLIT_DISTANCE_BY_TARGET_M[targetValue] : undefined;
  const { minimum, maximum } = SPLIT_LENGTH_RANGES[type];
  return standardLength ?? clamp(Math.ceil(targetValue / DEFAULT_SPLIT_COUNT), minimum, maximum);
}

/** The monitor starts a Just Row with 5:00 splits, and doubles them at 35 and 70 minutes. */
export function getJustRowSplitDurationS(durationS: number): number {
  if (durationS > 70 * 60) return 1200;
  return durationS > 35 * 60 ? 600 : 300;
}
