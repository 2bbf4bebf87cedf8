import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { ControlGroup } from '@/dev/control-panel/ControlGroup';
import type { DevEnvironment } from '@/dev/devEnvironment';
import type { SimulatorControls } from '@/dev/monitor/controls';
import { formatDuration } from '@/utils/format';

const FIXED_PACES = [105, 118, 120, 125, 140];
const SPEEDS = [0, 1, 4, 20, 100];
const SLOW_CONNECTION_DELAY_MS = 6000;

export function MonitorControls({ standIns: { bluetooth } }: DevEnvironment): ReactElement {
  const { store, monitor } = bluetooth;
  const controls = useStore(store);

  /** Pressing a selected chip restores the control's initial value. */
  function renderOption<Name extends keyof SimulatorControls>(
    label: string,
    name: Name,
    value: SimulatorControls[Name],
  ): ReactElement {
    const isSelected = controls[name] === value;
    const nextValue = isSelected ? store.getInitialState()[name] : value;
    return (
      <Chip
        key={label}
        label={label}
        isSelected={isSelected}
        onPress={() => store.setState({ [name]: nextValue })}
      />
    );
  }

  return (
    <>
      <ControlGroup title="Rower">
        <Chip label="Start rowing" onPress={monitor.startRowing} />
        {renderOption('Pause', 'isPaused', true)}
        {renderOption('Heart-rate strap', 'hasHeartRateStrap', true)}
      </ControlGroup>
      <ControlGroup title="Pace">
        {renderOption('Drift', 'fixedPace', null)}
        {FIXED_PACES.map((pace) => renderOption(formatDuration(pace), 'fixedPace', pace))}
      </ControlGroup>
      <ControlGroup title="Speed">
        {SPEEDS.map((speed) => renderOption(`${speed}×`, 'speed', speed))}
      </ControlGroup>
      <ControlGroup title="Monitor buttons">
        <Chip label="Menu" onPress={monitor.pressMenu} />
        <Chip
          label="Set 500 m"
          onPress={() =>
            monitor.setWorkout({ type: 'distance', targetValue: 500, targetPace: null })
          }
        />
        <Chip
          label="Set 250 m intervals"
          onPress={() =>
            monitor.setFixedIntervals({
              type: 'distance',
              targetValue: 250,
              restDurationS: 30,
              targetPace: null,
            })
          }
        />
      </ControlGroup>
      <ControlGroup title="Bluetooth">
        {renderOption('Out of range', 'isInRange', false)}
        {renderOption('Silent link', 'isLinkSilent', true)}
        {renderOption('Permission denied', 'bluetoothState', 'unauthorized')}
        {renderOption('Bluetooth off', 'bluetoothState', 'poweredOff')}
        {renderOption('Connection fails', 'failsToConnect', true)}
        {renderOption('Slow connection', 'connectDelayMs', SLOW_CONNECTION_DELAY_MS)}
      </ControlGroup>
      <ControlGroup title="Monitor faults">
        {renderOption('Refuses workouts', 'workoutHandling', 'reject')}
        {renderOption('Ignores Stop', 'ignoresTerminate', true)}
      </ControlGroup>
      <ControlGroup title="Hardware, from the next connection">
        {renderOption('First generation', 'isFirstGeneration', true)}
        {renderOption('SkiErg', 'machineType', 'skiErg')}
        {renderOption('BikeErg', 'machineType', 'bikeErg')}
      </ControlGroup>
    </>
  );
}
