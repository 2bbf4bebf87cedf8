import { getAveragePace } from '@/lib/analysis/pace';
import { getPaceDifferenceS, isBehindTarget, locatePaceBoat } from '@/lib/analysis/paceBoat';
import {
  getProjectionTarget,
  getRemainingTarget,
  projectFinish,
} from '@/lib/analysis/pieceProgress';
import type { ColorToken } from '@/lib/theme/tokens';
import type { LiveWorkout } from '@/types/live';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  formatMeters,
  formatPace,
  NO_VALUE,
} from '@/utils/format';
import { formatPaceDifference } from '@/utils/formatPaceDifference';
import { formatPieceTarget } from '@/utils/formatWorkout';

export interface LiveStat {
  value: string;
  label: string;
  /** The figure is sized for this text, so that its size does not change with `value`. */
  longestValue: string;
  color?: ColorToken;
}

export function createIntegerStat(value: number | null, label: string): LiveStat {
  return { value: value === null ? NO_VALUE : formatInteger(value), label, longestValue: '000' };
}

export function createPaceStat(pace: number | null, label: string): LiveStat {
  return { value: formatPace(pace), label, longestValue: '10:00.0' };
}

export function getSplitColor(workout: LiveWorkout): ColorToken {
  return isBehindTarget(workout) ? 'pace-behind' : 'foreground';
}

/** Seconds by which the smoothed pace is slower than the target. Null when either is missing. */
export function getTargetDifferenceS({
  smoothedPace,
  piece,
  opponent,
}: LiveWorkout): number | null {
  const paceBoat = locatePaceBoat(piece, opponent);
  return paceBoat === null || smoothedPace === null
    ? null
    : getPaceDifferenceS(smoothedPace, paceBoat.pace);
}

/** When the figure is orange, its label says why, so that colour is not the only signal. */
export function getSplitStat(workout: LiveWorkout): LiveStat {
  const differenceS = getTargetDifferenceS(workout) ?? 0;
  return {
    value: workout.pace === null ? NO_VALUE : formatDuration(workout.pace),
    label: differenceS > 0 ? formatPaceDifference(differenceS) : '/500 m',
    longestValue: '10:00',
    color: getSplitColor(workout),
  };
}

export function getRateStat({ rate }: LiveWorkout): LiveStat {
  return createIntegerStat(rate, 'strokes/min');
}

export function getWattsStat({ watts }: LiveWorkout): LiveStat {
  return createIntegerStat(watts, 'watts');
}

export function getHeartRateStat({ hr }: LiveWorkout): LiveStat {
  return { ...createIntegerStat(hr, 'bpm'), color: hr === null ? 'foreground' : 'heart-rate' };
}

/** Like the monitor, the distance and time count the current interval. */
export function getDistanceStat({ piece }: LiveWorkout): LiveStat {
  return { value: formatMeters(piece.distanceM), label: 'metres', longestValue: '42,195' };
}

export function getTimeStat({ piece }: LiveWorkout): LiveStat {
  return { value: formatDuration(piece.elapsedS), label: 'time', longestValue: '9:59:59' };
}

export function getAveragePaceStat({ piece }: LiveWorkout): LiveStat {
  return createPaceStat(getAveragePace(piece.distanceM, piece.elapsedS), 'average split');
}

/** An open-ended piece has no remainder, so it shows its stroke count. */
export function getRemainderStat({ piece, strokeCount }: LiveWorkout): LiveStat {
  if (piece.target === null) return createIntegerStat(strokeCount, 'strokes');
  return {
    value: formatPieceTarget(getRemainingTarget(piece, piece.target)),
    label: 'to go',
    longestValue: '42,195 m',
  };
}

export function formatProjectionLabel({ piece }: LiveWorkout): string {
  return piece.target === null
    ? `at ${formatPieceTarget(getProjectionTarget(piece))}`
    : 'projected';
}

export function getProjectionStat(workout: LiveWorkout): LiveStat {
  const { piece, smoothedPace } = workout;
  const stat = { label: formatProjectionLabel(workout), longestValue: '42,195 m' };
  if (smoothedPace === null) return { ...stat, value: NO_VALUE };

  const target = getProjectionTarget(piece);
  const { elapsedS, distanceM } = projectFinish(piece, target, smoothedPace);
  return {
    ...stat,
    value:
      target.type === 'distance'
        ? formatDuration(Math.round(elapsedS))
        : formatDistance(Math.round(distanceM)),
  };
}
