import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { createSampleBackups, UNREADABLE_BACKUPS } from '@/dev/cloud/sampleBackups';
import { ControlGroup } from '@/dev/control-panel/ControlGroup';
import { FaultChips } from '@/dev/control-panel/FaultChips';
import type { DevEnvironment } from '@/dev/devEnvironment';

const BACKUP_DAY_COUNT = 180;

const FAULTS = [
  { value: 'fail', label: 'Fail' },
  { value: 'hang', label: 'Hang' },
  { value: 'full', label: 'Full' },
] as const;

export function CloudControls({ standIns }: DevEnvironment): ReactElement {
  const { controls, putFile } = standIns.cloud;
  const { isSignedOut, fault } = useStore(controls);
  return (
    <ControlGroup title="Cloud backup">
      <Chip
        label="Signed out"
        isSelected={isSignedOut}
        onPress={() => controls.setState({ isSignedOut: !isSignedOut })}
      />
      <FaultChips
        options={FAULTS}
        fault={fault}
        onChange={(value) => controls.setState({ fault: value })}
      />
      <Chip
        label="Add another phone's backups"
        onPress={() => createSampleBackups(BACKUP_DAY_COUNT).forEach(putFile)}
      />
      <Chip label="Add unreadable files" onPress={() => UNREADABLE_BACKUPS.forEach(putFile)} />
    </ControlGroup>
  );
}
