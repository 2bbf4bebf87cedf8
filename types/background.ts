/** Keeps the app working while it is not in the foreground. Every call is idempotent. */
export interface BackgroundRunner {
  /**
   * Starts Android's foreground service, which keeps the process and its timers running.
   * Android refuses to start it while the app is in the background. iOS needs no service.
   */
  startRecordingService(): Promise<void>;
  stopRecordingService(): void;
  /** Asks the rower to open the app, until the service next starts. Does nothing on iOS. */
  showReopenNotification(): void;
  /** Asks the system to run the sync queue periodically, at times of its own choice. */
  scheduleBackgroundSync(): Promise<void>;
}
