import { sum } from 'd3-array';

import type { SimulatorControls } from '@/dev/monitor/controls';
import {
  createPacket,
  type Field,
  getAverages,
  INTERVAL_TYPE_CODES,
  type SimulatedPacket,
} from '@/dev/monitor/packet';
import { DRAG_FACTOR, getMachineTypeFields } from '@/dev/monitor/statusPackets';
import type { CompletedSplit, Totals, WorkoutCounters } from '@/dev/monitor/workoutCounters';
import { truncateToInteger } from '@/utils/math';

export function encodeSplit(
  { displayed, completedSplits }: WorkoutCounters,
  splitIndex: number,
  hr: number | null,
  controls: SimulatorControls,
): SimulatedPacket[] {
  const { type, work, rest } = completedSplits[splitIndex];
  const averages = getAverages(work);
  return [
    createPacket('0037', [
      [3, displayed.durationS * 100],
      [3, displayed.distanceM * 10],
      [3, Math.round(work.durationS * 10)],
      [3, Math.round(work.distanceM)],
      [2, rest.durationS],
      [2, rest.distanceM],
      [1, INTERVAL_TYPE_CODES[type]],
      [1, splitIndex + 1],
    ]),
    createPacket('0038', [
      [3, displayed.durationS * 100],
      [1, averages.rate],
      [1, hr ?? 0],
      [1, rest.durationS > 0 ? (hr ?? 0) : 0],
      [2, averages.pace * 10],
      [2, work.calories],
      [2, averages.caloriesPerHour],
      [2, averages.speedMPerS * 1000],
      [2, averages.watts],
      [1, DRAG_FACTOR],
      [1, splitIndex + 1],
      ...getMachineTypeFields(controls),
    ]),
  ];
}

function sumWork(splits: CompletedSplit[]): Totals {
  return {
    durationS: sum(splits, ({ work }) => work.durationS),
    distanceM: sum(splits, ({ work }) => work.distanceM),
    calories: sum(splits, ({ work }) => work.calories),
    strokeCount: sum(splits, ({ work }) => work.strokeCount),
  };
}

function getDateFields(date: Date): Field[] {
  return [
    [2, (date.getMonth() + 1) | (date.getDate() << 4) | ((date.getFullYear() - 2000) << 9)],
    [1, date.getMinutes()],
    [1, date.getHours()],
  ];
}

export interface SummaryOptions {
  wasTerminated: boolean;
  recoveryHr?: number;
}

export function encodeSummary(
  { program, completedSplits }: WorkoutCounters,
  { wasTerminated, recoveryHr = 0 }: SummaryOptions,
  controls: SimulatorControls,
): SimulatedPacket[] {
  const work = sumWork(completedSplits);
  const averages = getAverages(work);
  const splitTarget = program.split ?? program.pieces[0];
  const dateFields = getDateFields(new Date());
  return [
    createPacket('0039', [
      ...dateFields,
      // The time is rounded to a tenth, and the distance truncated to a metre.
      [3, Math.round(work.durationS * 10) * 10],
      [3, truncateToInteger(work.distanceM) * 10],
      [1, wasTerminated ? averages.rate * 2 : averages.rate],
      // The four heart rates read 0 even with a strap.
      [4, 0],
      [1, controls.isFirstGeneration ? 0 : DRAG_FACTOR],
      [1, recoveryHr],
      [1, program.workoutType],
      [2, averages.pace * 10],
    ]),
    createPacket('003a', [
      ...dateFields,
      [1, INTERVAL_TYPE_CODES[splitTarget.type]],
      [2, splitTarget.targetValue],
      [1, completedSplits.length],
      [2, work.calories],
      [2, averages.watts],
      [3, sum(completedSplits, ({ rest }) => truncateToInteger(rest.distanceM))],
      // The rest time reads 0 even after rests.
      [2, 0],
      [2, averages.caloriesPerHour],
    ]),
  ];
}
