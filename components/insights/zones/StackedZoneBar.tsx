import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ZONE_COLORS } from '@/components/insights/ZoneBars';
import { getWholeZoneTimes } from '@/components/insights/zones/getWholeZoneTimes';
import { Text } from '@/components/ui/text';
import { useZoneLowerBounds } from '@/lib/hooks/useZoneLowerBounds';
import { useTheme } from '@/lib/theme/useTheme';
import type { AnalyzedWorkout } from '@/types/analysis';
import { formatDuration, formatInteger, joinDetails } from '@/utils/format';

function formatPart({ label, durationS }: { label: string; durationS: number }): string {
  return `${formatDuration(durationS)} ${label}`;
}

/** One workout's time in each zone, as parts of a single bar, with the two longest in words. */
export function StackedZoneBar({ workout, heartRateHistogram }: AnalyzedWorkout): ReactElement {
  const { colors } = useTheme();
  const lowerBounds = useZoneLowerBounds();
  if (heartRateHistogram === null) {
    return (
      <Text variant="caption">
        {workout.avgHr === null
          ? 'No heart rate'
          : `Only an average was saved: ${formatInteger(workout.avgHr)} bpm`}
      </Text>
    );
  }

  const { zoneDurationsS, belowZonesS, noSignalS } = getWholeZoneTimes(
    [heartRateHistogram],
    workout.durationS,
    lowerBounds,
  );
  const parts = [
    ...zoneDurationsS.map((durationS, index) => ({
      label: `in Z${index + 1}`,
      color: colors[ZONE_COLORS[index]],
      durationS,
    })),
    { label: 'in no zone', color: colors.border, durationS: belowZonesS + noSignalS },
  ].filter(({ durationS }) => durationS >= 1);
  const mainParts = sort(parts, ({ durationS }) => -durationS).slice(0, 2);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={parts.map(formatPart).join(', ')}
        className="h-3 flex-row gap-0.5 overflow-hidden rounded-full"
      >
        {parts.map(({ label, color, durationS }) => (
          <View key={label} style={{ flex: durationS, backgroundColor: color }} />
        ))}
      </View>
      <Text aria-hidden variant="caption" className="-mb-1">
        {joinDetails(mainParts.map(formatPart))}
      </Text>
    </>
  );
}
