import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ZONE_COLORS } from '@/components/insights/ZoneBars';
import { Text } from '@/components/ui/text';
import { getZoneTimes } from '@/lib/analysis/heartRateZones';
import { useZoneLowerBounds } from '@/lib/hooks/useZoneLowerBounds';
import { useTheme } from '@/lib/theme/useTheme';
import type { AnalyzedWorkout } from '@/types/analysis';
import { formatDuration } from '@/utils/format';

/** One workout's time in each zone, as parts of a single bar. */
export function StackedZoneBar({ workout, heartRateHistogram }: AnalyzedWorkout): ReactElement {
  const { colors } = useTheme();
  const lowerBounds = useZoneLowerBounds();
  if (heartRateHistogram === null) return <Text variant="caption">No heart rate</Text>;

  const { zoneDurationsS, belowZonesS, noSignalS } = getZoneTimes(
    [heartRateHistogram],
    workout.durationS,
    lowerBounds,
  );
  const parts = [
    ...zoneDurationsS.map((durationS, index) => ({
      label: `Zone ${index + 1}`,
      color: colors[ZONE_COLORS[index]],
      durationS,
    })),
    { label: 'Outside the zones', color: colors.border, durationS: belowZonesS + noSignalS },
  ].filter(({ durationS }) => durationS >= 1);
  return (
    <View
      accessible
      role="img"
      aria-label={parts
        .map(({ label, durationS }) => `${label} ${formatDuration(durationS)}`)
        .join(', ')}
      className="h-3 flex-row gap-0.5 overflow-hidden rounded-full"
    >
      {parts.map(({ label, color, durationS }) => (
        <View key={label} style={{ flex: durationS, backgroundColor: color }} />
      ))}
    </View>
  );
}
