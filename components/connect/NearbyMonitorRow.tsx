import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { NearbyMonitor } from '@/types/monitor';

/** One entry for each bar, weakest first. */
const SIGNAL_LEVELS = [
  { minRssiDbm: -Infinity, label: 'Weak signal', barHeight: 6 },
  { minRssiDbm: -85, label: 'Fair signal', barHeight: 10 },
  { minRssiDbm: -75, label: 'Good signal', barHeight: 14 },
  { minRssiDbm: -65, label: 'Strong signal', barHeight: 18 },
];

interface NearbyMonitorRowProps {
  monitor: NearbyMonitor;
  onPress: () => void;
}

export function NearbyMonitorRow({ monitor, onPress }: NearbyMonitorRowProps): ReactElement {
  const { name, rssiDbm } = monitor;
  const barCount = SIGNAL_LEVELS.filter(
    ({ minRssiDbm }) => rssiDbm !== null && rssiDbm >= minRssiDbm,
  ).length;
  return (
    <ListRow
      icon={Gauge}
      title={name}
      subtitle={SIGNAL_LEVELS[barCount - 1]?.label ?? 'Nearby'}
      onPress={onPress}
    >
      <View aria-hidden className="flex-row items-end gap-0.5">
        {SIGNAL_LEVELS.map(({ barHeight }, index) => (
          <View
            key={barHeight}
            className={mergeClasses(
              'w-1 rounded-full',
              index < barCount ? 'bg-foreground' : 'bg-border',
            )}
            style={{ height: barHeight }}
          />
        ))}
      </View>
    </ListRow>
  );
}
