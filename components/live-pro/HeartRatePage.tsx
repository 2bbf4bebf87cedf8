import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HEART_RATE_AXIS } from '@/components/charts/axes';
import { ZoneBars } from '@/components/insights/ZoneBars';
import { createIntegerStat, getHeartRateStat } from '@/components/live/liveStats';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { ChartPlaceholder } from '@/components/live-pro/ChartPlaceholder';
import { ProPageLayout } from '@/components/live-pro/ProPageLayout';
import { SeriesChart } from '@/components/live-pro/SeriesChart';
import { useStrokeSummary } from '@/components/live-pro/useStrokeSummary';
import { getZoneIndex, getZoneLowerBounds, getZoneTimes } from '@/lib/analysis/heartRateZones';
import { getMaxHeartRate } from '@/lib/analysis/maxHeartRate';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { useSettingsStore } from '@/stores/settingsStore';

const MIN_CHART_HEIGHT = 90;

function formatZoneLabel(hr: number | null, lowerBounds: readonly number[]): string {
  if (hr === null) return 'bpm · no signal';
  const zoneIndex = getZoneIndex(hr, lowerBounds);
  return zoneIndex === null ? 'bpm · below zone 1' : `bpm · zone ${zoneIndex + 1}`;
}

export function HeartRatePage(): ReactElement {
  const workout = useLiveWorkout();
  const { series, recentStrokes, heartRateHistogram } = useStrokeSummary();
  const { height: chartHeight, onLayout } = useLayoutSize();
  const rowerMaxHr = useSettingsStore(getMaxHeartRate);
  const lowerBounds = getZoneLowerBounds(rowerMaxHr);
  const zoneTimes = getZoneTimes([heartRateHistogram], recentStrokes.at(-1)?.t ?? 0, lowerBounds);
  const { hr } = workout;

  return (
    <ProPageLayout
      mainStat={{ ...getHeartRateStat(workout), label: formatZoneLabel(hr, lowerBounds) }}
      detailStats={[
        createIntegerStat(workout.avgHr, 'average'),
        createIntegerStat(workout.maxHr, 'peak'),
        createIntegerStat(hr === null ? null : (100 * hr) / rowerMaxHr, '% of max'),
      ]}
    >
      {hr === null && series.hr.length === 0 ? (
        <ChartPlaceholder
          icon={HeartPulse}
          iconColor="heart-rate"
          title="No heart rate yet"
          message="Open Pacelane on your watch, or pair a chest strap with the monitor."
        />
      ) : (
        <>
          <View className="mb-2 flex-1" onLayout={onLayout}>
            {chartHeight >= MIN_CHART_HEIGHT && series.hr.length > 1 && (
              <SeriesChart
                title="Heart rate"
                points={series.hr}
                yAxis={HEART_RATE_AXIS}
                color="heart-rate"
              />
            )}
          </View>
          <ZoneBars zoneTimes={zoneTimes} lowerBounds={lowerBounds} />
        </>
      )}
    </ProPageLayout>
  );
}
