import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { showToast } from '@/components/ui/toast';
import { ControlGroup } from '@/dev/control-panel/ControlGroup';
import type { DevEnvironment } from '@/dev/devEnvironment';
import {
  deleteSavedWorkouts,
  INITIAL_DAY_COUNT,
  saveSampleHistory,
} from '@/dev/samples/sampleHistory';

export function SampleControls({ runtime }: DevEnvironment): ReactElement {
  const [runningLabel, setRunningLabel] = useState<string | null>(null);
  const operationsByLabel = {
    'Load 4 months': () => saveSampleHistory(runtime, INITIAL_DAY_COUNT),
    'Load a year': () => saveSampleHistory(runtime, 365),
    'Delete every row': () => deleteSavedWorkouts(runtime),
  };

  async function runOperation(label: string, operation: () => Promise<void>): Promise<void> {
    setRunningLabel(label);
    await operation().catch((error) => showToast({ type: 'error', title: String(error) }));
    setRunningLabel(null);
  }

  return (
    <ControlGroup title="Sample rows">
      {Object.entries(operationsByLabel).map(([label, operation]) => (
        <Chip
          key={label}
          label={label}
          isSelected={label === runningLabel}
          disabled={runningLabel !== null}
          onPress={() => runOperation(label, operation)}
        />
      ))}
    </ControlGroup>
  );
}
