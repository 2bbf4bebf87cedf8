import { hasReachedTarget } from '@/lib/recording/piece/pieceInterval';
import { listKeptParts, type Remainder } from '@/lib/recording/piece/remainder';
import { WorkoutState } from '@/types/monitorEnums';
import type { EndReason } from '@/types/workout';

/** What closed a recording: the monitor, the rower in the app, a lost link or inactivity. */
export type EndCause = 'monitor' | 'stop' | 'disconnected' | 'abandoned';

interface EndState {
  cause: EndCause;
  remainder: Remainder;
  hasSummary: boolean;
  workoutState: WorkoutState;
  /** 0 unless the app sent intervals. */
  plannedIntervalCount: number;
}

function isFinished({ remainder, workoutState, plannedIntervalCount }: EndState): boolean {
  const { type, current, pastIntervals } = remainder.piece;
  if (workoutState === WorkoutState.End) return true;
  const isLastInterval =
    type !== 'intervals' ||
    workoutState === WorkoutState.Logged ||
    pastIntervals.length === plannedIntervalCount - 1;
  return isLastInterval && hasReachedTarget(current);
}

export function getEndReason(endState: EndState): EndReason {
  const { cause, remainder, hasSummary, plannedIntervalCount } = endState;
  const hasMissedWork = remainder.piece.pastIntervals.some(({ result }) => result === 'partial');
  if (!hasSummary && hasMissedWork) return 'disconnected';
  if (isFinished(endState)) return 'completed';
  if (!hasSummary && (cause === 'disconnected' || cause === 'abandoned')) return cause;
  if (remainder.piece.type === 'justRow') return 'completed';

  // Intervals set on the monitor repeat until they are ended, usually during a rest.
  const lastPart = listKeptParts(remainder).pop();
  const isBetweenIntervals = lastPart !== undefined && hasReachedTarget(lastPart.interval);
  return plannedIntervalCount === 0 && isBetweenIntervals ? 'completed' : 'stopped';
}
