import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { CardHeading } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useLiveWorkoutStore } from '@/stores/liveWorkoutStore';
import { useMonitorStore } from '@/stores/monitorStore';
import { useSettingsStore } from '@/stores/settingsStore';

/** The monitor that the app reconnects to. Renders nothing before the first connection. */
export function RememberedMonitor(): ReactElement | null {
  const { monitor } = useRuntime();
  const name = useSettingsStore((settings) => settings.lastMonitorName);
  const isConnected = useMonitorStore((state) => state.status === 'connected');
  const hasLiveWorkout = useLiveWorkoutStore((state) => state.liveWorkout !== null);
  const [isConfirming, setIsConfirming] = useState(false);
  if (name === null) return null;

  function forgetMonitor(): void {
    setIsConfirming(false);
    monitor.forgetMonitor();
    void monitor.startScan();
  }

  return (
    <View className="gap-2.5">
      <CardHeading title="Your monitor" />
      <ListSection>
        <ListRow icon={Gauge} title={name} subtitle={isConnected ? 'Connected' : 'Not connected'}>
          <Button
            variant="link"
            size="small"
            label="Forget"
            onPress={() => (hasLiveWorkout ? setIsConfirming(true) : forgetMonitor())}
            className="-mr-3"
          />
        </ListRow>
      </ListSection>
      <AlertDialog
        isOpen={isConfirming}
        title="Forget this monitor?"
        message="The row in progress stops recording. What you’ve rowed so far is saved."
        confirmLabel="Forget monitor"
        isDestructive
        onConfirm={forgetMonitor}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
