import { createStore } from 'zustand/vanilla';

import { MonitorCommandError } from '@/lib/monitor/commandError';
import { Connector } from '@/lib/monitor/connector';
import { createMonitorLog } from '@/lib/monitor/monitorLog';
import { createRetryScheduler } from '@/lib/monitor/retryScheduler';
import { createScanner } from '@/lib/monitor/scanner';
import type { WorkoutCommands } from '@/lib/monitor/workoutCommands';
import type { SettingsStore } from '@/lib/settings/settings';
import type { BluetoothAdapter } from '@/types/bluetooth';
import type { MonitorConnection, MonitorEvent, MonitorState } from '@/types/monitor';
import type { AppLifecycle, Unsubscribe } from '@/types/services';
import { createEmitter } from '@/utils/emitter';

const INITIAL_STATE: MonitorState = {
  bluetoothState: null,
  status: 'disconnected',
  monitor: null,
  failure: null,
  dragFactor: null,
  strapHr: null,
  scanStatus: 'idle',
  nearbyMonitors: [],
};

interface MonitorConnectionDependencies {
  bluetooth: BluetoothAdapter;
  settings: SettingsStore;
  lifecycle: AppLifecycle;
}

/** Creating it does not call `bluetooth`, so no permission prompt appears. */
export function createMonitorConnection({
  bluetooth,
  settings,
  lifecycle,
}: MonitorConnectionDependencies): MonitorConnection {
  const store = createStore(() => INITIAL_STATE);
  const events = createEmitter<MonitorEvent>();
  const log = createMonitorLog();
  const retryScheduler = createRetryScheduler(lifecycle);
  const connector = new Connector({ bluetooth, settings, store, log, retryScheduler, emit });
  const scanner = createScanner({ bluetooth, store, refreshBluetoothState });
  let unsubscribes: Unsubscribe[] | null = null;
  let isDisposed = false;

  function emit(event: MonitorEvent): void {
    const { dragFactor, strapHr } = store.getState();
    if (event.kind === 'status' && event.dragFactor !== null && event.dragFactor !== dragFactor) {
      store.setState({ dragFactor: event.dragFactor });
    }
    if (event.kind === 'paceStatus' && event.hr !== strapHr) store.setState({ strapHr: event.hr });
    events.emit(event);
  }

  async function refreshBluetoothState(): Promise<void> {
    if (isDisposed) return;
    // A permission granted in the system settings raises no event, so the foreground is one too.
    unsubscribes ??= [
      bluetooth.subscribeToStateChange(() => void refreshBluetoothState()),
      lifecycle.subscribe((isForeground) => {
        if (isForeground) void refreshBluetoothState();
      }),
    ];
    const bluetoothState = await bluetooth.getState();
    if (isDisposed) return;
    store.setState({ bluetoothState });
    // iOS drops a pending connection without an event when Bluetooth is turned off.
    if (bluetoothState === 'poweredOff') connector.disconnect();
    connector.reconnect();
  }

  function getCommands(): WorkoutCommands {
    if (connector.commands !== null) return connector.commands;
    const { status } = store.getState();
    throw new MonitorCommandError(
      'notConnected',
      `Expected status = connected, received ${status}`,
    );
  }

  return {
    store,
    subscribe: events.subscribe,
    startScan: scanner.startScan,
    stopScan: scanner.stopScan,
    reconnect() {
      if (settings.getState().lastMonitorId === null) return;
      connector.reconnect();
      void refreshBluetoothState();
    },
    connect({ id, name }) {
      void refreshBluetoothState();
      return connector.connect({ id, name });
    },
    forgetMonitor: () => connector.forgetMonitor(),
    programWorkout: async (plan) => getCommands().programWorkout(plan),
    terminateWorkout: async () => getCommands().terminateWorkout(),
    getLogText: log.getText,
    dispose() {
      isDisposed = true;
      unsubscribes?.forEach((unsubscribe) => unsubscribe());
      scanner.dispose();
      connector.dispose();
    },
  };
}
