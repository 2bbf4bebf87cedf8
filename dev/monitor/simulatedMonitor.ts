import type { ControlStore } from '@/dev/monitor/controls';
import { createCsafeResponder } from '@/dev/monitor/csafeResponder';
import { Firmware } from '@/dev/monitor/firmware';
import type { SimulatedPacket } from '@/dev/monitor/packet';
import {
  createFixedIntervalProgram,
  createProgram,
  type MonitorProgram,
} from '@/dev/monitor/program';
import type { CompletedSplit, Totals } from '@/dev/monitor/workoutCounters';
import type { PlannedInterval, WorkoutPlan } from '@/types/plan';

const SAMPLE_INTERVAL_S = 0.5;

/** The totals are the exact work totals of the latest workout, and outlast its end. */
export interface MonitorSnapshot extends Totals {
  program: MonitorProgram;
  workoutState: number;
  isRunning: boolean;
  splits: readonly CompletedSplit[];
}

export interface SimulatedMonitor {
  /** Simulates `durationS` at once, whatever the `speed` control, and delivers its packets. */
  advance(durationS: number): void;
  /** Sets a workout with the monitor's own buttons. */
  setWorkout(plan: WorkoutPlan): void;
  /** Sets an interval that repeats until the workout is terminated. */
  setFixedIntervals(interval: PlannedInterval): void;
  /** Starts the loaded workout, or a Just Row if there is none. */
  startRowing(): void;
  pressMenu(): void;
  getSnapshot(): MonitorSnapshot;
  /** From 0 when nobody rows to 1 in a sprint. A 2:00 pace is about 0.76. */
  getEffort(): number;
  writeCsafe(chunk: Uint8Array): void;
  /** The monitor accepts one listener, as the hardware accepts one app. */
  setPacketListener(listener: ((packet: SimulatedPacket) => void) | null): void;
  dispose(): void;
}

/** A PM5 with a rower. Its timer runs only while it has a listener or something to simulate. */
export function createSimulatedMonitor(controls: ControlStore): SimulatedMonitor {
  const firmware = new Firmware(controls, sendPackets);
  let packetListener: ((packet: SimulatedPacket) => void) | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;
  let unsimulatedS = 0;

  function sendPackets(packets: SimulatedPacket[]): void {
    for (const packet of packets) packetListener?.(packet);
  }

  function advance(durationS: number): void {
    unsimulatedS += durationS;
    while (unsimulatedS >= SAMPLE_INTERVAL_S) {
      unsimulatedS -= SAMPLE_INTERVAL_S;
      firmware.runSample(SAMPLE_INTERVAL_S);
    }
  }

  function runTick(): void {
    const speed = firmware.isRunning ? controls.getState().speed : 1;
    if (speed === 0) firmware.sendStatus();
    advance(SAMPLE_INTERVAL_S * speed);
    if (packetListener === null && firmware.isIdle) stopTimer();
  }

  function startTimer(): void {
    timer ??= setInterval(runTick, SAMPLE_INTERVAL_S * 1000);
  }

  function stopTimer(): void {
    clearInterval(timer);
    timer = undefined;
  }

  function loadProgram(program: MonitorProgram): void {
    firmware.loadProgram(program);
    startTimer();
  }

  return {
    advance,
    setWorkout: (plan) => loadProgram(createProgram(plan)),
    setFixedIntervals: (interval) => loadProgram(createFixedIntervalProgram(interval)),
    startRowing() {
      firmware.isStartRequested = true;
      startTimer();
    },
    pressMenu() {
      firmware.terminateWorkout();
      startTimer();
    },
    getSnapshot() {
      const { program, workoutState, isRunning, workout } = firmware;
      const { work, completedSplits } = workout.counters;
      return { ...work, program, workoutState, isRunning, splits: [...completedSplits] };
    },
    getEffort: () => firmware.getEffort(),
    writeCsafe: createCsafeResponder(firmware, controls, sendPackets),
    setPacketListener(listener) {
      packetListener = listener;
      if (listener !== null) startTimer();
      else if (firmware.isIdle) stopTimer();
    },
    dispose: stopTimer,
  };
}
