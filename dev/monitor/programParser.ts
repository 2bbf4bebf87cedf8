import type { CsafeCommand } from '@/dev/monitor/csafeFrames';
import { DURATION_TYPE_CODES } from '@/dev/monitor/packet';
import {
  getDefaultSplit,
  isWithinLimits,
  JUST_ROW_PROGRAM,
  type MonitorProgram,
  WORKOUT_TYPE_CODES,
} from '@/dev/monitor/program';
import type { PieceTarget, PlannedInterval } from '@/types/plan';

const SET_WORKOUT_TYPE = 0x01;
const SET_DURATION = 0x03;
const SET_REST = 0x04;
const SET_SPLIT = 0x05;
const SET_TARGET_PACE = 0x06;
const SET_INTERVAL_INDEX = 0x18;

function readBigEndian(bytes: number[]): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

function readTarget([durationType, ...bytes]: number[]): PieceTarget {
  return durationType === DURATION_TYPE_CODES.distance
    ? { type: 'distance', targetValue: readBigEndian(bytes) }
    : { type: 'time', targetValue: readBigEndian(bytes) / 100 };
}

function createEmptyPiece(): PlannedInterval {
  return { type: 'distance', targetValue: 0, restDurationS: 0, targetPace: null };
}

/** True if `command`, the first in its frame, continues the variable intervals of an earlier frame. */
export function isContinuation(command: CsafeCommand): boolean {
  if (command.id === SET_INTERVAL_INDEX) return command.data[0] > 0;
  return command.id !== SET_WORKOUT_TYPE;
}

/** Null if an interval index is skipped or a value is outside the monitor's limits. */
export function parseProgram(commands: CsafeCommand[]): MonitorProgram | null {
  let workoutType = WORKOUT_TYPE_CODES.justRow;
  let split: PieceTarget | null = null;
  let piece = createEmptyPiece();
  const pieces = [piece];

  for (const { id, data } of commands) {
    if (id === SET_WORKOUT_TYPE) workoutType = data[0];
    if (id === SET_DURATION) Object.assign(piece, readTarget(data));
    if (id === SET_REST) piece.restDurationS = readBigEndian(data);
    if (id === SET_SPLIT) split = readTarget(data);
    if (id === SET_TARGET_PACE) piece.targetPace = readBigEndian(data) / 100 || null;
    if (id === SET_INTERVAL_INDEX && data[0] > 0) {
      if (data[0] !== pieces.length) return null;
      piece = createEmptyPiece();
      pieces.push(piece);
    }
  }

  if (workoutType <= WORKOUT_TYPE_CODES.justRow) return JUST_ROW_PROGRAM;
  const isIntervals = workoutType >= WORKOUT_TYPE_CODES.timeIntervals;
  const program = {
    workoutType,
    pieces,
    split: isIntervals ? null : (split ?? getDefaultSplit(piece)),
  };
  return isWithinLimits(program) ? program : null;
}
