import type { ReactElement } from 'react';

import type { SettingSheetProps } from '@/components/settings/SheetRow';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSettingsStore, useUpdateSettings } from '@/stores/settingsStore';
import { UNIT_SYSTEMS, type UnitSystem } from '@/types/settings';

export const UNIT_LABELS: Record<UnitSystem, string> = { metric: 'Metric', imperial: 'Imperial' };

const UNIT_OPTIONS = UNIT_SYSTEMS.map((value) => ({ value, label: UNIT_LABELS[value] }));

const UNIT_DESCRIPTIONS: Record<UnitSystem, string> = {
  metric: 'Weight in kilograms and force in newtons.',
  imperial: 'Weight in pounds and force in pounds-force.',
};

export function UnitsSheet({ onClose }: SettingSheetProps): ReactElement {
  const storedUnits = useSettingsStore((settings) => settings.units);
  const updateSettings = useUpdateSettings();
  return (
    <Sheet title="Units" onClose={onClose}>
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={storedUnits}
        onChange={(units) => updateSettings({ units })}
      />
      <Text variant="description">
        {UNIT_DESCRIPTIONS[storedUnits]} Distance is always in metres, as on the monitor.
      </Text>
      <Button label="Done" onPress={() => onClose()} />
    </Sheet>
  );
}
