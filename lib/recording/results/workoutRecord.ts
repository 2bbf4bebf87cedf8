import { getAveragePace, getAverageWatts } from '@/lib/analysis/pace';
import type { Totals } from '@/lib/recording/piece/pieceInterval';
import {
  addTotals,
  getRemainder,
  getTotals,
  listKeptParts,
  type Remainder,
} from '@/lib/recording/piece/remainder';
import type { Recording } from '@/lib/recording/recording';
import { type EndCause, getEndReason } from '@/lib/recording/results/endReason';
import { addMissedDistance } from '@/lib/recording/results/missedDistance';
import { buildSplits } from '@/lib/recording/results/recordedSplits';
import { applySummary, type Summary } from '@/lib/recording/results/summary';
import { getPlannedIntervals, getTargetPace, type WorkoutGoal } from '@/lib/recording/workoutGoal';
import type { PlannedInterval } from '@/types/plan';
import type { Workout, WorkoutRecord } from '@/types/workout';

interface Result {
  remainder: Remainder;
  totals: Totals;
  summary: Summary | null;
}

/** One entry for each split, followed by the planned intervals that were not started. */
function listIntervals(remainder: Remainder, goal: WorkoutGoal): PlannedInterval[] {
  const planned = getPlannedIntervals(goal).map((interval, index) => ({
    ...interval,
    targetPace: getTargetPace(goal, index),
  }));
  const parts = listKeptParts(remainder);
  const started = parts.map(
    ({ interval, intervalIndex }): PlannedInterval =>
      planned[intervalIndex] ?? {
        ...(interval.target ?? { type: 'distance', targetValue: Math.round(interval.distanceM) }),
        restDurationS: Math.round(Math.max(interval.plannedRestS, interval.restDurationS)),
        targetPace: getTargetPace(goal, intervalIndex),
      },
  );
  const nextIndex = (parts[parts.length - 1]?.intervalIndex ?? -1) + 1;
  return [...started, ...planned.slice(nextIndex)];
}

function getUnsummarizedResult(recording: Recording): Result {
  const { hasEnded, paceStatus, piece, savedPiece } = recording;
  // Only at the end of the piece, or a continued workout would add the same metres again.
  const remainder =
    hasEnded && paceStatus?.avgPace
      ? getRemainder(addMissedDistance(piece, paceStatus.avgPace), savedPiece)
      : recording.remainder;
  return { remainder, totals: getTotals(remainder), summary: null };
}

function getSummarizedResult({ piece, savedPiece, results }: Recording): Result | null {
  const summary = results.getSummary(piece);
  const summarized = summary && applySummary(piece, summary);
  if (summarized === null) return null;
  const remainder = getRemainder(summarized.piece, savedPiece);
  const totals = addTotals(getTotals(remainder), summarized.correction);
  // Rounding can leave nothing of a very short continued workout.
  const isEmpty = totals.distanceM === 0 || getTotals(remainder).distanceM === 0;
  return isEmpty ? null : { remainder, totals, summary };
}

function buildWorkout(recording: Recording, { remainder, totals, summary }: Result): Workout {
  const { goal, statistics, clock } = recording;
  const { identity, firstSample } = recording.options;
  const { type, current } = remainder.piece;
  const isIntervals = type === 'intervals';
  const averages = statistics.timeline.getAverages();
  const startedAt = identity.createdAt + clock.startTimeMs - firstSample.receivedTimeMs;
  return {
    ...identity,
    ...totals,
    startedAt,
    endedAt: startedAt + clock.getDurationMs(),
    type,
    targetValue: isIntervals ? null : (current.target?.targetValue ?? null),
    targetPace: isIntervals ? null : getTargetPace(goal, 0),
    intervals: isIntervals ? listIntervals(remainder, goal) : null,
    opponentWorkoutId: goal.opponent?.workout.id ?? null,
    restDurationS: Math.round(totals.restDurationS),
    avgPace: getAveragePace(totals.distanceM, totals.durationS),
    avgRate: averages.rate ?? 0,
    avgWatts: getAverageWatts(totals.distanceM, totals.durationS),
    avgHr: averages.hr,
    maxHr: statistics.maxHr,
    heartRateSource: statistics.heartRateSource,
    dragFactor: summary?.dragFactor ?? statistics.getMedianDragFactor(),
    note: '',
    status: 'recording',
    endReason: null,
    isContinued: recording.savedPiece !== null,
    source: 'recorded',
  };
}

export function hasSummary(recording: Recording): boolean {
  return getSummarizedResult(recording) !== null;
}

export function buildRunningWorkout(recording: Recording): Workout {
  return buildWorkout(recording, getUnsummarizedResult(recording));
}

/** The saved workout with every split, and the strokes that changed since the last write. */
export function takeFinalRecord(recording: Recording, cause: EndCause): WorkoutRecord {
  const result = getSummarizedResult(recording) ?? getUnsummarizedResult(recording);
  const { remainder, summary } = result;
  const endReason = getEndReason({
    cause,
    remainder,
    hasSummary: summary !== null,
    workoutState: recording.sample.status.workoutState,
    plannedIntervalCount: getPlannedIntervals(recording.goal).length,
  });
  recording.strokeLog.updatePositions(remainder, 0);
  return {
    workout: { ...buildWorkout(recording, result), status: 'saved', endReason },
    splits: buildSplits(recording, remainder, true),
    strokes: recording.strokeLog.takeChanges(),
  };
}
