import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ChartAxis, DURATION_AXIS } from '@/components/charts/axes';
import { BarChart, type ChartBar } from '@/components/charts/BarChart';
import { describeSplitPaces } from '@/components/insights/pacing/DeviationBars';
import { formatVariation, VERDICTS } from '@/components/insights/pacing/verdicts';
import { Badge } from '@/components/ui/badge';
import { Card, CardHeading } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import { getPaceDeviations } from '@/lib/analysis/pacing';
import { useWorkoutAnalysis } from '@/lib/hooks/useWorkoutAnalysis';
import { useIsPro } from '@/stores/entitlementStore';
import type { Workout } from '@/types/workout';
import { formatPace } from '@/utils/format';

function formatPaceGain(gainS: number): string {
  if (gainS === 0) return 'average';
  return `${Math.abs(gainS)} s ${gainS > 0 ? 'faster' : 'slower'}`;
}

const PACE_GAIN_AXIS: ChartAxis = { ...DURATION_AXIS, formatTick: formatPaceGain };

function createBar(deviationS: number, index: number): ChartBar {
  return {
    value: -deviationS,
    axisLabel: String(index + 1),
    color: deviationS > 0 ? 'muted-foreground' : 'accent',
  };
}

/** Renders nothing for a free user or a workout with fewer than two splits. */
export function WorkoutPacingCard({ workout }: { workout: Workout }): ReactElement | null {
  const isPro = useIsPro();
  const pacing = useWorkoutAnalysis(workout.id).data?.pacing;
  if (!isPro || !pacing) return null;

  const { label, icon, tone } = VERDICTS[pacing.verdict];
  return (
    <Card>
      <CardHeading title="Pacing">
        <Badge label={label} icon={icon} tone={tone} />
      </CardHeading>
      <BarChart
        summary={describeSplitPaces(pacing.splitPaces)}
        height={156}
        bars={getPaceDeviations(pacing.splitPaces).map(createBar)}
        yAxis={PACE_GAIN_AXIS}
      />
      <View className="flex-row gap-2">
        <Stat className="flex-1" value={formatPace(pacing.firstHalfPace)} label="first half" />
        <Stat className="flex-1" value={formatPace(pacing.secondHalfPace)} label="second half" />
        <Stat
          className="flex-1"
          value={formatVariation(pacing.standardDeviationS)}
          label="variation"
        />
      </View>
    </Card>
  );
}
