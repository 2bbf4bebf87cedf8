import { max, mean, sum } from 'd3-array';

import { createRandom, type Random, sampleRange } from '@/dev/random';
import {
  createSampleStrokes,
  getRestDistance,
  type SamplePiece,
  type SpeedProfile,
} from '@/dev/samples/sampleStrokes';
import { convertWattsToCaloriesPerHour } from '@/lib/analysis/energy';
import {
  getAveragePace,
  getAverageWatts,
  getDistanceAtPace,
  getDurationAtPace,
} from '@/lib/analysis/pace';
import { createSplit, deriveSplits } from '@/lib/analysis/splits';
import type { Averages } from '@/lib/analysis/timeline';
import type { PieceTarget, WorkoutPlan } from '@/types/plan';
import type { Split, Stroke, Workout, WorkoutRecord } from '@/types/workout';
import { getDeviceUtcOffsetMinutes } from '@/utils/localTime';
import { roundToDecimals } from '@/utils/math';

export interface SampleOptions {
  plan: WorkoutPlan;
  /** The average pace that is rowed, whatever the plan's target. */
  pace: number;
  /** Seeds the id and every random value, so each workout needs its own. */
  startedAt: number;
  profile?: SpeedProfile;
  hasHeartRate?: boolean;
  note?: string;
}

function createSampleUuid(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );
}

function createPiece(
  { type, targetValue }: PieceTarget,
  pace: number,
  restDurationS = 0,
): SamplePiece {
  return type === 'distance'
    ? {
        distanceM: targetValue,
        durationS: roundToDecimals(getDurationAtPace(targetValue, pace), 1),
        restDurationS,
      }
    : {
        distanceM: Math.floor(getDistanceAtPace(targetValue, pace)),
        durationS: targetValue,
        restDurationS,
      };
}

function listPieces(random: Random, plan: WorkoutPlan, pace: number): SamplePiece[] {
  if (plan.type === 'intervals') {
    return plan.intervals.map((interval) =>
      createPiece(interval, pace + sampleRange(random, -1, 1), interval.restDurationS),
    );
  }
  if (plan.type !== 'justRow') return [createPiece(plan, pace)];
  const durationS = roundToDecimals(sampleRange(random, 1150, 1650), 1);
  return [createPiece({ type: 'time', targetValue: durationS }, pace)];
}

function averageWorkStrokes(strokes: readonly Stroke[]): Averages {
  const workStrokes = strokes.filter((stroke) => !stroke.isRest);
  const meanHr = mean(workStrokes, (stroke) => stroke.hr);
  return {
    rate: Math.round(mean(workStrokes, (stroke) => stroke.rate) ?? 0),
    hr: meanHr === undefined ? null : Math.round(meanHr),
  };
}

function createIntervalSplits(pieces: readonly SamplePiece[], strokes: readonly Stroke[]): Split[] {
  return pieces.map((piece, index) => ({
    ...createSplit(
      piece.distanceM,
      piece.durationS,
      averageWorkStrokes(strokes.filter((stroke) => stroke.intervalIndex === index)),
    ),
    index,
    restDurationS: piece.restDurationS,
    restDistanceM: getRestDistance(piece.restDurationS),
  }));
}

/** A completed workout with splits, force curves and heart rate, as the recorder would save it. */
export function createSampleRecord({
  plan,
  pace,
  startedAt,
  profile = 'even',
  hasHeartRate = true,
  note = '',
}: SampleOptions): WorkoutRecord {
  const random = createRandom(Math.floor(startedAt / 1000));
  const id = createSampleUuid(random);
  const pieces = listPieces(random, plan, pace);
  const strokes = createSampleStrokes(random, pieces, profile).map((stroke) =>
    hasHeartRate ? stroke : { ...stroke, hr: null },
  );
  const distanceM = sum(pieces, (piece) => piece.distanceM);
  const durationS = roundToDecimals(
    sum(pieces, (piece) => piece.durationS),
    1,
  );
  const restDurationS = sum(pieces, (piece) => piece.restDurationS);
  const avgWatts = getAverageWatts(distanceM, durationS);
  const { rate, hr } = averageWorkStrokes(strokes);
  const workout: Workout = {
    id,
    startedAt,
    endedAt: startedAt + Math.round((durationS + restDurationS) * 1000),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(startedAt),
    type: plan.type,
    targetValue: 'targetValue' in plan ? plan.targetValue : null,
    targetPace: plan.type === 'intervals' ? null : plan.targetPace,
    intervals: plan.type === 'intervals' ? plan.intervals : null,
    opponentWorkoutId: null,
    distanceM,
    durationS,
    restDistanceM: sum(pieces, (piece) => getRestDistance(piece.restDurationS)),
    restDurationS,
    avgPace: getAveragePace(distanceM, durationS),
    avgRate: rate ?? 0,
    avgWatts,
    avgHr: hr,
    maxHr: max(strokes, (stroke) => stroke.hr) ?? null,
    heartRateSource: hasHeartRate ? 'strap' : null,
    calories: Math.round((convertWattsToCaloriesPerHour(avgWatts) * durationS) / 3600),
    dragFactor: Math.round(sampleRange(random, 121, 127)),
    note,
    status: 'saved',
    endReason: 'completed',
    isContinued: false,
    source: 'recorded',
    createdAt: startedAt,
  };
  const splits =
    plan.type === 'intervals'
      ? createIntervalSplits(pieces, strokes)
      : deriveSplits(workout, strokes);
  return { workout, splits, strokes };
}
