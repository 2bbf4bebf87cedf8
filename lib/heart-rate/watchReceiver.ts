import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseWatchMessage } from '@/lib/heart-rate/watchMessages';
import { MAX_READING_AGE_MS } from '@/lib/recording/timeouts';
import type { SettingsStore } from '@/lib/settings/settings';
import type { HeartRateReading } from '@/types/live';
import type { AppLifecycle, DeviceInfo } from '@/types/services';
import type { WatchAvailability, WatchConnection } from '@/types/watch';

export interface WatchState {
  /** Null until the platform has answered. */
  availability: WatchAvailability | null;
  /** The latest reading, until it expires. */
  reading: HeartRateReading | null;
  /** True from the expiry of a reading until the next reading or `clearReading`. */
  isLost: boolean;
}

export interface WatchReceiver {
  store: StoreApi<WatchState>;
  clearReading(): void;
  dispose(): void;
}

interface WatchReceiverDependencies {
  watchConnection: WatchConnection;
  lifecycle: AppLifecycle;
  settings: SettingsStore;
  platform: DeviceInfo['platform'];
}

export function createWatchReceiver({
  watchConnection,
  lifecycle,
  settings,
  platform,
}: WatchReceiverDependencies): WatchReceiver {
  const source = platform === 'ios' ? 'appleWatch' : 'wearOs';
  const store = createStore<WatchState>(() => ({
    availability: null,
    reading: null,
    isLost: false,
  }));
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  /** By the watch's clock. */
  let lastSampledAt = -Infinity;

  function isRepeated(sampledAt: number): boolean {
    // A longer step backwards means that the watch's clock was set back.
    return sampledAt <= lastSampledAt && lastSampledAt - sampledAt <= MAX_READING_AGE_MS;
  }

  function receiveMessage(text: string): void {
    const message = parseWatchMessage(text);
    if (message?.type !== 'heartRate' || !settings.getState().isWatchEnabled) return;
    const { bpm, sampledAt, sentAt } = message;
    // Both timestamps are by the watch's clock, which can differ from the phone's.
    const ageMs = sentAt - sampledAt;
    if (Math.abs(ageMs) > MAX_READING_AGE_MS || isRepeated(sampledAt)) return;
    lastSampledAt = sampledAt;
    setReading({ bpm, sampledAt: Date.now() - Math.max(ageMs, 0), source });
  }

  function setReading(reading: HeartRateReading): void {
    store.setState({ reading, isLost: false });
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(
      () => store.setState({ reading: null, isLost: true }),
      reading.sampledAt + MAX_READING_AGE_MS - Date.now(),
    );
  }

  function clearReading(): void {
    clearTimeout(expiryTimer);
    store.setState({ reading: null, isLost: false });
  }

  function refreshAvailability(): void {
    if (!settings.getState().isWatchEnabled) return;
    watchConnection.getAvailability().then(
      (availability) => store.setState({ availability }),
      // Android rejects when Google's wearable service is absent, which implies no watch.
      () => store.setState({ availability: 'notPaired' }),
    );
  }

  const subscriptions = [
    watchConnection.subscribe((event) => {
      if (event.type === 'message') receiveMessage(event.text);
      else refreshAvailability();
    }),
    lifecycle.subscribe((isForeground) => {
      if (isForeground) refreshAvailability();
    }),
    settings.subscribe(({ isWatchEnabled }, previousSettings) => {
      if (isWatchEnabled === previousSettings.isWatchEnabled) return;
      clearReading();
      refreshAvailability();
    }),
  ];
  refreshAvailability();

  return {
    store,
    clearReading,
    dispose() {
      clearTimeout(expiryTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
