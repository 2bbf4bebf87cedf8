import { locatePaceBoat } from '@/lib/analysis/paceBoat';
import { getRemainingTarget } from '@/lib/analysis/pieceProgress';
import type { LiveInterval, LiveWorkout } from '@/types/live';
import type { PlannedInterval } from '@/types/plan';
import { formatDuration, formatPace, joinDetails } from '@/utils/format';
import { formatPieceTarget, WORKOUT_TYPE_LABELS } from '@/utils/formatWorkout';

/** Rounds up, so that "0:00" appears only when the time is over. */
export function formatCountdown(remainingS: number): string {
  return formatDuration(Math.max(0, Math.ceil(remainingS)));
}

/** "2 of 4", or "Interval 2" when the count is unknown. */
function formatIntervalPosition({ index, count }: LiveInterval): string {
  return count === null ? `Interval ${index + 1}` : `${index + 1} of ${count}`;
}

/** "Just row", "2,000 m" or "2 of 4 · 500 m" */
export function formatLiveTitle({ piece, interval }: LiveWorkout): string {
  const title = joinDetails([
    interval && formatIntervalPosition(interval),
    piece.target && formatPieceTarget(piece.target),
  ]);
  return title || WORKOUT_TYPE_LABELS.justRow;
}

/** What remains or, when the workout is not under way, its state. */
export function formatLiveStatus({ phase, piece, interval }: LiveWorkout): string {
  const restRemainingS = interval?.restRemainingS ?? null;
  if (phase === 'waiting') return 'Ready';
  if (phase === 'finished') return 'Finished';
  if (phase === 'resting') {
    return restRemainingS === null ? 'Rest' : `Rest ${formatCountdown(restRemainingS)}`;
  }
  if (piece.target !== null) {
    return `${formatPieceTarget(getRemainingTarget(piece, piece.target))} to go`;
  }
  return phase === 'paused' ? 'Paused' : formatDuration(piece.elapsedS);
}

/** "/500 m · target 2:00.0" */
export function formatSplitCaption({ piece, opponent }: LiveWorkout): string {
  const paceBoat = locatePaceBoat(piece, opponent);
  const referenceName = opponent === null ? 'target' : 'past row';
  return joinDetails(['/500 m', paceBoat && `${referenceName} ${formatPace(paceBoat.pace)}`]);
}

/** "Next: 500 m at 1:50.0" */
export function formatNextInterval(next: PlannedInterval): string {
  const paceText = next.targetPace === null ? '' : ` at ${formatPace(next.targetPace)}`;
  return `Next: ${formatPieceTarget(next)}${paceText}`;
}
