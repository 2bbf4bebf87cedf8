import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { ControlGroup } from '@/dev/control-panel/ControlGroup';
import { StoreFieldControl } from '@/dev/control-panel/StoreFieldControl';
import type { DevEnvironment } from '@/dev/devEnvironment';

export function WatchControls({ standIns }: DevEnvironment): ReactElement {
  const { store } = standIns.watchConnection;
  const { isRunning, isOutOfRange } = useStore(store);
  return (
    <>
      <StoreFieldControl
        title="Watch"
        store={store}
        field="availability"
        options={['ready', 'notInstalled', 'notPaired']}
      />
      <ControlGroup title="Companion (turn the watch on in Apps & Devices first)">
        <Chip
          label="Running"
          isSelected={isRunning}
          onPress={() => store.setState({ isRunning: !isRunning })}
        />
        <Chip
          label="Out of range"
          isSelected={isOutOfRange}
          onPress={() => store.setState({ isOutOfRange: !isOutOfRange })}
        />
      </ControlGroup>
    </>
  );
}
