import type { StoreApi } from 'zustand/vanilla';

import { RECONNECT_TIMEOUT_MS } from '@/lib/recording/timeouts';
import type { BackgroundRunner } from '@/types/background';
import type { RecorderState } from '@/types/live';
import type { MonitorState } from '@/types/monitor';
import type { AppLifecycle } from '@/types/services';

/** By recorder status. A sent workout gets longer, because the rower may warm up first. */
const IDLE_TIMEOUTS_MS = { idle: 10 * 60_000, waiting: 60 * 60_000 };

interface BackgroundDependencies {
  backgroundRunner: BackgroundRunner;
  lifecycle: AppLifecycle;
  monitorStore: StoreApi<MonitorState>;
  recorderStore: StoreApi<RecorderState>;
}

function isConnected({ status }: MonitorState): boolean {
  return status === 'connected';
}

/** `recording` includes waiting for a reconnection and retrying a failed save. */
function getRecorderStatus({ liveWorkout }: RecorderState): 'idle' | 'waiting' | 'recording' {
  if (liveWorkout === null) return 'idle';
  return liveWorkout.phase === 'waiting' ? 'waiting' : 'recording';
}

/**
 * Schedules background sync and runs the recording service. The service starts at connection,
 * because a workout can begin in the background, where Android refuses to start one.
 */
export function createBackgroundController({
  backgroundRunner,
  lifecycle,
  monitorStore,
  recorderStore,
}: BackgroundDependencies): { dispose(): void } {
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function handleIdleTimeout(): void {
    backgroundRunner.stopRecordingService();
    if (!lifecycle.isForeground()) backgroundRunner.showReopenNotification();
  }

  function updateRecordingService(): void {
    clearTimeout(stopTimer);
    const recorderStatus = getRecorderStatus(recorderStore.getState());
    if (recorderStatus === 'recording' || isConnected(monitorStore.getState())) {
      // A refused start is repeated when the app returns to the foreground.
      backgroundRunner.startRecordingService().catch(backgroundRunner.showReopenNotification);
      if (recorderStatus !== 'recording') {
        stopTimer = setTimeout(handleIdleTimeout, IDLE_TIMEOUTS_MS[recorderStatus]);
      }
    } else if (lifecycle.isForeground()) {
      backgroundRunner.stopRecordingService();
    } else {
      // A reconnection in the background could not restart the service.
      stopTimer = setTimeout(backgroundRunner.stopRecordingService, RECONNECT_TIMEOUT_MS);
    }
  }

  const subscriptions = [
    lifecycle.subscribe(updateRecordingService),
    monitorStore.subscribe((state, previousState) => {
      if (isConnected(state) !== isConnected(previousState)) updateRecordingService();
    }),
    recorderStore.subscribe((state, previousState) => {
      if (getRecorderStatus(state) !== getRecorderStatus(previousState)) updateRecordingService();
    }),
  ];
  // Without the periodic task, the queue still runs whenever the app does.
  backgroundRunner.scheduleBackgroundSync().catch(() => undefined);

  return {
    dispose() {
      clearTimeout(stopTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
