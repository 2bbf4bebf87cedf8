import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { SubscriptionRow } from '@/components/paywall/SubscriptionRow';
import { AppsDevicesRow } from '@/components/settings/AppsDevicesRow';
import { DefaultPaceSheet } from '@/components/settings/DefaultPaceSheet';
import { MonitorLogRow } from '@/components/settings/MonitorLogRow';
import { SheetRow } from '@/components/settings/SheetRow';
import { ThemeRow } from '@/components/settings/ThemeRow';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useSettingsStore } from '@/stores/settingsStore';
import { formatPace } from '@/utils/format';

export function SettingsScreen(): ReactElement {
  const defaultTargetPace = useSettingsStore((settings) => settings.defaultTargetPace);
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent className="gap-4">
        <ListSection>
          <SubscriptionRow />
          <AppsDevicesRow />
        </ListSection>
        <ListSection title="Preferences">
          <SheetRow
            icon={Target}
            title="Default target pace"
            subtitle={
              defaultTargetPace === null ? 'None' : `${formatPace(defaultTargetPace)} /500 m`
            }
            sheet={DefaultPaceSheet}
          />
          <ThemeRow />
        </ListSection>
        <ListSection title="Help">
          <MonitorLogRow />
        </ListSection>
        <ListSection>
          <ListRow title="Privacy" onPress={() => router.navigate('/privacy')} />
          <ListRow title="Terms" onPress={() => router.navigate('/terms')} />
          <ListRow title="About" onPress={() => router.navigate('/about')} />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
