import type { StoreApi } from 'zustand/vanilla';

import type { MonitorLog } from '@/lib/monitor/monitorLog';
import { type MonitorSession, startMonitorSession } from '@/lib/monitor/monitorSession';
import type { RetryScheduler } from '@/lib/monitor/retryScheduler';
import type { WorkoutCommands } from '@/lib/monitor/workoutCommands';
import type { SettingsStore } from '@/lib/settings/settings';
import type { BluetoothAdapter } from '@/types/bluetooth';
import type {
  ConnectionFailure,
  MonitorEvent,
  MonitorIdentity,
  MonitorState,
} from '@/types/monitor';

const REQUEST_TIMEOUT_MS = 15_000;
// Android's first attempt often fails at once with GATT error 133.
const MAX_REQUEST_ATTEMPT_COUNT = 2;

interface ConnectorDependencies {
  bluetooth: BluetoothAdapter;
  settings: SettingsStore;
  store: StoreApi<MonitorState>;
  log: MonitorLog;
  retryScheduler: RetryScheduler;
  emit(event: MonitorEvent): void;
}

/** A connection that the rower asked for. */
interface ConnectionRequest {
  attemptCount: number;
  timer: ReturnType<typeof setTimeout>;
  resolve(isConnected: boolean): void;
}

/** Decides which monitor to connect to and when. It holds at most one session. */
export class Connector {
  /** Null unless a monitor is connected. */
  commands: WorkoutCommands | null = null;
  private session: MonitorSession | null = null;
  private request: ConnectionRequest | null = null;
  private disconnection = Promise.resolve();

  constructor(private readonly dependencies: ConnectorDependencies) {}

  connect(monitor: MonitorIdentity): Promise<boolean> {
    const { store } = this.dependencies;
    if (this.commands && store.getState().monitor?.id === monitor.id) return Promise.resolve(true);

    this.disconnect();
    store.setState({ status: 'connecting', monitor, failure: null });
    return new Promise((resolve) => {
      const failure: ConnectionFailure = { reason: 'unreachable', monitor };
      const timer = setTimeout(() => this.reportFailure(failure), REQUEST_TIMEOUT_MS);
      this.request = { attemptCount: 0, timer, resolve };
      this.startSession(monitor);
    });
  }

  /** Connects to the last monitor unless a session exists. Call again when Bluetooth powers on. */
  reconnect(): void {
    const { settings, store, retryScheduler } = this.dependencies;
    if (this.session !== null) return;
    const { lastMonitorId, lastMonitorName } = settings.getState();
    if (lastMonitorId === null) return store.setState({ status: 'disconnected', monitor: null });

    const monitor = { id: lastMonitorId, name: lastMonitorName ?? 'PM5' };
    store.setState({ status: 'reconnecting', monitor });
    retryScheduler.cancelRetry();
    retryScheduler.startSeries();
    this.startSessionIfPoweredOn(monitor);
  }

  /** Cancels the request, retry or session in progress. */
  disconnect(): void {
    this.finishRequest(false);
    this.dependencies.retryScheduler.cancelRetry();
    this.closeSession();
  }

  forgetMonitor(): void {
    this.disconnect();
    this.dependencies.settings.setState({ lastMonitorId: null, lastMonitorName: null });
    this.dependencies.store.setState({ status: 'disconnected', monitor: null, failure: null });
  }

  /** As `disconnect`, without a store update or an event. */
  dispose(): void {
    this.commands = null;
    this.disconnect();
  }

  private startSessionIfPoweredOn(monitor: MonitorIdentity): void {
    const { bluetoothState } = this.dependencies.store.getState();
    // Location is needed only to scan.
    if (bluetoothState === 'poweredOn' || bluetoothState === 'locationOff') {
      this.startSession(monitor);
    }
  }

  private startSession(monitor: MonitorIdentity): void {
    const { bluetooth, log, emit } = this.dependencies;
    if (this.request !== null) this.request.attemptCount += 1;
    this.session = startMonitorSession({
      bluetooth,
      log,
      monitorId: monitor.id,
      previousDisconnection: this.disconnection,
      onConnected: (commands) => this.handleConnection(monitor, commands),
      onPacket: emit,
      onFailure: () => this.handleSessionFailure(monitor),
      onUnsupportedMachine: (machine) => {
        if (monitor.id === this.dependencies.settings.getState().lastMonitorId) {
          this.forgetMonitor();
        }
        this.reportFailure({ reason: 'unsupportedMachine', monitor, machine });
      },
    });
  }

  private closeSession(): void {
    const wasConnected = this.commands !== null;
    this.disconnection = this.session?.close() ?? this.disconnection;
    this.session = null;
    this.commands = null;
    if (!wasConnected) return;
    this.dependencies.store.setState({ status: 'reconnecting', dragFactor: null, strapHr: null });
    this.dependencies.emit({ kind: 'disconnected' });
  }

  private handleConnection(monitor: MonitorIdentity, commands: WorkoutCommands): void {
    const { settings, store, emit } = this.dependencies;
    this.commands = commands;
    settings.setState({ lastMonitorId: monitor.id, lastMonitorName: monitor.name });
    store.setState({ status: 'connected', monitor, failure: null });
    emit({ kind: 'connected', monitorId: monitor.id });
    this.finishRequest(true);
  }

  private handleSessionFailure(monitor: MonitorIdentity): void {
    const wasConnected = this.commands !== null;
    this.closeSession();
    if (wasConnected) this.reconnect();
    else if (this.request === null) {
      this.dependencies.retryScheduler.scheduleRetry(() => this.startSessionIfPoweredOn(monitor));
    } else if (this.request.attemptCount < MAX_REQUEST_ATTEMPT_COUNT) this.startSession(monitor);
    else this.reportFailure({ reason: 'unreachable', monitor });
  }

  private reportFailure(failure: ConnectionFailure): void {
    this.disconnect();
    this.dependencies.store.setState({ failure });
    this.reconnect();
  }

  private finishRequest(isConnected: boolean): void {
    clearTimeout(this.request?.timer);
    this.request?.resolve(isConnected);
    this.request = null;
  }
}
