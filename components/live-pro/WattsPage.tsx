import type { ReactElement } from 'react';

import { createIntegerStat, getWattsStat } from '@/components/live/liveStats';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { ProPageLayout } from '@/components/live-pro/ProPageLayout';
import { StrokeWattsChart } from '@/components/live-pro/StrokeWattsChart';
import { useStrokeSummary } from '@/components/live-pro/useStrokeSummary';
import { getStrokeWorkJ } from '@/lib/analysis/energy';

export function WattsPage(): ReactElement {
  const workout = useLiveWorkout();
  const { recentStrokes, peakWatts } = useStrokeSummary();
  return (
    <ProPageLayout
      mainStat={getWattsStat(workout)}
      detailStats={[
        createIntegerStat(workout.avgWatts, 'average'),
        createIntegerStat(peakWatts, 'peak'),
        createIntegerStat(getStrokeWorkJ(workout), 'joules/stroke'),
      ]}
    >
      <StrokeWattsChart strokes={recentStrokes} />
    </ProPageLayout>
  );
}
