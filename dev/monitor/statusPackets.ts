import { sum } from 'd3-array';

import { MACHINE_TYPE_CODES, type SimulatorControls } from '@/dev/monitor/controls';
import type { FlywheelPhase } from '@/dev/monitor/flywheel';
import {
  createPacket,
  DURATION_TYPE_CODES,
  type Field,
  getAverages,
  INTERVAL_TYPE_CODES,
  type SimulatedPacket,
} from '@/dev/monitor/packet';
import type { WorkoutCounters } from '@/dev/monitor/workoutCounters';
import { PACE_DISTANCE_M } from '@/lib/analysis/pace';
import type { PieceTarget } from '@/types/plan';

export const DRAG_FACTOR = 124;

export const WORKOUT_STATE_CODES = {
  waiting: 0,
  rowing: 1,
  rest: 3,
  timeInterval: 4,
  distanceInterval: 5,
  timeToRest: 8,
  distanceToRest: 9,
  end: 10,
  terminate: 11,
  logged: 12,
  rearm: 13,
};

const STROKE_STATE_CODES = { stopped: 1, drive: 2, recovery: 4, coasting: 4 };
const NO_HEART_RATE = 255;

interface StatusSample {
  workoutType: number;
  workoutState: number;
  target: PieceTarget | null;
  counters: WorkoutCounters;
  flywheelPhase: FlywheelPhase;
  pace: number;
  rate: number;
  hr: number | null;
}

/** The trailing field of `0032` and `0038`, which first-generation firmware omits. */
export function getMachineTypeFields({
  isFirstGeneration,
  machineType,
}: SimulatorControls): Field[] {
  return isFirstGeneration ? [] : [[1, MACHINE_TYPE_CODES[machineType]]];
}

function encodeGeneralStatus(sample: StatusSample): SimulatedPacket {
  const { target, flywheelPhase, workoutState } = sample;
  const { displayed, work, phase, completedSplits } = sample.counters;
  const targetType = target?.type ?? 'distance';
  const isRowing = flywheelPhase !== 'stopped' && workoutState !== WORKOUT_STATE_CODES.waiting;
  return createPacket('0031', [
    [3, displayed.durationS * 100],
    [3, displayed.distanceM * 10],
    [1, sample.workoutType],
    [1, INTERVAL_TYPE_CODES[phase === 'rest' ? 'rest' : targetType]],
    [1, workoutState],
    [1, Number(isRowing)],
    [1, STROKE_STATE_CODES[flywheelPhase]],
    // Total work distance lags, and includes rests.
    [3, sum(completedSplits, (split) => split.work.distanceM + split.rest.distanceM)],
    [3, (target?.targetValue ?? 0) * (targetType === 'time' ? 100 : 1)],
    [1, DURATION_TYPE_CODES[targetType]],
    // The drag factor is measured during the first recovery.
    [1, work.strokeCount > 1 ? DRAG_FACTOR : 0],
  ]);
}

function encodeRowingStatus(sample: StatusSample, controls: SimulatorControls): SimulatedPacket {
  const { counters, pace } = sample;
  return createPacket('0032', [
    [3, counters.displayed.durationS * 100],
    [2, pace === 0 ? 0 : (PACE_DISTANCE_M / pace) * 1000],
    [1, sample.rate],
    [1, sample.hr ?? NO_HEART_RATE],
    [2, pace * 100],
    [2, getAverages(counters.work).pace * 100],
    [2, counters.rest.distanceM],
    [3, counters.getRemainingRestS() * 100],
    ...getMachineTypeFields(controls),
  ]);
}

function encodeSplitStatus({
  displayed,
  split,
  phase,
  completedSplits,
}: WorkoutCounters): SimulatedPacket {
  const isResting = phase === 'rest';
  const lastSplit = isResting ? split : completedSplits.at(-1)?.work;
  const splitAverages = getAverages(split);
  return createPacket('0033', [
    [3, displayed.durationS * 100],
    // The count rises when an interval's work ends, not when its rest does.
    [1, completedSplits.length + Number(isResting)],
    [2, getAverages(displayed).watts],
    [2, displayed.calories],
    [2, splitAverages.pace * 100],
    [2, splitAverages.watts],
    // Documented as calories an hour, but monitors send the split's calories.
    [2, split.calories],
    [3, (lastSplit?.durationS ?? 0) * 100],
    [3, lastSplit?.distanceM ?? 0],
  ]);
}

export function encodeStatus(sample: StatusSample, controls: SimulatorControls): SimulatedPacket[] {
  return [
    encodeGeneralStatus(sample),
    encodeRowingStatus(sample, controls),
    encodeSplitStatus(sample.counters),
  ];
}
