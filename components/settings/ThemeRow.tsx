import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSettingsStore, useUpdateSettings } from '@/stores/settingsStore';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeRow(): ReactElement {
  const storedTheme = useSettingsStore((settings) => settings.theme);
  const updateSettings = useUpdateSettings();
  return (
    <View className="pb-4">
      <ListRow icon={SunMoon} title="Theme" subtitle="The rowing screen is always dark" />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={storedTheme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </View>
  );
}
