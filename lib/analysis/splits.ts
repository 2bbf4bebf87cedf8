import { sum } from 'd3-array';

import { getAveragePace, getAverageWatts } from '@/lib/analysis/pace';
import {
  type Averages,
  createTimeline,
  type Position,
  type PositionAxis,
  type Timeline,
} from '@/lib/analysis/timeline';
import type { PieceTarget } from '@/types/plan';
import type { Split, Stroke, Workout } from '@/types/workout';
import { clamp, roundToDecimals } from '@/utils/math';

/** Split boundaries lie at the multiples of `length` on `axis`. */
export interface SplitGrid {
  axis: PositionAxis;
  length: number;
}

export type SplitValues = Omit<Split, 'index'>;

type WorkoutShape = Pick<Workout, 'type' | 'targetValue' | 'distanceM' | 'durationS'>;

/** A shorter remainder is rounding error and not a split. */
const MIN_SPLIT_SIZE: Position = { t: 0.5, distanceM: 1 };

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
function getJustRowSplitDurationS(durationS: number): number {
  if (durationS > 70 * 60) return 1200;
  return durationS > 35 * 60 ? 600 : 300;
}

export function getDefaultSplitGrid(target: PieceTarget | null, durationS: number): SplitGrid {
  if (target === null) return { axis: 't', length: getJustRowSplitDurationS(durationS) };
  return {
    axis: target.type === 'time' ? 't' : 'distanceM',
    length: getDefaultSplitLength(target),
  };
}

export function createSplit(distanceM: number, durationS: number, averages: Averages): SplitValues {
  return {
    distanceM,
    durationS,
    pace: getAveragePace(distanceM, durationS),
    rate: averages.rate ?? 0,
    watts: getAverageWatts(distanceM, durationS),
    avgHr: averages.hr,
    restDistanceM: 0,
    restDurationS: 0,
    isEstimated: false,
  };
}

export function numberSplits(splits: readonly SplitValues[]): Split[] {
  return splits.map((split, index) => ({ ...split, index }));
}

/** Both ends are rounded first, so that consecutive differences add up to the whole. */
function subtractInTenths(end: number, start: number): number {
  return roundToDecimals(Math.max(0, roundToDecimals(end, 1) - roundToDecimals(start, 1)), 1);
}

/** Divides the range from `start` to `end` at the boundaries of `grid`. */
export function divideRange(
  timeline: Timeline,
  { axis, length }: SplitGrid,
  start: Position,
  end: Position,
): SplitValues[] {
  const minimumSize = MIN_SPLIT_SIZE[axis];
  const splits: SplitValues[] = [];
  let from = start;
  while (end[axis] - from[axis] >= minimumSize) {
    const boundary = Math.ceil((from[axis] + minimumSize) / length) * length;
    const to =
      end[axis] - boundary < minimumSize ? end : timeline.findPosition(axis, boundary, end);
    splits.push(
      createSplit(
        subtractInTenths(to.distanceM, from.distanceM),
        subtractInTenths(to.t, from.t),
        timeline.getAverages(from.t, to.t),
      ),
    );
    from = to;
  }
  return splits;
}

/** The splits of a continuous workout: `knownSplits`, then the rest at the default length. */
export function deriveSplits(
  { type, targetValue, distanceM, durationS }: WorkoutShape,
  strokes: readonly Stroke[],
  knownSplits: readonly Split[] = [],
): Split[] {
  const timeline = createTimeline();
  for (const stroke of strokes) timeline.addSample({ ...stroke, rate: stroke.rate || null });

  const hasTarget = (type === 'distance' || type === 'time') && targetValue !== null;
  const grid = getDefaultSplitGrid(hasTarget ? { type, targetValue } : null, durationS);
  const start = {
    t: sum(knownSplits, (split) => split.durationS),
    distanceM: sum(knownSplits, (split) => split.distanceM),
  };
  return numberSplits([
    ...knownSplits,
    ...divideRange(timeline, grid, start, { t: durationS, distanceM }),
  ]);
}
