import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CardHeading } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { useMonitorStore } from '@/stores/monitorStore';
import { useSettingsStore } from '@/stores/settingsStore';

/** The monitor that the app reconnects to. Renders nothing before the first connection. */
export function RememberedMonitor({ onForget }: { onForget: () => void }): ReactElement | null {
  const name = useSettingsStore((settings) => settings.lastMonitorName);
  const isConnected = useMonitorStore((state) => state.status === 'connected');
  if (name === null) return null;

  return (
    <View className="gap-2.5">
      <CardHeading title="Your monitor" />
      <ListSection>
        <ListRow icon={Gauge} title={name} subtitle={isConnected ? 'Connected' : 'Not connected'}>
          <Button variant="link" size="small" label="Forget" onPress={onForget} className="-mr-3" />
        </ListRow>
      </ListSection>
    </View>
  );
}
