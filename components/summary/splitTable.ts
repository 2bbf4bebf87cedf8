import { cumsum } from 'd3-array';

import { isBehindPace } from '@/lib/analysis/paceBoat';
import { getSplitTargetPace } from '@/lib/analysis/targetResults';
import type { Split, WorkoutRecord } from '@/types/workout';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  formatMeters,
  formatPace,
  formatPreciseDuration,
  joinDetails,
  NO_VALUE,
} from '@/utils/format';

export interface SplitColumn {
  heading: string;
  /** Read by screen readers after the value. */
  spokenUnit: string;
  formatCell: (split: Split) => string;
}

export interface SplitLine {
  cells: string[];
  isBehindTarget: boolean;
  /** An interval's rest, whether it is estimated, and its target. Empty for other splits. */
  detailText: string;
  targetText: string;
}

export interface SplitTable {
  columns: SplitColumn[];
  lines: SplitLine[];
}

function formatMeasurement(value: number | null): string {
  return value ? formatInteger(value) : NO_VALUE;
}

export const PACE_COLUMN: SplitColumn = {
  heading: '/500 m',
  spokenUnit: 'per 500 metres',
  formatCell: ({ pace }) => formatPace(pace),
};
const RATE_COLUMN: SplitColumn = {
  heading: 's/min',
  spokenUnit: 'strokes a minute',
  formatCell: ({ rate }) => formatMeasurement(rate),
};
const WATTS_COLUMN: SplitColumn = {
  heading: 'W',
  spokenUnit: 'watts',
  formatCell: ({ watts }) => formatMeasurement(watts),
};
const HEART_RATE_COLUMN: SplitColumn = {
  heading: 'bpm',
  spokenUnit: 'beats a minute',
  formatCell: ({ avgHr }) => formatMeasurement(avgHr),
};
const DISTANCE_COLUMN: SplitColumn = {
  heading: 'm',
  spokenUnit: 'metres',
  formatCell: ({ distanceM }) => formatMeters(distanceM),
};
const TIME_COLUMN: SplitColumn = {
  heading: 'time',
  spokenUnit: '',
  formatCell: ({ durationS }) => formatPreciseDuration(durationS),
};
const NUMBER_COLUMN: SplitColumn = {
  heading: '#',
  spokenUnit: '',
  formatCell: ({ index }) => String(index + 1),
};

/** As on the monitor, the quantity that divides a continuous workout comes first and is cumulative. */
function listLeadingColumns({ workout, splits }: WorkoutRecord): SplitColumn[] {
  if (workout.type === 'intervals') return [NUMBER_COLUMN, DISTANCE_COLUMN, TIME_COLUMN];
  if (workout.type === 'distance') {
    const endsM = cumsum(splits, (split) => split.distanceM);
    return [
      { ...DISTANCE_COLUMN, formatCell: ({ index }) => formatMeters(endsM[index]) },
      TIME_COLUMN,
    ];
  }
  const endsS = cumsum(splits, (split) => split.durationS);
  return [
    { ...TIME_COLUMN, formatCell: ({ index }) => formatDuration(endsS[index]) },
    DISTANCE_COLUMN,
  ];
}

function formatDetail({ isEstimated, restDurationS, restDistanceM }: Split): string {
  const hasRest = restDurationS > 0;
  return joinDetails([
    isEstimated && 'Estimated',
    hasRest && `Rest ${formatDuration(restDurationS)}`,
    hasRest && restDistanceM > 0 && formatDistance(restDistanceM),
  ]);
}

export function createSplitTable(record: WorkoutRecord): SplitTable {
  const { workout, splits } = record;
  const columns = [...listLeadingColumns(record), PACE_COLUMN, RATE_COLUMN, WATTS_COLUMN];
  if (splits.some((split) => split.avgHr !== null)) columns.push(HEART_RATE_COLUMN);

  const lines = splits.map((split) => {
    const targetPace = getSplitTargetPace(workout, split.index);
    const hasIntervalTarget = workout.type === 'intervals' && targetPace !== null;
    return {
      cells: columns.map(({ formatCell }) => formatCell(split)),
      isBehindTarget: isBehindPace(split.pace, targetPace),
      detailText: formatDetail(split),
      targetText: hasIntervalTarget ? `target ${formatPace(targetPace)}` : '',
    };
  });
  return { columns, lines };
}
