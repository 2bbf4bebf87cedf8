import { MAX_MONITOR_DURATION_S } from '@/lib/monitor/monitorPlan';
import type { PieceTarget } from '@/types/plan';
import { formatDuration, formatInteger, formatPace } from '@/utils/format';
import { clamp } from '@/utils/math';
import { parseDistance } from '@/utils/parseDistance';
import { parseDuration } from '@/utils/parseDuration';
import type { ParseResult, ValueRange } from '@/utils/parseInput';
import { parsePace, TARGET_PACE_RANGE } from '@/utils/parsePace';
import { parseWholeNumber } from '@/utils/parseWholeNumber';

/** The rules of one typed value of a plan. */
export interface PlanField {
  range: ValueRange;
  defaultValue: number;
  /** The stepper's increment from each threshold upwards, in descending order of threshold. */
  steps: readonly (readonly [threshold: number, increment: number])[];
  parse(text: string): ParseResult;
  format(value: number): string;
}

export const PIECE_TYPES = ['distance', 'time'] as const;

export type PieceFields = Record<PieceTarget['type'], PlanField>;

const DISTANCE_STEPS = [
  [10_000, 1000],
  [2000, 500],
  [500, 250],
  [0, 50],
] as const;
const DURATION_STEPS = [
  [1200, 300],
  [300, 60],
  [60, 30],
  [0, 10],
] as const;

function createDistanceField(range: ValueRange, defaultValue: number): PlanField {
  const parse = (text: string): ParseResult => parseDistance(text, range);
  return { range, defaultValue, steps: DISTANCE_STEPS, parse, format: formatInteger };
}

function createDurationField(range: ValueRange, defaultValue: number): PlanField {
  const parse = (text: string): ParseResult => parseDuration(text, range);
  return { range, defaultValue, steps: DURATION_STEPS, parse, format: formatDuration };
}

export const WORKOUT_FIELDS: PieceFields = {
  distance: createDistanceField({ minimum: 100, maximum: 42_195 }, 2000),
  time: createDurationField({ minimum: 20, maximum: 36_000 }, 1800),
};

export const INTERVAL_FIELDS: PieceFields = {
  distance: createDistanceField({ minimum: 100, maximum: 999_999 }, 500),
  time: createDurationField({ minimum: 20, maximum: MAX_MONITOR_DURATION_S }, 120),
};

export const REST_FIELD = createDurationField({ minimum: 0, maximum: 595 }, 60);

export const PACE_FIELD: PlanField = {
  range: TARGET_PACE_RANGE,
  defaultValue: 120,
  steps: [[0, 1]],
  parse: parsePace,
  format: formatPace,
};

const INTERVAL_COUNT_RANGE: ValueRange = { minimum: 2, maximum: 50 };

export const INTERVAL_COUNT_FIELD: PlanField = {
  range: INTERVAL_COUNT_RANGE,
  defaultValue: 4,
  steps: [[0, 1]],
  parse: (text) => parseWholeNumber(text, INTERVAL_COUNT_RANGE, 'repeats'),
  format: formatInteger,
};

/** The next round value in `direction`, or the field's default if `value` is undefined. */
export function stepValue(field: PlanField, value: number | undefined, direction: 1 | -1): number {
  if (value === undefined) return field.defaultValue;
  const [, increment = 1] =
    field.steps.find(([threshold]) => (direction > 0 ? value >= threshold : value > threshold)) ??
    [];
  const roundToStep = direction > 0 ? Math.floor : Math.ceil;
  const steppedValue = (roundToStep(value / increment) + direction) * increment;
  return clamp(steppedValue, field.range.minimum, field.range.maximum);
}
