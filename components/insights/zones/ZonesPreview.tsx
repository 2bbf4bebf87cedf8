import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LockedPreview } from '@/components/insights/LockedPreview';
import { LockedValue } from '@/components/insights/LockedValue';
import { formatZoneRange, ZONE_COLORS } from '@/components/insights/ZoneBars';
import { ListSection } from '@/components/ui/list-section';
import { Text } from '@/components/ui/text';
import { useZoneLowerBounds } from '@/lib/hooks/useZoneLowerBounds';
import { useTheme } from '@/lib/theme/useTheme';

const ZONE_NAMES = ['Recovery', 'Endurance', 'Tempo', 'Threshold', 'Maximum'];

export function ZonesPreview(): ReactElement {
  const { colors } = useTheme();
  const lowerBounds = useZoneLowerBounds();
  return (
    <LockedPreview
      title="See how hard you worked"
      message="Your time in five heart-rate zones, row by row and over four weeks."
    >
      <ListSection>
        {ZONE_NAMES.map((name, zoneIndex) => (
          <View key={name} className="flex-row items-center gap-3 py-3">
            <View
              className="h-10 w-[5px] rounded-full"
              style={{ backgroundColor: colors[ZONE_COLORS[zoneIndex]] }}
            />
            <View className="flex-1">
              <Text variant="label">
                Z{zoneIndex + 1} {name}
              </Text>
              <Text variant="caption">{formatZoneRange(lowerBounds, zoneIndex)} bpm</Text>
            </View>
            <LockedValue />
          </View>
        ))}
      </ListSection>
    </LockedPreview>
  );
}
