import { formatDuration, formatInteger } from '@/utils/format';

export interface ChartAxis {
  /** The distances between ticks that count as round, ascending. */
  tickSteps: readonly number[];
  formatTick: (value: number) => string;
  unit?: string;
  /** Puts low values at the top. */
  isInverted?: boolean;
  includesZero?: boolean;
  /** Keeps small variations from filling the whole height. */
  minSpan?: number;
}

const DECIMAL_STEPS = [1, 10, 100, 1e3, 1e4, 1e5, 1e6].flatMap((powerOfTen) =>
  [1, 2, 5].map((multiplier) => multiplier * powerOfTen),
);
const SEXAGESIMAL_STEPS = [1, 2, 5, 10, 15, 30];
const DURATION_STEPS_S = [
  ...SEXAGESIMAL_STEPS,
  ...SEXAGESIMAL_STEPS.map((minutes) => minutes * 60),
  ...DECIMAL_STEPS.map((hours) => hours * 3600),
];

export const INTEGER_AXIS: ChartAxis = { tickSteps: DECIMAL_STEPS, formatTick: formatInteger };
export const DURATION_AXIS: ChartAxis = { tickSteps: DURATION_STEPS_S, formatTick: formatDuration };

export const DISTANCE_AXIS: ChartAxis = { ...INTEGER_AXIS, unit: 'm' };
export const RATE_AXIS: ChartAxis = { ...INTEGER_AXIS, unit: 's/min', minSpan: 6 };
export const WATTS_AXIS: ChartAxis = { ...INTEGER_AXIS, unit: 'W', minSpan: 30 };
export const HEART_RATE_AXIS: ChartAxis = { ...INTEGER_AXIS, unit: 'bpm', minSpan: 20 };
export const PACE_AXIS: ChartAxis = {
  ...DURATION_AXIS,
  unit: '/500 m',
  isInverted: true,
  minSpan: 6,
};
