import { getDistanceAtPace, getDurationAtPace } from '@/lib/analysis/pace';
import type { LivePiece } from '@/types/live';
import type { PieceTarget } from '@/types/plan';

const PROJECTION_STEP_S = 1800;

type PiecePosition = Pick<LivePiece, 'elapsedS' | 'distanceM'>;

function getCompletedAmount({ elapsedS, distanceM }: PiecePosition, target: PieceTarget): number {
  return Math.min(target.targetValue, target.type === 'distance' ? distanceM : elapsedS);
}

export function getCompletedFraction(position: PiecePosition, target: PieceTarget): number {
  return getCompletedAmount(position, target) / target.targetValue;
}

/** Rounded up, so that it sums to `target` with the truncated distance or time. */
export function getRemainingTarget(position: PiecePosition, target: PieceTarget): PieceTarget {
  return {
    type: target.type,
    targetValue: Math.ceil(target.targetValue - getCompletedAmount(position, target)),
  };
}

/** Where the piece ends if the remainder is rowed at `pace`. */
export function projectFinish(
  position: PiecePosition,
  target: PieceTarget,
  pace: number,
): PiecePosition {
  const remainder = target.targetValue - getCompletedAmount(position, target);
  return target.type === 'distance'
    ? {
        distanceM: target.targetValue,
        elapsedS: position.elapsedS + getDurationAtPace(remainder, pace),
      }
    : {
        elapsedS: target.targetValue,
        distanceM: position.distanceM + getDistanceAtPace(remainder, pace),
      };
}

/** The piece's own target or, for an open-ended piece, the next half hour. */
export function getProjectionTarget({ target, elapsedS }: LivePiece): PieceTarget {
  const stepCount = Math.floor(elapsedS / PROJECTION_STEP_S) + 1;
  return target ?? { type: 'time', targetValue: stepCount * PROJECTION_STEP_S };
}
