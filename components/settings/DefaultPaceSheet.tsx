import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { EditorSheet } from '@/components/settings/EditorSheet';
import type { SettingSheetProps } from '@/components/settings/SheetRow';
import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import { PaceField } from '@/components/workout-builder/PaceField';
import { useSetDefaultTargetPace } from '@/lib/hooks/usePlanDraft';
import { PACE_FIELD } from '@/lib/plans/fields';
import { useSettingsStore } from '@/stores/settingsStore';

export function DefaultPaceSheet({ onClose }: SettingSheetProps): ReactElement {
  const storedPace = useSettingsStore((settings) => settings.defaultTargetPace);
  const setDefaultTargetPace = useSetDefaultTargetPace();
  const [hasTarget, setHasTarget] = useState(storedPace !== null);
  const [pace, setPace] = useState<number | null>(storedPace ?? PACE_FIELD.defaultValue);
  const defaultTargetPace = hasTarget ? pace : null;

  function savePace(): void {
    // The field shows its error only once it has lost the focus.
    Keyboard.dismiss();
    if (hasTarget && pace === null) return;
    setDefaultTargetPace(defaultTargetPace);
    onClose();
  }

  return (
    <EditorSheet
      title="Default target pace"
      hasChanges={defaultTargetPace !== storedPace}
      onSave={savePace}
      onClose={onClose}
    >
      <ListRow title="Start with a target" subtitle="You can still change it for each row.">
        <Switch label="Start with a target" isOn={hasTarget} onChange={setHasTarget} />
      </ListRow>
      {hasTarget && <PaceField pace={pace} onPaceChange={setPace} />}
    </EditorSheet>
  );
}
