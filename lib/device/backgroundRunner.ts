import { requireOptionalNativeModule } from 'expo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, PermissionsAndroid } from 'react-native';

import type { BackgroundRunner } from '@/types/background';

// RecordingService.kt starts the task by this name.
const RECORDING_TASK_NAME = 'PacelaneRecording';
const SYNC_TASK_NAME = 'pacelane-sync';
const SYNC_INTERVAL_MINUTES = 15;

interface RecordingServiceModule {
  start(): Promise<void>;
  showReopenNotification(): void;
}

// Null on iOS, where the bluetooth-central background mode wakes the app for each packet.
const recordingService = requireOptionalNativeModule<RecordingServiceModule>('RecordingService');

let recordingTask: Promise<void> | undefined;
let finishRecordingTask: (() => void) | undefined;
let hasRequestedNotificationPermission = false;

/** Must run when the bundle loads, since the system can start a task without any screen. */
export function defineBackgroundTasks(runSyncQueue: () => Promise<void>): void {
  // Android runs the service and the JavaScript timers until this promise resolves.
  AppRegistry.registerHeadlessTask(RECORDING_TASK_NAME, () => async () => recordingTask);
  defineTask(SYNC_TASK_NAME, () =>
    runSyncQueue().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** Asks once, because the prompt causes a lifecycle event and so another start of the service. */
function requestNotificationPermission(): void {
  if (hasRequestedNotificationPermission) return;
  hasRequestedNotificationPermission = true;
  // A refusal, or the rejection when no activity exists, only hides the notifications.
  PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS).catch(
    () => undefined,
  );
}

export const backgroundRunner: BackgroundRunner = {
  async startRecordingService() {
    if (recordingService === null) return;
    recordingTask ??= new Promise((resolve) => {
      finishRecordingTask = resolve;
    });
    await recordingService.start();
    requestNotificationPermission();
  },
  stopRecordingService() {
    finishRecordingTask?.();
    recordingTask = undefined;
  },
  showReopenNotification: () => recordingService?.showReopenNotification(),
  scheduleBackgroundSync: () =>
    registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: SYNC_INTERVAL_MINUTES }),
};
