import type { StoreApi } from 'zustand/vanilla';

import type { BluetoothState } from '@/types/bluetooth';
import type { MonitorPacket } from '@/types/monitorPackets';
import type { WorkoutPlan } from '@/types/plan';
import type { Unsubscribe } from '@/types/services';

export interface MonitorIdentity {
  id: string;
  /** "PM5 430512877" */
  name: string;
}

export interface NearbyMonitor extends MonitorIdentity {
  rssiDbm: number | null;
}

export type UnsupportedMachine = 'SkiErg' | 'BikeErg' | 'Dyno';

export type ConnectionFailure =
  | { reason: 'unreachable'; monitor: MonitorIdentity }
  | { reason: 'unsupportedMachine'; monitor: MonitorIdentity; machine: UnsupportedMachine };

export interface MonitorState {
  /** Null until Bluetooth is first used, since reading it prompts for permission on iOS. */
  bluetoothState: BluetoothState | null;
  /** `connecting` is one attempt that the rower asked for; `reconnecting` repeats until it succeeds. */
  status: 'disconnected' | 'connecting' | 'reconnecting' | 'connected';
  /** The connected, remembered or requested monitor. */
  monitor: MonitorIdentity | null;
  failure: ConnectionFailure | null;
  /** The latest drag factor on this connection. */
  dragFactor: number | null;
  /** The latest reading of a strap paired to the monitor. */
  strapHr: number | null;
  scanStatus: 'idle' | 'scanning' | 'finished' | 'failed';
  /** In order of discovery. */
  nearbyMonitors: NearbyMonitor[];
}

/** Packets arrive only between `connected` and `disconnected`, and only from a rowing machine. */
export type MonitorEvent =
  { kind: 'connected'; monitorId: string } | { kind: 'disconnected' } | MonitorPacket;

/** One line of a capture file. `characteristic` is the 4-digit identifier, such as "0031". */
export type CaptureEvent =
  | { timeMs: number; direction: 'connect' | 'disconnect' }
  | { timeMs: number; direction: 'notify' | 'write'; characteristic: string; hex: string };

export interface MonitorConnection {
  store: StoreApi<MonitorState>;
  subscribe(listener: (event: MonitorEvent) => void): Unsubscribe;
  /** Keeps connecting to the last monitor. Without one, Bluetooth is not touched. */
  reconnect(): void;
  /** Requests permission, then fills `nearbyMonitors`. Never rejects. */
  startScan(): Promise<void>;
  stopScan(): void;
  /** Resolves to false, with `failure` set in the store, if the attempt fails. */
  connect(monitor: MonitorIdentity): Promise<boolean>;
  /** Disconnects and stops reconnecting, also at later launches. */
  forgetMonitor(): void;
  /** Resolves once the monitor's status shows `plan`. Rejects with a `MonitorCommandError`. */
  programWorkout(plan: WorkoutPlan): Promise<void>;
  /** Resolves once the monitor has left the workout. Rejects with a `MonitorCommandError`. */
  terminateWorkout(): Promise<void>;
  /** Recent Bluetooth traffic as JSON lines of `CaptureEvent`. Empty before the first connection. */
  getLogText(): string;
  dispose(): void;
}
