import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { ControlGroup } from '@/dev/control-panel/ControlGroup';
import type { DevEnvironment } from '@/dev/devEnvironment';

export function ShareSheetControls({ standIns }: DevEnvironment): ReactElement {
  const { store } = standIns.shareSheet;
  const { lastSharedFile, isFailing } = useStore(store);
  return (
    <ControlGroup title={`Share sheet: ${lastSharedFile?.fileName ?? 'nothing shared yet'}`}>
      <Chip
        label="Fail"
        isSelected={isFailing}
        onPress={() => store.setState({ isFailing: !isFailing })}
      />
    </ControlGroup>
  );
}
