import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import {
  type ConnectionProblem,
  getBluetoothProblem,
} from '@/components/connect/connectionProblems';
import { ConnectPrompt } from '@/components/connect/ConnectPrompt';
import { NearbyMonitorList } from '@/components/connect/NearbyMonitorList';
import { Button } from '@/components/ui/button';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useMonitorStore } from '@/stores/monitorStore';
import type { MonitorIdentity } from '@/types/monitor';

const NOTHING_FOUND: ConnectionProblem = {
  icon: SearchX,
  title: 'No monitor found',
  message:
    'Close any other rowing app: a monitor talks to one at a time. On an older PM5, choose More Options, then Turn Wireless ON.',
};
const SCAN_FAILED: ConnectionProblem = {
  icon: TriangleAlert,
  title: 'The search stopped',
  message: 'If it happens again, turn Bluetooth off and back on.',
};

interface MonitorSearchProps {
  onSelect: (monitor: MonitorIdentity) => void;
}

/** The nearby monitors, or the reason that there are none with the next step. */
export function MonitorSearch({ onSelect }: MonitorSearchProps): ReactElement {
  const { monitor: connection, services } = useRuntime();
  const { bluetoothState, scanStatus, nearbyMonitors, status, monitor } = useMonitorStore(
    (state) => state,
  );
  const connectedId = status === 'connected' ? monitor?.id : undefined;
  const monitors = nearbyMonitors.filter(({ id }) => id !== connectedId);
  const bluetoothProblem = getBluetoothProblem(bluetoothState);
  const startScan = (): void => void connection.startScan();

  if (bluetoothState === null) {
    return (
      <ConnectPrompt
        icon={BluetoothSearching}
        iconColor="accent"
        title="Pacelane uses Bluetooth"
        message="It reads your Concept2 PM5 and sends it workouts. Allow it when you’re asked."
      >
        <Button label="Find my monitor" onPress={startScan} />
      </ConnectPrompt>
    );
  }

  if (bluetoothProblem !== null) {
    return (
      <ConnectPrompt {...bluetoothProblem}>
        {bluetoothState !== 'unsupported' && (
          <Button
            label="Open settings"
            onPress={() => void services.bluetooth.openSystemSettings(bluetoothState)}
          />
        )}
      </ConnectPrompt>
    );
  }

  const hasScanEnded = scanStatus === 'finished' || scanStatus === 'failed';
  if (monitors.length > 0 || !hasScanEnded) {
    return <NearbyMonitorList monitors={monitors} onSelect={onSelect} onSearch={startScan} />;
  }

  if (connectedId !== undefined) {
    return <Button variant="outline" label="Search for another monitor" onPress={startScan} />;
  }

  return (
    <ConnectPrompt {...(scanStatus === 'failed' ? SCAN_FAILED : NOTHING_FOUND)}>
      <Button label="Search again" onPress={startScan} />
    </ConnectPrompt>
  );
}
