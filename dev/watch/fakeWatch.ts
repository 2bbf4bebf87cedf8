import { createStore, type StoreApi } from 'zustand/vanilla';

import { HeartRateStrap } from '@/dev/monitor/heartRateStrap';
import type { PhoneMessage, WatchMessage } from '@/lib/heart-rate/watchMessages';
import type { WatchAvailability, WatchConnection, WatchEvent } from '@/types/watch';
import { createEmitter } from '@/utils/emitter';

const SAMPLE_INTERVAL_MS = 2000;
const WORKOUT_TIMEOUT_MS = 300_000;
const STOP_DELAY_MS = 10_000;

export interface FakeWatchState {
  availability: WatchAvailability;
  /** Drops the messages in both directions. */
  isOutOfRange: boolean;
  /** Setting this presses the companion's Start or Stop button. */
  isRunning: boolean;
  /** What the companion's screen shows. */
  lastPhoneMessage: PhoneMessage | null;
}

export interface FakeWatch extends WatchConnection {
  store: StoreApi<FakeWatchState>;
}

/** Behaves as the companions do. `getEffort` returns the simulated rower's effort, from 0 to 1. */
export function createFakeWatch(getEffort: () => number): FakeWatch {
  const sensor = new HeartRateStrap();
  const events = createEmitter<WatchEvent>();
  const store = createStore<FakeWatchState>(() => ({
    availability: 'ready',
    isOutOfRange: false,
    isRunning: false,
    lastPhoneMessage: null,
  }));
  let sampleTimer: ReturnType<typeof setInterval> | undefined;
  let stopAt = 0;

  function isReachable(): boolean {
    const { availability, isOutOfRange } = store.getState();
    return availability === 'ready' && !isOutOfRange;
  }

  function sendToPhone(message: WatchMessage): void {
    if (isReachable()) events.emit({ type: 'message', text: JSON.stringify(message) });
  }

  function sendSample(): void {
    sensor.advance(SAMPLE_INTERVAL_MS / 1000, getEffort(), true);
    const now = Date.now();
    sendToPhone({ type: 'ping' });
    if (sensor.reportedHr !== null) {
      sendToPhone({ type: 'heartRate', bpm: sensor.reportedHr, sampledAt: now, sentAt: now });
    }
    if (now >= stopAt) store.setState({ isRunning: false });
  }

  store.subscribe((state, previousState) => {
    if (state.availability !== previousState.availability) {
      events.emit({ type: 'availabilityChanged' });
    }
    if (state.isRunning === previousState.isRunning) return;
    clearInterval(sampleTimer);
    if (!state.isRunning) return;
    stopAt = Date.now() + WORKOUT_TIMEOUT_MS;
    sampleTimer = setInterval(sendSample, SAMPLE_INTERVAL_MS);
    store.setState({ lastPhoneMessage: null });
  });

  return {
    store,
    subscribe: events.subscribe,
    getAvailability: async () => store.getState().availability,
    async startCompanion() {
      if (!isReachable()) throw new Error('Watch unreachable');
      store.setState({ isRunning: true });
    },
    async sendMessage(text) {
      if (!isReachable()) throw new Error('Watch unreachable');
      const { isRunning, lastPhoneMessage } = store.getState();
      if (!isRunning) return;
      const message: PhoneMessage = JSON.parse(text);
      if (message.type === 'workout') stopAt = Date.now() + WORKOUT_TIMEOUT_MS;
      else if (lastPhoneMessage?.type === 'workout') stopAt = Date.now() + STOP_DELAY_MS;
      store.setState({ lastPhoneMessage: message, isRunning: message.type !== 'disabled' });
    },
  };
}
