import { sum } from 'd3-array';

import { getAveragePace } from '@/lib/analysis/pace';
import type { AnalysisInput, Pacing, PacingVerdict } from '@/types/analysis';
import type { Split } from '@/types/workout';
import { clamp, roundToDecimals } from '@/utils/math';

const MAX_EVEN_DIFFERENCE_S = 1;
const MIN_SPLIT_FRACTION = 0.25;

type PacingInput = Pick<AnalysisInput, 'workout' | 'splits'>;

function isRemainder(split: Split, adjacentSplit: Split): boolean {
  return split.durationS < adjacentSplit.durationS * MIN_SPLIT_FRACTION;
}

/**
 * Omits a brief remainder at the end, or at the start of a continued workout. Its pace is mostly
 * rounding error or the flywheel running down.
 */
function listComparableSplits({ workout, splits }: PacingInput): Split[] {
  const rowedSplits = splits.filter((split) => split.distanceM > 0 && split.durationS > 0);
  if (rowedSplits.length < 2) return rowedSplits;
  const [first, second] = rowedSplits;
  const [penultimate, last] = rowedSplits.slice(-2);
  const isLastSplitPlanned = workout.type === 'intervals' && workout.endReason === 'completed';
  if (!isLastSplitPlanned && isRemainder(last, penultimate)) rowedSplits.pop();
  if (workout.isContinued && isRemainder(first, second)) rowedSplits.shift();
  return rowedSplits;
}

function getDurationToDistance(splits: readonly Split[], distanceM: number): number {
  let durationS = 0;
  let remainingM = distanceM;
  for (const split of splits) {
    durationS += split.durationS * clamp(remainingM / split.distanceM, 0, 1);
    remainingM -= split.distanceM;
  }
  return durationS;
}

function getVerdict(firstHalfPace: number, secondHalfPace: number): PacingVerdict {
  const slowdownS = roundToDecimals(secondHalfPace - firstHalfPace, 1);
  if (Math.abs(slowdownS) <= MAX_EVEN_DIFFERENCE_S) return 'even';
  return slowdownS > 0 ? 'fade' : 'negativeSplit';
}

/** Each pace minus their mean, in seconds: positive is slower. */
export function getPaceDeviations(paces: readonly number[]): number[] {
  const meanPace = sum(paces) / paces.length;
  return paces.map((pace) => pace - meanPace);
}

/** Null with fewer than two splits to compare. The halves are of equal distance. */
export function analyzePacing(input: PacingInput): Pacing | null {
  const splits = listComparableSplits(input);
  if (splits.length < 2) return null;

  const splitPaces = splits.map((split) => split.pace);
  const variance =
    sum(getPaceDeviations(splitPaces), (deviationS) => deviationS ** 2) / splits.length;
  const halfDistanceM = sum(splits, (split) => split.distanceM) / 2;
  const firstHalfS = getDurationToDistance(splits, halfDistanceM);
  const secondHalfS = sum(splits, (split) => split.durationS) - firstHalfS;
  const firstHalfPace = getAveragePace(halfDistanceM, firstHalfS);
  const secondHalfPace = getAveragePace(halfDistanceM, secondHalfS);
  return {
    splitPaces,
    standardDeviationS: roundToDecimals(Math.sqrt(variance), 2),
    firstHalfPace,
    secondHalfPace,
    verdict: getVerdict(firstHalfPace, secondHalfPace),
  };
}
