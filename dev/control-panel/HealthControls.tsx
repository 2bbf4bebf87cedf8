import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { ControlGroup } from '@/dev/control-panel/ControlGroup';
import { FaultChips } from '@/dev/control-panel/FaultChips';
import type { DevEnvironment } from '@/dev/devEnvironment';
import { setHealthAccess } from '@/dev/health/healthControls';

const FAULTS = [
  { value: 'fail', label: 'Fail' },
  { value: 'hang', label: 'Hang' },
  { value: 'loseResponse', label: 'Lose response' },
] as const;

export function HealthControls({ standIns }: DevEnvironment): ReactElement {
  const { controls } = standIns.healthStore;
  const { availability, isRefusing, fault } = useStore(controls);
  const isAvailable = availability === 'available';
  return (
    <ControlGroup title="Health">
      <Chip
        label="Access refused"
        isSelected={isRefusing}
        onPress={() => setHealthAccess(controls, isRefusing)}
      />
      <Chip
        label="Unavailable"
        isSelected={!isAvailable}
        onPress={() =>
          controls.setState({ availability: isAvailable ? 'unsupported' : 'available' })
        }
      />
      <FaultChips
        options={FAULTS}
        fault={fault}
        onChange={(value) => controls.setState({ fault: value })}
      />
    </ControlGroup>
  );
}
