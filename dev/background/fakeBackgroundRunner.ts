import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackgroundRunner } from '@/types/background';

interface FakeBackgroundState {
  isServiceRunning: boolean;
  isSyncScheduled: boolean;
  /** Rejects a start, as Android does while the app is in the background. */
  isStartRefused: boolean;
}

export interface FakeBackgroundRunner extends BackgroundRunner {
  store: StoreApi<FakeBackgroundState>;
}

export function createFakeBackgroundRunner(): FakeBackgroundRunner {
  const store = createStore<FakeBackgroundState>(() => ({
    isServiceRunning: false,
    isSyncScheduled: false,
    isStartRefused: false,
  }));
  return {
    store,
    async startRecordingService() {
      if (store.getState().isStartRefused) throw new Error('Start failed: isStartRefused = true');
      store.setState({ isServiceRunning: true });
    },
    stopRecordingService: () => store.setState({ isServiceRunning: false }),
    scheduleBackgroundSync: async () => store.setState({ isSyncScheduled: true }),
  };
}
