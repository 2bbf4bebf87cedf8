import { type ChartAxis, DURATION_AXIS, INTEGER_AXIS, PACE_AXIS } from '@/components/charts/axes';
import { getAveragePace } from '@/lib/analysis/pace';
import type { TrendPeriod } from '@/types/analysis';
import { formatDuration, formatInteger, formatMeters, formatPace } from '@/utils/format';

export interface TrendMetric {
  label: string;
  axis: ChartAxis;
  /** 0 for a period without workouts. */
  getValue: (period: TrendPeriod) => number;
  formatValue: (value: number) => string;
  getUnit: (value: number) => string;
}

function formatDistanceTick(distanceM: number): string {
  return distanceM < 1000 ? String(distanceM) : `${distanceM / 1000}k`;
}

function formatDurationTick(durationS: number): string {
  if (durationS === 0) return '0';
  return durationS % 3600 === 0 ? `${durationS / 3600} h` : `${durationS / 60} min`;
}

export const TREND_METRICS: readonly TrendMetric[] = [
  {
    label: 'Metres',
    axis: { ...INTEGER_AXIS, formatTick: formatDistanceTick, minSpan: 1000 },
    getValue: (period) => period.distanceM,
    formatValue: formatMeters,
    getUnit: () => 'm',
  },
  {
    label: 'Time',
    axis: { ...DURATION_AXIS, formatTick: formatDurationTick, minSpan: 600 },
    getValue: (period) => period.durationS,
    formatValue: formatDuration,
    getUnit: () => 'rowed',
  },
  {
    label: 'Sessions',
    axis: { ...INTEGER_AXIS, minSpan: 3 },
    getValue: (period) => period.workoutCount,
    formatValue: formatInteger,
    getUnit: (count) => (count === 1 ? 'session' : 'sessions'),
  },
  {
    label: 'Average split',
    axis: { ...PACE_AXIS, unit: undefined },
    getValue: (period) => getAveragePace(period.distanceM, period.durationS),
    formatValue: formatPace,
    getUnit: () => '/500 m',
  },
];

export function formatMetric(metric: TrendMetric, period: TrendPeriod): string {
  return metric.formatValue(metric.getValue(period));
}
