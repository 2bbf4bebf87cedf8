import { sum } from 'd3-array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PeriodSummaryProps } from '@/components/insights/AnalyzedWorkoutList';
import { ZoneBars } from '@/components/insights/ZoneBars';
import { getWholeZoneTimes } from '@/components/insights/zones/getWholeZoneTimes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { getZoneLowerBounds } from '@/lib/analysis/heartRateZones';
import { getMaxHeartRate } from '@/lib/analysis/maxHeartRate';
import { useSettingsStore } from '@/stores/settingsStore';

function openDeviceSettings(): void {
  router.navigate('/apps-devices');
}

export function ZonesSummary({ items, heading }: PeriodSummaryProps): ReactElement {
  const maxHr = useSettingsStore(getMaxHeartRate);
  const histograms = items
    .map((item) => item.heartRateHistogram)
    .filter((histogram) => histogram !== null);
  if (histograms.length === 0) {
    return (
      <Card>
        {heading}
        <Text variant="description">
          {items.length === 0
            ? 'No rows in these four weeks.'
            : 'None of these rows has heart rate stroke by stroke. Wear your watch, or pair a chest strap with the monitor.'}
        </Text>
        {items.length > 0 && (
          <Button
            variant="secondary"
            size="small"
            label="Set up your watch"
            onPress={openDeviceSettings}
          />
        )}
      </Card>
    );
  }

  const lowerBounds = getZoneLowerBounds(maxHr);
  const durationS = sum(items, ({ workout }) => workout.durationS);
  return (
    <Card>
      {heading}
      <ZoneBars
        zoneTimes={getWholeZoneTimes(histograms, durationS, lowerBounds)}
        lowerBounds={lowerBounds}
      />
      <Divider />
      <View className="-mb-4 -mr-3 -mt-3 flex-row items-center justify-between">
        <Text variant="caption" className="shrink">
          Max heart rate {maxHr} bpm
        </Text>
        <Button
          variant="link"
          size="small"
          label="Change"
          aria-label="Change max heart rate"
          onPress={openDeviceSettings}
        />
      </View>
    </Card>
  );
}
