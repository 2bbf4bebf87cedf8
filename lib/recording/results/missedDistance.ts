import { getDurationAtPace } from '@/lib/analysis/pace';
import type { Piece } from '@/lib/recording/piece/piece';
import { roundToDecimals } from '@/utils/math';

/**
 * A distance interval that another one followed has reached its target, so its missed metres are
 * exact. They are timed at `avgPace`. The missed metres of a time interval would be a guess.
 */
export function addMissedDistance(piece: Piece, avgPace: number): Piece {
  const pastIntervals = piece.pastIntervals.map((interval) => {
    const { result, target, distanceM, durationS } = interval;
    if (result !== 'partial' || target?.type !== 'distance') return interval;
    const missedS = getDurationAtPace(target.targetValue - distanceM, avgPace);
    return {
      ...interval,
      distanceM: target.targetValue,
      durationS: roundToDecimals(durationS + missedS, 1),
    };
  });
  return { ...piece, pastIntervals };
}
