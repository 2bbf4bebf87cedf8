import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { ControlGroup } from '@/dev/control-panel/ControlGroup';
import type { DevEnvironment } from '@/dev/devEnvironment';
import { resetInstall } from '@/dev/resetInstall';

export function StorageControls(environment: DevEnvironment): ReactElement {
  const { store } = environment.sqlConnection;
  const { isDiskFull } = useStore(store);
  return (
    <ControlGroup title="Storage">
      <Chip
        label="Disk full"
        isSelected={isDiskFull}
        onPress={() => store.setState({ isDiskFull: !isDiskFull })}
      />
      <Chip label="Reset to a fresh install" onPress={() => resetInstall(environment)} />
    </ControlGroup>
  );
}
