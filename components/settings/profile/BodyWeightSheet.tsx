import type { ReactElement } from 'react';

import { EditorSheet } from '@/components/settings/EditorSheet';
import { ReadWeightButton } from '@/components/settings/profile/ReadWeightButton';
import { useOptionalNumberField } from '@/components/settings/profile/useOptionalNumberField';
import { formatWeight, WEIGHT_SYMBOLS } from '@/components/settings/profile/weightText';
import type { SettingSheetProps } from '@/components/settings/SheetRow';
import { TextField } from '@/components/ui/text-field';
import { useSettingsStore, useUpdateSettings } from '@/stores/settingsStore';
import { parseWeight } from '@/utils/parseWeight';

const LIGHTWEIGHT_LIMITS = {
  metric: '75 kg for men and 61.5 kg for women',
  imperial: '165 lb for men and 135 lb for women',
};

export function BodyWeightSheet({ onClose }: SettingSheetProps): ReactElement {
  const weightKg = useSettingsStore((settings) => settings.weightKg);
  const units = useSettingsStore((settings) => settings.units);
  const updateSettings = useUpdateSettings();
  const field = useOptionalNumberField(
    weightKg === null ? '' : formatWeight(weightKg, units),
    (text) => parseWeight(text, units),
  );

  function saveWeight(): void {
    if (!field.validate()) return;
    // The text is rounded, so saving it unchanged could move the weight across a class limit.
    if (field.isChanged) updateSettings({ weightKg: field.value });
    onClose();
  }

  return (
    <EditorSheet
      title="Body weight"
      hasChanges={field.isChanged}
      onSave={saveWeight}
      onClose={onClose}
    >
      <TextField
        label="Your weight"
        unit={WEIGHT_SYMBOLS[units]}
        inputMode="decimal"
        hint={`Sets your weight class in the Logbook. Lightweight is up to ${LIGHTWEIGHT_LIMITS[units]}. You count as heavyweight until a connected Logbook gives your gender.`}
        onSubmitEditing={saveWeight}
        {...field.inputProps}
      />
      <ReadWeightButton
        onRead={(readWeightKg) => field.inputProps.onChangeText(formatWeight(readWeightKg, units))}
      />
    </EditorSheet>
  );
}
