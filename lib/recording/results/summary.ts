import { sum } from 'd3-array';

import type { Piece } from '@/lib/recording/piece/piece';
import { type PieceInterval, type Totals, ZERO_TOTALS } from '@/lib/recording/piece/pieceInterval';
import type { SummaryDetailsPacket, SummaryPacket } from '@/types/monitorPackets';
import { roundToDecimals } from '@/utils/math';

export interface Summary extends SummaryPacket {
  details: SummaryDetailsPacket | null;
}

interface SummarizedPiece {
  piece: Piece;
  /** The summary minus the sum of the intervals, each of which the monitor rounds. */
  correction: Totals;
}

type WorkField = 'durationS' | 'distanceM';

const WORK_FIELDS: WorkField[] = ['durationS', 'distanceM'];
const FIELD_BY_TARGET_TYPE = { time: 'durationS', distance: 'distanceM' } as const;

/** Seconds or metres, widened by 1 for each interval. A larger difference means another piece. */
const MATCH_TOLERANCE = 10;

function getDifference(
  summary: Summary,
  intervals: readonly PieceInterval[],
  field: WorkField,
): number {
  return summary[field] - sum(intervals, (interval) => interval[field]);
}

/** After a termination, the summary can omit the last interval. */
function includesCurrent({ pastIntervals, current, isResting }: Piece, summary: Summary): boolean {
  if (pastIntervals.length === 0) return true;
  if (summary.details !== null) return summary.details.splitCount > pastIntervals.length;
  // Missed work would be mistaken for the last interval in a comparison of the totals.
  if (pastIntervals.some(({ result }) => result === 'partial')) {
    return isResting || current.result !== 'partial';
  }
  return getDifference(summary, pastIntervals, 'durationS') > current.durationS / 2;
}

/** The estimated seconds that were not seen. An interval without a target counts as an average one. */
function estimateMissedS(interval: PieceInterval, summary: Summary, intervalCount: number): number {
  const { target } = interval;
  if (target === null) return Math.max(1, summary.durationS / intervalCount - interval.durationS);
  const field = FIELD_BY_TARGET_TYPE[target.type];
  return Math.max(1, ((target.targetValue - interval[field]) * summary.durationS) / summary[field]);
}

/** Completes each missed interval to its target, and shares out what is still unaccounted for. */
function fillMissedIntervals(
  intervals: readonly PieceInterval[],
  missedIntervals: readonly PieceInterval[],
  summary: Summary,
): PieceInterval[] {
  const filled = intervals.map((interval) => ({ ...interval }));
  for (const field of WORK_FIELDS) {
    const weights = intervals.map((interval, index) => {
      const { target } = interval;
      if (!missedIntervals.includes(interval)) return 0;
      if (target === null || FIELD_BY_TARGET_TYPE[target.type] !== field) {
        return estimateMissedS(interval, summary, intervals.length);
      }
      filled[index][field] = target.targetValue;
      return 0;
    });
    const amountPerWeight = Math.max(0, getDifference(summary, filled, field)) / sum(weights);
    for (const [index, weight] of weights.entries()) {
      if (weight === 0) continue;
      filled[index][field] = roundToDecimals(filled[index][field] + weight * amountPerWeight, 1);
    }
  }
  // With a single unknown, the remainder of the summary is that interval's exact result.
  const unknownIntervals = filled.filter(({ result }) => result === 'partial');
  if (unknownIntervals.length === 1) unknownIntervals[0].result = 'calculated';
  return filled;
}

/** With no interval missed, only the last can be `partial`, and it takes the whole difference. */
function correctUnfinishedInterval(
  intervals: readonly PieceInterval[],
  summary: Summary,
): PieceInterval[] {
  return intervals.map((interval) => {
    if (interval.result !== 'partial') return interval;
    const [durationS, distanceM] = WORK_FIELDS.map((field) =>
      roundToDecimals(interval[field] + getDifference(summary, intervals, field), 2),
    );
    return { ...interval, durationS, distanceM };
  });
}

function matchesIntervals(
  summary: Summary,
  intervals: readonly PieceInterval[],
  hasMissedWork: boolean,
): boolean {
  const tolerance = MATCH_TOLERANCE + intervals.length;
  return WORK_FIELDS.every((field) => {
    const difference = getDifference(summary, intervals, field);
    return (
      summary[field] > 0 && difference >= -tolerance && (hasMissedWork || difference <= tolerance)
    );
  });
}

/**
 * Null if `summary` is empty or belongs to another piece: the monitor repeats a summary after a
 * minute, when the next piece may have begun.
 */
export function applySummary(piece: Piece, summary: Summary): SummarizedPiece | null {
  const { pastIntervals, current } = piece;
  const covered = includesCurrent(piece, summary) ? [...pastIntervals, current] : pastIntervals;
  const missed = covered.filter(
    (interval) => interval.result === 'partial' && (interval !== current || piece.isResting),
  );
  if (!matchesIntervals(summary, covered, missed.length > 0)) return null;

  const { details } = summary;
  const filled =
    missed.length > 0
      ? fillMissedIntervals(covered, missed, summary)
      : correctUnfinishedInterval(covered, summary);
  const correction = {
    ...ZERO_TOTALS,
    durationS: getDifference(summary, filled, 'durationS'),
    distanceM: getDifference(summary, filled, 'distanceM'),
  };
  for (const field of ['calories', 'restDistanceM'] as const) {
    if (details !== null && details[field] > 0) {
      correction[field] = details[field] - sum(filled, (interval) => interval[field]);
    }
  }
  return {
    piece: {
      ...piece,
      pastIntervals: filled.slice(0, pastIntervals.length),
      current: filled[pastIntervals.length] ?? current,
    },
    correction,
  };
}
