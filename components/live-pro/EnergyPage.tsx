import { type ReactElement, useMemo } from 'react';

import { type ChartAxis, INTEGER_AXIS } from '@/components/charts/axes';
import { createIntegerStat, formatProjectionLabel, getTimeStat } from '@/components/live/liveStats';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { ProPageLayout } from '@/components/live-pro/ProPageLayout';
import { SeriesChart } from '@/components/live-pro/SeriesChart';
import { useStrokeSummary } from '@/components/live-pro/useStrokeSummary';
import { convertWattsToCaloriesPerHour, projectCalories } from '@/lib/analysis/energy';

const CALORIE_RATE_AXIS: ChartAxis = { ...INTEGER_AXIS, unit: 'cal/hour', minSpan: 200 };

export function EnergyPage(): ReactElement {
  const workout = useLiveWorkout();
  const wattsPoints = useStrokeSummary().series.watts;
  const points = useMemo(
    () => wattsPoints.map((point) => ({ ...point, y: convertWattsToCaloriesPerHour(point.y) })),
    [wattsPoints],
  );
  const projectionLabel =
    workout.interval === null ? formatProjectionLabel(workout) : 'after interval';
  return (
    <ProPageLayout
      mainStat={createIntegerStat(workout.calories, 'calories')}
      detailStats={[
        createIntegerStat(workout.caloriesPerHour, 'cal/hour'),
        getTimeStat(workout),
        createIntegerStat(projectCalories(workout), projectionLabel),
      ]}
    >
      <SeriesChart title="Energy" points={points} yAxis={CALORIE_RATE_AXIS} />
    </ProPageLayout>
  );
}
