import {
  type ChartAxis,
  HEART_RATE_AXIS,
  PACE_AXIS,
  RATE_AXIS,
  WATTS_AXIS,
} from '@/components/charts/axes';
import type { StrokeMetric } from '@/lib/analysis/strokeSeries';
import { listTargetResults } from '@/lib/analysis/targetResults';
import type { ColorToken } from '@/lib/theme/tokens';
import { formatInteger, formatPace } from '@/utils/format';

export interface ChartMetric {
  strokeField: StrokeMetric;
  averageField: 'avgPace' | 'avgRate' | 'avgWatts' | 'avgHr';
  label: string;
  axis: ChartAxis;
  color: ColorToken;
  formatValue: (value: number) => string;
  /** Absent if the metric cannot have a target. */
  listTargetResults?: typeof listTargetResults;
}

export const CHART_METRICS: ChartMetric[] = [
  {
    strokeField: 'pace',
    averageField: 'avgPace',
    label: 'Pace',
    axis: PACE_AXIS,
    color: 'accent',
    formatValue: formatPace,
    listTargetResults,
  },
  {
    strokeField: 'rate',
    averageField: 'avgRate',
    label: 'Rate',
    axis: RATE_AXIS,
    color: 'accent',
    formatValue: formatInteger,
  },
  {
    strokeField: 'watts',
    averageField: 'avgWatts',
    label: 'Watts',
    axis: WATTS_AXIS,
    color: 'accent',
    formatValue: formatInteger,
  },
  {
    strokeField: 'hr',
    averageField: 'avgHr',
    label: 'Heart rate',
    axis: HEART_RATE_AXIS,
    color: 'heart-rate',
    formatValue: formatInteger,
  },
];
