import type { PieceTarget } from '@/types/plan';
import type { Workout } from '@/types/workout';

/** The fraction of `target` that `totals` covers: exactly 1 at the target. */
export function getTargetFraction(
  { type, targetValue }: PieceTarget,
  totals: Pick<Workout, 'distanceM' | 'durationS'>,
): number {
  return (type === 'distance' ? totals.distanceM : totals.durationS) / targetValue;
}
