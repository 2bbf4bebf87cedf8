import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothState } from '@/types/bluetooth';

export const MACHINE_TYPE_CODES = { rowErg: 0, skiErg: 128, bikeErg: 192 };

export interface SimulatorControls {
  /** Seeds the strokes of the next workout. */
  seed: number;
  /** Seconds per 500 m. When null, the rower drifts either side of the target pace. */
  fixedPace: number | null;
  /** Simulated seconds per real second during a workout. At 0 the last status repeats. */
  speed: number;
  /** The rower lets go of the handle after the current stroke. */
  isPaused: boolean;
  /** The rower starts 3 s after a workout is loaded. Otherwise call `startRowing`. */
  startsAutomatically: boolean;
  rowsDuringRest: boolean;
  hasHeartRateStrap: boolean;

  machineType: keyof typeof MACHINE_TYPE_CODES;
  /** Short packets, no `0016` or `003d`, and force curves over CSAFE. Set before connecting. */
  isFirstGeneration: boolean;
  /** `discard` acknowledges a workout without loading it; `ignore` sends no response. */
  workoutHandling: 'load' | 'reject' | 'discard' | 'ignore';
  /** Rejects a target pace outside variable intervals. */
  rejectsTargetPace: boolean;
  /** Acknowledges the terminate command without ending the workout. */
  ignoresTerminate: boolean;
  /** Seconds from the end of a workout to its summary. When null, no summary is sent. */
  summaryDelayS: number | null;

  bluetoothState: BluetoothState;
  /** When false, links drop, scans find no monitor and `connect` stays pending. */
  isInRange: boolean;
  /** Notifications are lost without a disconnect event. */
  isLinkSilent: boolean;
  failsToConnect: boolean;
  connectDelayMs: number;
}

export type ControlStore = StoreApi<SimulatorControls>;

export function createControlStore(): ControlStore {
  return createStore<SimulatorControls>(() => ({
    seed: 1,
    fixedPace: null,
    speed: 1,
    isPaused: false,
    startsAutomatically: true,
    rowsDuringRest: true,
    hasHeartRateStrap: false,
    machineType: 'rowErg',
    isFirstGeneration: false,
    workoutHandling: 'load',
    rejectsTargetPace: false,
    ignoresTerminate: false,
    summaryDelayS: 1.5,
    bluetoothState: 'poweredOn',
    isInRange: true,
    isLinkSilent: false,
    failsToConnect: false,
    connectDelayMs: 0,
  }));
}
