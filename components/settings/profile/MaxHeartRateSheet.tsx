import type { ReactElement } from 'react';

import { EditorSheet } from '@/components/settings/EditorSheet';
import { useOptionalNumberField } from '@/components/settings/profile/useOptionalNumberField';
import type { SettingSheetProps } from '@/components/settings/SheetRow';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { getMaxHeartRate } from '@/lib/analysis/maxHeartRate';
import { useSettingsStore, useUpdateSettings } from '@/stores/settingsStore';
import { parseWholeNumber } from '@/utils/parseWholeNumber';

const MAX_HR_RANGE = { minimum: 100, maximum: 240 };
const AGE_RANGE = { minimum: 5, maximum: 110 };

export function MaxHeartRateSheet({ onClose }: SettingSheetProps): ReactElement {
  const maxHr = useSettingsStore((settings) => settings.maxHr);
  const birthYear = useSettingsStore((settings) => settings.birthYear);
  const updateSettings = useUpdateSettings();
  const currentYear = new Date().getFullYear();

  const maxHrField = useOptionalNumberField(String(maxHr ?? ''), (text) =>
    parseWholeNumber(text, MAX_HR_RANGE, 'a heart rate'),
  );
  const ageField = useOptionalNumberField(
    birthYear === null ? '' : String(currentYear - birthYear),
    (text) => parseWholeNumber(text, AGE_RANGE, 'an age'),
  );
  const changes = {
    maxHr: maxHrField.value,
    birthYear: ageField.value === null ? null : currentYear - ageField.value,
  };

  function saveChanges(): void {
    if ([maxHrField.validate(), ageField.validate()].includes(false)) return;
    updateSettings(changes);
    onClose();
  }

  return (
    <EditorSheet
      title="Max heart rate"
      hasChanges={maxHrField.isChanged || ageField.isChanged}
      onSave={saveChanges}
      onClose={onClose}
    >
      <TextField
        label="Your maximum, if you know it"
        unit="bpm"
        inputMode="numeric"
        {...maxHrField.inputProps}
      />
      <TextField
        label="Or your age"
        unit="years"
        inputMode="numeric"
        hint="Gives an estimate of 220 minus your age."
        {...ageField.inputProps}
      />
      <Text variant="description">
        The zones of every row will use <Text variant="label">{getMaxHeartRate(changes)} bpm</Text>.
      </Text>
    </EditorSheet>
  );
}
