import type { ReactElement } from 'react';

import { BodyWeightSheet } from '@/components/settings/profile/BodyWeightSheet';
import { MaxHeartRateSheet } from '@/components/settings/profile/MaxHeartRateSheet';
import { UNIT_LABELS, UnitsSheet } from '@/components/settings/profile/UnitsSheet';
import { formatWeight, WEIGHT_SYMBOLS } from '@/components/settings/profile/weightText';
import { SheetRow } from '@/components/settings/SheetRow';
import { ListSection } from '@/components/ui/list-section';
import { getMaxHeartRate } from '@/lib/analysis/maxHeartRate';
import { useWeightClass } from '@/stores/logbookProfileStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { joinDetails } from '@/utils/format';

export function ProfileSection(): ReactElement {
  const maxHr = useSettingsStore(getMaxHeartRate);
  const weightKg = useSettingsStore((settings) => settings.weightKg);
  const units = useSettingsStore((settings) => settings.units);
  const weightClass = useWeightClass();
  const weightText =
    weightKg === null ? 'Not set' : `${formatWeight(weightKg, units)} ${WEIGHT_SYMBOLS[units]}`;
  return (
    <ListSection title="About you">
      <SheetRow title="Max heart rate" value={`${maxHr} bpm`} sheet={MaxHeartRateSheet} />
      <SheetRow
        title="Body weight"
        value={joinDetails([weightText, weightClass])}
        sheet={BodyWeightSheet}
      />
      <SheetRow title="Units" value={UNIT_LABELS[units]} sheet={UnitsSheet} />
    </ListSection>
  );
}
