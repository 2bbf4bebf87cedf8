import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NearbyMonitorRow } from '@/components/connect/NearbyMonitorRow';
import { Button } from '@/components/ui/button';
import { CardHeading } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { Skeleton } from '@/components/ui/skeleton';
import { Spinner } from '@/components/ui/spinner';
import { useMonitorStore } from '@/stores/monitorStore';
import type { MonitorIdentity, NearbyMonitor } from '@/types/monitor';

interface NearbyMonitorListProps {
  monitors: NearbyMonitor[];
  onSelect: (monitor: MonitorIdentity) => void;
  onSearch: () => void;
}

export function NearbyMonitorList({
  monitors,
  onSelect,
  onSearch,
}: NearbyMonitorListProps): ReactElement {
  const isScanning = useMonitorStore((state) => state.scanStatus === 'scanning');
  const connectingId = useMonitorStore(({ status, monitor }) =>
    status === 'connecting' ? monitor?.id : undefined,
  );
  return (
    <View className="gap-2.5">
      <CardHeading title="Nearby monitors" detail={isScanning ? 'Searching…' : undefined}>
        {!isScanning && (
          <Button
            variant="link"
            size="small"
            label="Search again"
            onPress={onSearch}
            className="-m-3"
          />
        )}
      </CardHeading>
      <ListSection>
        {monitors.length === 0 && (
          <View className="flex-row items-center gap-3 py-3">
            <Skeleton className="h-11 w-11 rounded-xl" />
            <View className="gap-2">
              <Skeleton className="h-3.5 w-36" />
              <Skeleton className="h-3 w-24" />
            </View>
          </View>
        )}
        {monitors.map((monitor) =>
          monitor.id === connectingId ? (
            <ListRow key={monitor.id} icon={Gauge} title={monitor.name} subtitle="Connecting…">
              <Spinner />
            </ListRow>
          ) : (
            <NearbyMonitorRow
              key={monitor.id}
              monitor={monitor}
              onPress={() => onSelect(monitor)}
            />
          ),
        )}
      </ListSection>
    </View>
  );
}
