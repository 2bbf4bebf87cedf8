import type { ReactElement } from 'react';

import { TransferSection } from '@/components/import/TransferSection';
import { ConnectionsSection } from '@/components/settings/connections/ConnectionsSection';
import { MonitorRow } from '@/components/settings/MonitorRow';
import { ProfileSection } from '@/components/settings/profile/ProfileSection';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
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
        <TransferSection />
      </ScrollContent>
    </Screen>
  );
}
