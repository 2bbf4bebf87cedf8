import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { ConnectionsSection } from '@/components/settings/connections/ConnectionsSection';
import { MonitorRow } from '@/components/settings/MonitorRow';
import { ProfileSection } from '@/components/settings/profile/ProfileSection';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { WatchRow } from '@/components/watch/WatchRow';

export function AppsDevicesScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Apps & Devices" hasBackButton />}>
      <ScrollContent className="gap-4">
        <OfflineNotice />
        <ListSection title="Devices">
          <MonitorRow />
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
