import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';

import { MonitorStatusBadge } from '@/components/connect/MonitorStatusBadge';
import { ConnectionsSection } from '@/components/settings/connections/ConnectionsSection';
import { ProfileSection } from '@/components/settings/profile/ProfileSection';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { WatchRow } from '@/components/watch/WatchRow';
import { useMonitorStore } from '@/stores/monitorStore';

export function AppsDevicesScreen(): ReactElement {
  const monitorName = useMonitorStore((state) => state.monitor?.name);
  return (
    <Screen header={<ScreenHeader title="Apps & Devices" hasBackButton />}>
      <ScrollContent className="gap-4">
        <OfflineNotice />
        <ListSection title="Devices">
          <ListRow
            icon={Gauge}
            title="Rowing monitor"
            subtitle={monitorName ?? 'Connect your PM5'}
            onPress={() => router.navigate('/connect')}
          >
            {monitorName !== undefined && <MonitorStatusBadge />}
          </ListRow>
          <WatchRow />
        </ListSection>
        <ConnectionsSection />
        <ProfileSection />
        <ListSection title="Bring in past rows">
          <ListRow
            icon={Download}
            title="Import from Logbook"
            subtitle="Past seasons, with splits and strokes"
            onPress={() => router.navigate('/import')}
          />
          <ListRow
            icon={CloudDownload}
            title="Restore from backup"
            subtitle="Rows from another phone or tablet"
            onPress={() => router.navigate('/restore')}
          />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
