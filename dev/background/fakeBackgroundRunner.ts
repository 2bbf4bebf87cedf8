import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackgroundRunner } from '@/types/background';

interface FakeBackgroundState {
  isServiceRunning: boolean;
  isSyncScheduled: boolean;
  isReopenNotificationShown: boolean;
  /** Rejects the start of a stopped service, as Android does in the background. */
  isStartRefused: boolean;
}

export interface FakeBackgroundRunner extends BackgroundRunner {
  store: StoreApi<FakeBackgroundState>;
}

export function createFakeBackgroundRunner(): FakeBackgroundRunner {
  const store = createStore<FakeBackgroundState>(() => ({
    isServiceRunning: false,
    isSyncScheduled: false,
    isReopenNotificationShown: false,
    isStartRefused: false,
  }));
  return {
    store,
    async startRecordingService() {
      const { isServiceRunning, isStartRefused } = store.getState();
      if (isServiceRunning) return;
      if (isStartRefused) throw new Error('Start failed: isStartRefused = true');
      store.setState({ isServiceRunning: true, isReopenNotificationShown: false });
    },
    stopRecordingService: () => store.setState({ isServiceRunning: false }),
    showReopenNotification: () => store.setState({ isReopenNotificationShown: true }),
    scheduleBackgroundSync: async () => store.setState({ isSyncScheduled: true }),
  };
}
