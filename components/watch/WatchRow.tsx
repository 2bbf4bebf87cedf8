import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import type { WatchState } from '@/lib/heart-rate/watchReceiver';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useSettingsStore, useUpdateSettings } from '@/stores/settingsStore';
import { useWatchStore } from '@/stores/watchStore';
import type { DeviceInfo } from '@/types/services';

const WATCH_TEXT = {
  ios: {
    name: 'Apple Watch',
    notPaired: 'None paired · Pair one in the Watch app',
    notInstalled: 'Not installed · Add Pacelane in the Watch app',
  },
  android: {
    name: 'Wear OS watch',
    notPaired: 'None paired · Pair one with this phone and keep it nearby',
    notInstalled: 'Not installed · Get Pacelane from Google Play on your watch',
  },
};

function describeWatch(
  { availability, reading }: WatchState,
  platform: DeviceInfo['platform'],
): string {
  if (reading !== null) return `Streaming · ${reading.bpm} bpm`;
  if (availability === null) return 'Looking for your watch…';
  if (availability === 'ready') {
    return 'Ready · Starts when you row\nFirst time? Tap Start on the watch';
  }
  return WATCH_TEXT[platform][availability];
}

export function WatchRow(): ReactElement {
  const { platform, isTablet } = useRuntime().services.device;
  const isEnabled = useSettingsStore(({ isWatchEnabled }) => isWatchEnabled);
  const updateSettings = useUpdateSettings();
  const description = useWatchStore((state) => describeWatch(state, platform));

  if (isTablet) {
    return (
      <ListRow
        icon={HeartPulse}
        title="Heart rate strap"
        subtitle="Watches pair only with phones. Connect a strap to the monitor, under Connect on its main menu, and your heart rate shows here too."
      />
    );
  }
  const { name } = WATCH_TEXT[platform];
  return (
    <ListRow
      icon={Watch}
      title={name}
      subtitle={isEnabled ? description : 'Off · Turn on for heart rate'}
    >
      <Switch
        label={name}
        isOn={isEnabled}
        onChange={(isWatchEnabled) => updateSettings({ isWatchEnabled })}
      />
    </ListRow>
  );
}
