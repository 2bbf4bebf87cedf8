import type { PieceTarget, PlannedInterval, WorkoutPlan } from '@/types/plan';
import { clamp } from '@/utils/math';

export const WORKOUT_TYPE_CODES = {
  justRow: 1,
  distance: 3,
  time: 5,
  timeIntervals: 6,
  distanceIntervals: 7,
  variableIntervals: 8,
};

const MAX_SPLIT_COUNT = 50;
const MAX_REST_S = 595;
const PIECE_RANGES = { distance: [100, 999_999], time: [20, 35_999] };
const SPLIT_RANGES = { distance: [100, 60_000], time: [20, 5400] };
const FIXED_INTERVAL_RANGES = { distance: [100, 999_999], time: [20, 3599] };
const VARIABLE_INTERVAL_RANGES = { distance: [100, 999_999], time: [20, 359_999] };
const SPECIAL_SPLIT_LENGTHS_M: Record<number, number> = { 2000: 500, 42_195: 2000 };

/** A workout as the monitor holds it. */
export interface MonitorProgram {
  workoutType: number;
  /** Empty for a Just Row. Fixed intervals repeat their one piece until terminated. */
  pieces: PlannedInterval[];
  /** Null for intervals. */
  split: PieceTarget | null;
}

export const JUST_ROW_PROGRAM: MonitorProgram = {
  workoutType: WORKOUT_TYPE_CODES.justRow,
  pieces: [],
  split: { type: 'time', targetValue: 300 },
};

export function getDefaultSplit({ type, targetValue }: PieceTarget): PieceTarget {
  const [minimum, maximum] = SPLIT_RANGES[type];
  const specialLength = type === 'distance' ? SPECIAL_SPLIT_LENGTHS_M[targetValue] : undefined;
  return {
    type,
    targetValue: specialLength ?? clamp(Math.ceil(targetValue / 5), minimum, maximum),
  };
}

/** The program that results from entering `plan` on the monitor's own buttons. */
export function createProgram(plan: WorkoutPlan): MonitorProgram {
  if (plan.type === 'justRow') return JUST_ROW_PROGRAM;
  if (plan.type === 'intervals') {
    return {
      workoutType: WORKOUT_TYPE_CODES.variableIntervals,
      pieces: plan.intervals,
      split: null,
    };
  }
  return {
    workoutType: WORKOUT_TYPE_CODES[plan.type],
    pieces: [{ ...plan, restDurationS: 0 }],
    split: getDefaultSplit(plan),
  };
}

export function createFixedIntervalProgram(interval: PlannedInterval): MonitorProgram {
  return {
    workoutType: WORKOUT_TYPE_CODES[`${interval.type}Intervals`],
    pieces: [interval],
    split: null,
  };
}

function isInRange({ type, targetValue }: PieceTarget, ranges: typeof PIECE_RANGES): boolean {
  const [minimum, maximum] = ranges[type];
  return targetValue >= minimum && targetValue <= maximum;
}

export function isWithinLimits({ workoutType, pieces, split }: MonitorProgram): boolean {
  if (workoutType === WORKOUT_TYPE_CODES.justRow) return true;
  if (split === null) {
    const isVariable = workoutType === WORKOUT_TYPE_CODES.variableIntervals;
    const ranges = isVariable ? VARIABLE_INTERVAL_RANGES : FIXED_INTERVAL_RANGES;
    return (
      pieces.length <= MAX_SPLIT_COUNT &&
      pieces.every((piece) => isInRange(piece, ranges) && piece.restDurationS <= MAX_REST_S)
    );
  }
  const [piece] = pieces;
  const splitCount = piece.targetValue / split.targetValue;
  return (
    isInRange(piece, PIECE_RANGES) &&
    isInRange(split, SPLIT_RANGES) &&
    split.type === piece.type &&
    splitCount >= 1 &&
    splitCount <= MAX_SPLIT_COUNT
  );
}
