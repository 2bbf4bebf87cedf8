import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { measureFigureWidth } from '@/lib/theme/figureMetrics';
import type { ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import type { ZoneTimes } from '@/types/analysis';
import { formatDuration, joinDetails } from '@/utils/format';

export const ZONE_COLORS: ColorToken[] = ['zone-1', 'zone-2', 'zone-3', 'zone-4', 'zone-5'];

const FIGURE_SIZE = 20;

/** "133–151", or "171+" for zone 5. */
export function formatZoneRange(lowerBounds: readonly number[], zoneIndex: number): string {
  const nextLowerBound = lowerBounds.at(zoneIndex + 1);
  return `${lowerBounds[zoneIndex]}${nextLowerBound ? `–${nextLowerBound - 1}` : '+'}`;
}

interface ZoneBarsProps {
  zoneTimes: ZoneTimes;
  lowerBounds: readonly number[];
}

/** A bar for each heart-rate zone, with the time outside the zones beneath them. */
export function ZoneBars({ zoneTimes, lowerBounds }: ZoneBarsProps): ReactElement {
  const { colors } = useTheme();
  const { zoneDurationsS, belowZonesS, noSignalS } = zoneTimes;
  const maxDurationS = Math.max(1, ...zoneDurationsS);
  const figureWidth = Math.ceil(measureFigureWidth(formatDuration(maxDurationS), FIGURE_SIZE));
  const outsideZones = joinDetails([
    belowZonesS >= 1 && `${formatDuration(belowZonesS)} below Z1`,
    noSignalS >= 1 && `${formatDuration(noSignalS)} without heart rate`,
  ]);
  return (
    <View className="gap-2.5">
      {zoneDurationsS.map((durationS, zoneIndex) => (
        <View
          key={ZONE_COLORS[zoneIndex]}
          accessible
          aria-label={`Zone ${zoneIndex + 1}, ${formatZoneRange(lowerBounds, zoneIndex)} bpm: ${formatDuration(durationS)}`}
          className="flex-row items-center gap-2"
        >
          <Text variant="label" maxFontSizeMultiplier={1.2} className="w-6">
            Z{zoneIndex + 1}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.1} className="min-w-[62px]">
            {formatZoneRange(lowerBounds, zoneIndex)}
          </Text>
          <View className="h-[18px] flex-1 rounded-md bg-muted/50">
            <View
              className="h-full rounded-md"
              style={{
                width: `${(durationS / maxDurationS) * 100}%`,
                backgroundColor: colors[ZONE_COLORS[zoneIndex]],
              }}
            />
          </View>
          <Figure size={FIGURE_SIZE} className="text-right" style={{ minWidth: figureWidth }}>
            {formatDuration(durationS)}
          </Figure>
        </View>
      ))}
      {outsideZones !== '' && <Text variant="caption">{outsideZones}</Text>}
    </View>
  );
}
