import { bisector } from 'd3-array';

import type { Stroke } from '@/types/workout';

export type Position = Pick<Stroke, 't' | 'distanceM'>;
export type PositionAxis = keyof Position;

export const START_POSITION: Position = { t: 0, distanceM: 0 };

/** `rate` and `hr` apply from the previous sample to this one. Null is an unknown value. */
interface TimelineSample extends Position {
  rate: number | null;
  hr: number | null;
}

export interface Averages {
  rate: number | null;
  hr: number | null;
}

interface WeightedSum {
  sum: number;
  durationS: number;
}

interface TimelineEntry extends Position {
  rate: WeightedSum;
  hr: WeightedSum;
}

/** Samples in time order. With cumulative sums, any range is averaged in O(log n). */
export interface Timeline {
  /** Ignores a sample that is not later than the previous one. */
  addSample(sample: TimelineSample): void;
  /** Time-weighted averages in whole units, of the whole timeline by default. */
  getAverages(startS?: number, endS?: number): Averages;
  /** The position at `value` on `axis`. `end` serves as a last sample. */
  findPosition(axis: PositionAxis, value: number, end: Position): Position;
}

export const POSITION_BISECTORS = {
  t: bisector((position: Position) => position.t),
  distanceM: bisector((position: Position) => position.distanceM),
};

const EMPTY_SUM: WeightedSum = { sum: 0, durationS: 0 };

function addWeighted(total: WeightedSum, value: number | null, durationS: number): WeightedSum {
  if (value === null) return total;
  return { sum: total.sum + value * durationS, durationS: total.durationS + durationS };
}

function getMean(start: WeightedSum, end: WeightedSum): number | null {
  const durationS = end.durationS - start.durationS;
  return durationS > 0 ? Math.round((end.sum - start.sum) / durationS) : null;
}

/** The position at `value` on `axis`, on the line through `from` and `to`. */
export function interpolatePosition(
  from: Position,
  to: Position,
  axis: PositionAxis,
  value: number,
): Position {
  const fraction = to[axis] === from[axis] ? 0 : (value - from[axis]) / (to[axis] - from[axis]);
  return {
    t: from.t + fraction * (to.t - from.t),
    distanceM: from.distanceM + fraction * (to.distanceM - from.distanceM),
  };
}

export function createTimeline(start: Position = START_POSITION): Timeline {
  const entries: TimelineEntry[] = [{ ...start, rate: EMPTY_SUM, hr: EMPTY_SUM }];

  /** The index of the last entry at or before `value`. */
  function findIndex(axis: PositionAxis, value: number): number {
    return Math.max(0, POSITION_BISECTORS[axis].right(entries, value) - 1);
  }

  return {
    addSample({ t, distanceM, rate, hr }) {
      const previous = entries[entries.length - 1];
      const durationS = t - previous.t;
      if (durationS <= 0) return;
      entries.push({
        t,
        distanceM,
        rate: addWeighted(previous.rate, rate, durationS),
        hr: addWeighted(previous.hr, hr, durationS),
      });
    },

    getAverages(startS = -Infinity, endS = Infinity) {
      const first = entries[findIndex('t', startS)];
      const last = entries[findIndex('t', endS)];
      return { rate: getMean(first.rate, last.rate), hr: getMean(first.hr, last.hr) };
    },

    findPosition(axis, value, end) {
      const index = findIndex(axis, value);
      return interpolatePosition(entries[index], entries[index + 1] ?? end, axis, value);
    },
  };
}
