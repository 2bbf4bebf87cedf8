import { isActiveState } from '@/lib/monitor/workoutState';
import { getCountedIndex, isWorkState } from '@/lib/recording/piece/intervalState';
import type { Piece } from '@/lib/recording/piece/piece';
import { MAX_SPEED_M_PER_S } from '@/lib/recording/piece/pieceInterval';
import {
  getWorkoutType,
  MAX_SAMPLE_STEP,
  type StatusSample,
} from '@/lib/recording/samples/statusSample';
import { WorkoutState } from '@/types/monitorEnums';

/** A smaller fall, in metres or seconds, is the monitor correcting a counter and not a reset. */
const MIN_RESET_SIZE = 1;
/** When the flywheel restarts, the elapsed time can jump back by the 6 s that it had coasted. */
const MAX_CLOCK_CORRECTION_S = 8;
/** A disconnected monitor switches off, and so ends its piece, after a few idle minutes. */
const MAX_UNOBSERVED_PAUSE_S = 30 * 60;

function hasDistanceReset({ counters }: Piece, { status }: StatusSample): boolean {
  return counters.distanceM - status.distanceM >= MIN_RESET_SIZE;
}

function isConsecutive(piece: Piece, sample: StatusSample): boolean {
  return (
    !sample.isAfterSilence &&
    !hasDistanceReset(piece, sample) &&
    sample.status.distanceM - piece.counters.distanceM <= MAX_SAMPLE_STEP.distanceM &&
    Math.abs(sample.status.elapsedS - piece.counters.elapsedS) <= MAX_CLOCK_CORRECTION_S
  );
}

function hasSameType(piece: Piece, sample: StatusSample): boolean {
  const { workoutState } = sample.status;
  const type = getWorkoutType(sample.status);
  // Terminating a workout can change its type to Just Row.
  const isTerminated =
    workoutState === WorkoutState.Terminate || workoutState === WorkoutState.Rearm;
  return type === piece.type || (isTerminated && type === 'justRow');
}

function continuesSinglePiece(piece: Piece, sample: StatusSample): boolean {
  if (isConsecutive(piece, sample)) return true;
  const { target } = piece.current;
  const { status } = sample;
  if (target && status.target && target.targetValue !== status.target.targetValue) return false;

  const addedS = status.elapsedS - piece.counters.elapsedS;
  const addedM = status.distanceM - piece.counters.distanceM;
  const pausedS = (sample.uptimeMs - piece.uptimeMs) / 1000 - addedS;
  // Unchanged counters identify the piece however long ago they were seen.
  if (pausedS > MAX_UNOBSERVED_PAUSE_S && addedM > MAX_SAMPLE_STEP.distanceM) return false;
  return (
    !hasDistanceReset(piece, sample) &&
    addedS > -MIN_RESET_SIZE &&
    addedM <= addedS * MAX_SPEED_M_PER_S + MAX_SAMPLE_STEP.distanceM
  );
}

function locateInterval(piece: Piece, sample: StatusSample): number | null {
  const currentIndex = piece.pastIntervals.length;
  const countedIndex = isConsecutive(piece, sample) ? null : getCountedIndex(sample);
  if (countedIndex !== null && countedIndex !== currentIndex) {
    return countedIndex > currentIndex ? countedIndex : null;
  }

  const { workoutState } = sample.status;
  const hasRestarted =
    hasDistanceReset(piece, sample) || (piece.isResting && isWorkState(workoutState));
  if (!hasRestarted) return currentIndex;
  const isOtherPiece = countedIndex !== null && sample.isAfterSilence;
  return isActiveState(workoutState) && !isOtherPiece ? currentIndex + 1 : null;
}

/** The index of the interval of `piece` that `sample` shows, or null if it shows another piece. */
export function locateSample(piece: Piece, sample: StatusSample): number | null {
  if (sample.monitorId !== piece.monitorId) return null;
  if (sample.status.workoutState === WorkoutState.Waiting) {
    // The final counters outlast a terminated piece by about a second.
    const isFinal = isConsecutive(piece, sample) && sample.status.distanceM > 0;
    return isFinal ? piece.pastIntervals.length : null;
  }
  if (!hasSameType(piece, sample)) return null;
  if (piece.type === 'intervals') return locateInterval(piece, sample);
  return continuesSinglePiece(piece, sample) ? 0 : null;
}

/** The interval index of the first sample seen of a piece. */
export function locateFirstSample(sample: StatusSample): number {
  const { status, isAfterSilence } = sample;
  const isMidPiece = isAfterSilence || status.distanceM > MAX_SAMPLE_STEP.distanceM;
  return isMidPiece && getWorkoutType(status) === 'intervals' ? (getCountedIndex(sample) ?? 0) : 0;
}
