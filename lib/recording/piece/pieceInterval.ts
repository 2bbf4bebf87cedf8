import {
  type Counters,
  MAX_SAMPLE_STEP,
  type StatusSample,
} from '@/lib/recording/samples/statusSample';
import type { IntervalStatusPacket, SplitPacket } from '@/types/monitorPackets';
import type { PieceTarget } from '@/types/plan';
import { roundToDecimals, truncateToTenth } from '@/utils/math';
import { getTargetFraction } from '@/utils/pieceTarget';

/** A pace of 0:50, well beyond the world record. */
export const MAX_SPEED_M_PER_S = 10;

/** A result is rounded, and the last sample of the work can overshoot it. */
const RESULT_TOLERANCE_M = 3;

export interface Totals {
  durationS: number;
  distanceM: number;
  calories: number;
  restDurationS: number;
  restDistanceM: number;
}

export const ZERO_TOTALS: Totals = {
  durationS: 0,
  distanceM: 0,
  calories: 0,
  restDurationS: 0,
  restDistanceM: 0,
};

/** One interval with its rest. A continuous piece has a single one, which stays `partial`. */
export interface PieceInterval extends Totals {
  target: PieceTarget | null;
  plannedRestS: number;
  /**
   * - `partial`: the last counters seen, because the work goes on or its end was missed.
   * - `calculated`: the complete work, from the status packets.
   * - `reported`: the monitor's split packet, which is final.
   */
  result: 'partial' | 'calculated' | 'reported';
}

type Work = Pick<Totals, 'durationS' | 'distanceM'>;

export function createInterval(target: PieceTarget | null, plannedRestS: number): PieceInterval {
  return { ...ZERO_TOTALS, target, plannedRestS, result: 'partial' };
}

/** 1 at the target, and 0 without one. */
export function getCounterFraction(target: PieceTarget | null, counters: Counters): number {
  if (target === null) return 0;
  return getTargetFraction(target, { durationS: counters.elapsedS, distanceM: counters.distanceM });
}

export function hasReachedTarget({ target, durationS, distanceM }: PieceInterval): boolean {
  return getCounterFraction(target, { elapsedS: durationS, distanceM }) >= 1;
}

export function applyCounters(interval: PieceInterval, counters: Counters): PieceInterval {
  if (interval.result !== 'partial') return interval;
  const scale = 1 / Math.max(1, getCounterFraction(interval.target, counters));
  return {
    ...interval,
    durationS: roundToDecimals(counters.elapsedS * scale, 2),
    distanceM: roundToDecimals(counters.distanceM * scale, 1),
  };
}

/** The monitor updates the last split's time for a distance interval, and its distance otherwise. */
function readLastSplit(
  interval: PieceInterval,
  { type, targetValue }: PieceTarget,
  lastSplit: IntervalStatusPacket,
): Work | null {
  const work =
    type === 'time'
      ? { durationS: targetValue, distanceM: lastSplit.lastSplitDistanceM }
      : { durationS: truncateToTenth(lastSplit.lastSplitDurationS), distanceM: targetValue };
  const addedM = work.distanceM - interval.distanceM;
  const maxAddedM = (work.durationS - interval.durationS) * MAX_SPEED_M_PER_S;
  return addedM >= -RESULT_TOLERANCE_M && addedM <= maxAddedM + RESULT_TOLERANCE_M ? work : null;
}

/** Null if more than one sample is missing, since the result would be a guess. */
function extrapolateWork({ target, durationS, distanceM }: PieceInterval): Work | null {
  const fraction = getCounterFraction(target, { elapsedS: durationS, distanceM });
  if (fraction === 0 || durationS / fraction - durationS > MAX_SAMPLE_STEP.elapsedS) return null;
  return {
    durationS: roundToDecimals(durationS / fraction, 1),
    distanceM: Math.round(distanceM / fraction),
  };
}

/** For an interval whose work has ended. `lastSplit` is null unless it describes this interval. */
export function completeWork(
  interval: PieceInterval,
  lastSplit: IntervalStatusPacket | null,
): PieceInterval {
  if (interval.result !== 'partial' || interval.target === null) return interval;
  const work =
    (lastSplit && readLastSplit(interval, interval.target, lastSplit)) ?? extrapolateWork(interval);
  return work === null ? interval : { ...interval, ...work, result: 'calculated' };
}

/** The elapsed time stops and jumps back in a rest, so the countdown gives the rest's duration. */
export function applyRestSample(interval: PieceInterval, sample: StatusSample): PieceInterval {
  if (interval.result === 'reported' || sample.paceStatus === null) return interval;
  const { restRemainingS, restDistanceM } = sample.paceStatus;
  const plannedRestS = Math.max(interval.plannedRestS, restRemainingS);
  const restDurationS = roundToDecimals(plannedRestS - restRemainingS, 2);
  return { ...interval, plannedRestS, restDurationS, restDistanceM };
}

export function completeRest(interval: PieceInterval): PieceInterval {
  if (interval.result === 'reported') return interval;
  return { ...interval, restDurationS: interval.plannedRestS };
}

export function applyReportedSplit(interval: PieceInterval, packet: SplitPacket): PieceInterval {
  const { splitDurationS, splitDistanceM, restDurationS, restDistanceM } = packet;
  if (splitDurationS === 0 || splitDistanceM < interval.distanceM - RESULT_TOLERANCE_M) {
    return interval;
  }
  return {
    ...interval,
    durationS: splitDurationS,
    distanceM: splitDistanceM,
    restDurationS,
    restDistanceM,
    result: 'reported',
  };
}
