import { mean } from 'd3-array';

import {
  convertPaceToWatts,
  getAveragePace,
  getAverageWatts,
  SMOOTHED_STROKE_COUNT,
} from '@/lib/analysis/pace';
import { getTotals } from '@/lib/recording/piece/remainder';
import type { Recording } from '@/lib/recording/recording';
import { buildIntervalSplit } from '@/lib/recording/results/recordedSplits';
import { getPlannedIntervals, getTargetPace, type WorkoutGoal } from '@/lib/recording/workoutGoal';
import type { LiveInterval, LivePhase, LiveWorkout } from '@/types/live';
import type { WorkoutPlan } from '@/types/plan';

/** The fields of a `LiveWorkout` that do not depend on the link, the storage or a heart rate. */
export type WorkoutProgress = Omit<
  LiveWorkout,
  'hr' | 'heartRateSource' | 'reconnectDeadlineAt' | 'isStorageFailing'
>;

export const NO_EFFORT = {
  pace: null,
  rate: null,
  watts: null,
  smoothedPace: null,
  caloriesPerHour: null,
};

type Effort = Pick<LiveWorkout, keyof typeof NO_EFFORT>;

function createLiveInterval(goal: WorkoutGoal, index: number): LiveInterval {
  const planned = getPlannedIntervals(goal);
  const next = planned[index + 1];
  return {
    index,
    count: planned.length > 0 ? planned.length : null,
    restRemainingS: null,
    lastResult: null,
    next: next === undefined ? null : { ...next, targetPace: getTargetPace(goal, index + 1) },
  };
}

function getLiveInterval(recording: Recording): LiveInterval {
  const { piece, pastParts, currentPart } = recording.remainder;
  const { plannedRestS, restDurationS } = piece.current;
  const lastPart = piece.isResting ? currentPart : pastParts[pastParts.length - 1];
  return {
    ...createLiveInterval(recording.goal, pastParts.length),
    restRemainingS:
      piece.isResting && plannedRestS > 0 ? Math.max(0, plannedRestS - restDurationS) : null,
    lastResult: lastPart?.isKept ? buildIntervalSplit(recording, lastPart) : null,
  };
}

function getEffort({ isRowing, readings, strokeLog, piece }: Recording): Effort {
  if (!isRowing || readings.pace === 0) return NO_EFFORT;

  const hasStroke = strokeLog.sequence.lastStroke?.intervalIndex === piece.pastIntervals.length;
  const strokes = hasStroke ? strokeLog.strokes.slice(-SMOOTHED_STROKE_COUNT) : [];
  const lastStroke = strokes[strokes.length - 1];
  const paces = strokes
    .filter((stroke) => stroke.intervalIndex === lastStroke.intervalIndex && stroke.pace > 0)
    .map((stroke) => stroke.pace);
  return {
    pace: readings.pace,
    rate: readings.rate > 0 ? readings.rate : null,
    watts: lastStroke?.watts || Math.round(convertPaceToWatts(readings.pace)),
    smoothedPace: piece.isResting ? null : (mean(paces) ?? readings.pace),
    caloriesPerHour: strokeLog.lastPower?.caloriesPerHour ?? null,
  };
}

function getPhase({ piece, isRowing }: Recording): LivePhase {
  if (piece.isResting) return 'resting';
  return isRowing ? 'rowing' : 'paused';
}

export function getRecordingProgress(recording: Recording): WorkoutProgress {
  const { goal, piece, statistics } = recording;
  const { strokes } = recording.strokeLog;
  const { durationS, distanceM, calories } = getTotals(recording.remainder);
  const averages = statistics.timeline.getAverages();
  return {
    ...getEffort(recording),
    id: recording.id,
    type: piece.type,
    plan: goal.plan,
    opponent: goal.opponent,
    phase: getPhase(recording),
    isContinued: recording.savedPiece !== null,
    elapsedS: durationS,
    distanceM,
    avgPace: distanceM > 0 ? getAveragePace(distanceM, durationS) : null,
    avgRate: averages.rate,
    avgWatts: distanceM > 0 ? getAverageWatts(distanceM, durationS) : null,
    avgHr: averages.hr,
    maxHr: statistics.maxHr,
    calories,
    dragFactor: recording.sample.status.dragFactor,
    piece: {
      elapsedS: piece.current.durationS,
      distanceM: piece.current.distanceM,
      target: piece.current.target,
      targetPace: getTargetPace(goal, piece.pastIntervals.length),
    },
    interval: piece.type === 'intervals' ? getLiveInterval(recording) : null,
    strokeCount: strokes.length,
    lastStroke: strokes[strokes.length - 1] ?? null,
  };
}

export function getWaitingProgress(
  id: string,
  goal: WorkoutGoal & { plan: WorkoutPlan },
): WorkoutProgress {
  const { plan, opponent } = goal;
  const first = plan.type === 'intervals' ? plan.intervals[0] : plan;
  const target =
    first.type === 'justRow' ? null : { type: first.type, targetValue: first.targetValue };
  return {
    ...NO_EFFORT,
    id,
    type: plan.type,
    plan,
    opponent,
    phase: 'waiting',
    isContinued: false,
    elapsedS: 0,
    distanceM: 0,
    avgPace: null,
    avgRate: null,
    avgWatts: null,
    avgHr: null,
    maxHr: null,
    calories: 0,
    dragFactor: null,
    piece: { elapsedS: 0, distanceM: 0, target, targetPace: getTargetPace(goal, 0) },
    interval: plan.type === 'intervals' ? createLiveInterval(goal, 0) : null,
    strokeCount: 0,
    lastStroke: null,
  };
}
