import type { StoreApi } from 'zustand/vanilla';

import type { BackgroundRunner } from '@/types/background';
import type { RecorderState } from '@/types/live';
import type { MonitorState } from '@/types/monitor';
import type { AppLifecycle } from '@/types/services';

const IDLE_TIMEOUT_MS = 10 * 60_000;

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
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function updateRecordingService(): void {
    clearTimeout(idleTimer);
    const isRecording = getRecorderStatus(recorderStore.getState()) === 'recording';
    if (!isRecording && !isConnected(monitorStore.getState())) {
      backgroundRunner.stopRecordingService();
      return;
    }
    // A refused start is repeated when the app returns to the foreground.
    backgroundRunner.startRecordingService().catch(() => undefined);
    if (!isRecording)
      idleTimer = setTimeout(() => backgroundRunner.stopRecordingService(), IDLE_TIMEOUT_MS);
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
      clearTimeout(idleTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
