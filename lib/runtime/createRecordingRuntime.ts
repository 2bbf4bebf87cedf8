import { createBackgroundController } from '@/lib/background/backgroundController';
import { createCompanionController } from '@/lib/heart-rate/companionController';
import { createWatchReceiver, type WatchReceiver } from '@/lib/heart-rate/watchReceiver';
import { createMonitorConnection } from '@/lib/monitor/monitorConnection';
import { createRecorder } from '@/lib/recording/createRecorder';
import type { StorageRuntime } from '@/lib/runtime/createStorageRuntime';
import type { Recorder } from '@/types/live';
import type { MonitorConnection } from '@/types/monitor';
import type { AppServices, Unsubscribe } from '@/types/services';

export interface RecordingRuntime {
  monitor: MonitorConnection;
  watch: WatchReceiver;
  recorder: Recorder;
  dispose(): void;
}

/**
 * Android starts the app in the background only to sync, which must not take a monitor that
 * someone else is using. iOS also does so to restore the connection, so it never waits.
 */
function scheduleReconnect(
  monitor: MonitorConnection,
  { device, lifecycle }: AppServices,
): Unsubscribe {
  if (device.platform === 'ios' || lifecycle.isForeground()) {
    monitor.reconnect();
    return () => undefined;
  }
  const unsubscribe = lifecycle.subscribe((isForeground) => {
    if (!isForeground) return;
    unsubscribe();
    monitor.reconnect();
  });
  return unsubscribe;
}

export async function createRecordingRuntime(
  services: AppServices,
  storage: StorageRuntime,
): Promise<RecordingRuntime> {
  const dependencies = { ...services, ...storage };
  const monitor = createMonitorConnection(dependencies);
  const watch = createWatchReceiver({ ...dependencies, platform: services.device.platform });
  const recorder = await createRecorder({
    ...dependencies,
    monitor,
    getTimeZone: services.device.getTimeZone,
    getWatchHeartRate: () => watch.store.getState().reading,
  });
  const companionController = createCompanionController({
    ...dependencies,
    watch,
    recorderStore: recorder.store,
  });
  const backgroundController = createBackgroundController({
    ...dependencies,
    monitorStore: monitor.store,
    recorderStore: recorder.store,
  });

  // Last, so that every part has subscribed before the first monitor event.
  const cancelReconnect = scheduleReconnect(monitor, services);

  const parts = [backgroundController, companionController, recorder, watch, monitor];
  return {
    monitor,
    watch,
    recorder,
    dispose() {
      cancelReconnect();
      parts.forEach((part) => part.dispose());
    },
  };
}
