import type { ReactElement } from 'react';

import { ZoneBars } from '@/components/insights/ZoneBars';
import { getWholeZoneTimes } from '@/components/insights/zones/getWholeZoneTimes';
import { Card, CardHeading } from '@/components/ui/card';
import { getZoneLowerBounds } from '@/lib/analysis/heartRateZones';
import { getMaxHeartRate } from '@/lib/analysis/maxHeartRate';
import { useWorkoutAnalysis } from '@/lib/hooks/useWorkoutAnalysis';
import { useIsPro } from '@/stores/entitlementStore';
import { useSettingsStore } from '@/stores/settingsStore';
import type { Workout } from '@/types/workout';

/** Renders nothing for a free user or a workout without heart rate. */
export function WorkoutZonesCard({ workout }: { workout: Workout }): ReactElement | null {
  const isPro = useIsPro();
  const maxHr = useSettingsStore(getMaxHeartRate);
  const histogram = useWorkoutAnalysis(workout.id).data?.heartRateHistogram;
  if (!isPro || !histogram) return null;

  const lowerBounds = getZoneLowerBounds(maxHr);
  return (
    <Card>
      <CardHeading title="Heart-rate zones" detail={`based on ${maxHr} bpm`} />
      <ZoneBars
        zoneTimes={getWholeZoneTimes([histogram], workout.durationS, lowerBounds)}
        lowerBounds={lowerBounds}
      />
    </Card>
  );
}
