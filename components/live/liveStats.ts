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

/** Seconds by which `pace` is slower than the target. Null when either is missing. */
export function getTargetDifferenceS(
  workout: LiveWorkout,
  pace = workout.smoothedPace,
): number | null {
  const paceBoat = locatePaceBoat(workout.piece, workout.opponent);
  return paceBoat === null || pace === null ? null : getPaceDifferenceS(pace, paceBoat.pace);
}

/** Why the split is orange, so that colour is not the only signal. Null when it is not. */
function describeDeficit(workout: LiveWorkout): string | null {
  const differenceS = getTargetDifferenceS(workout) ?? 0;
  if (differenceS <= 0) return null;
  // The colour follows three strokes, so the latest one may already meet the target.
  const latestDifferenceS = getTargetDifferenceS(workout, workout.pace) ?? 0;
  return latestDifferenceS > 0 ? formatPaceDifference(differenceS) : 'catching up';
}

export function getSplitStat(workout: LiveWorkout): LiveStat {
  return {
    value: workout.pace === null ? NO_VALUE : formatDuration(workout.pace),
    label: describeDeficit(workout) ?? '/500 m',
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
