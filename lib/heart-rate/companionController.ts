import type { StoreApi } from 'zustand/vanilla';

import {
  createPhoneMessage,
  parseWatchMessage,
  type PhoneMessage,
} from '@/lib/heart-rate/watchMessages';
import type { WatchReceiver } from '@/lib/heart-rate/watchReceiver';
import type { SettingsStore } from '@/lib/settings/settings';
import type { RecorderState } from '@/types/live';
import type { WatchConnection } from '@/types/watch';

// Just below the monitor's 1 s status interval, so that jitter skips no second.
const MIN_UPDATE_INTERVAL_MS = 900;

interface CompanionDependencies {
  watchConnection: WatchConnection;
  watch: WatchReceiver;
  settings: SettingsStore;
  recorderStore: StoreApi<RecorderState>;
}

/** Starts the companion with each workout, and tells it the live figures and the workout's end. */
export function createCompanionController({
  watchConnection,
  watch,
  settings,
  recorderStore,
}: CompanionDependencies): { dispose(): void } {
  let lastSentAt = -Infinity;

  function sendState(): void {
    const message: PhoneMessage = settings.getState().isWatchEnabled
      ? createPhoneMessage(recorderStore.getState().liveWorkout)
      : { type: 'disabled' };
    lastSentAt = Date.now();
    // A companion that misses a message asks again with a ping.
    watchConnection.sendMessage(JSON.stringify(message)).catch(() => undefined);
  }

  function sendStateIfDue(): void {
    if (Math.abs(Date.now() - lastSentAt) >= MIN_UPDATE_INTERVAL_MS) sendState();
  }

  function startCompanion(): void {
    // A failure must not affect the workout, and the companion has its own Start button.
    watchConnection.startCompanion().catch(() => undefined);
  }

  function handleRecorderChange(state: RecorderState, previousState: RecorderState): void {
    if (!settings.getState().isWatchEnabled) return;
    if (state.liveWorkout?.id === previousState.liveWorkout?.id) return sendStateIfDue();
    // The companion stops between workouts, which the next workout must not report as a loss.
    if (watch.store.getState().isLost) watch.clearReading();
    if (state.liveWorkout !== null) startCompanion();
    sendState();
  }

  function answerMessage(text: string): void {
    const type = parseWatchMessage(text)?.type;
    if (type === 'ping') sendState();
    // A sleeping Wear OS watch sends readings but no pings. In a workout it gets updates anyway.
    if (type === 'heartRate' && recorderStore.getState().liveWorkout === null) sendStateIfDue();
  }

  const subscriptions = [
    recorderStore.subscribe(handleRecorderChange),
    watchConnection.subscribe((event) => {
      if (event.type === 'message') answerMessage(event.text);
    }),
    settings.subscribe(({ isWatchEnabled }, previousSettings) => {
      if (isWatchEnabled === previousSettings.isWatchEnabled) return;
      if (isWatchEnabled && recorderStore.getState().liveWorkout !== null) startCompanion();
      sendState();
    }),
  ];

  return { dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
}
