import type { AppLifecycle } from '@/types/services';

const RETRY_INTERVAL_MS = 2000;
const IMMEDIATE_RETRY_COUNT = 3;
/** Android uses the radio for each attempt, so they stop once no workout can be waiting for one. */
const BACKGROUND_RETRY_WINDOW_MS = 10 * 60_000;

export interface RetryScheduler {
  /** Begins a series of attempts, of which the first starts now. */
  startSeries(): void;
  /** Call after a failed attempt. Does nothing once a series in the background has expired. */
  scheduleRetry(retry: () => void): void;
  cancelRetry(): void;
}

/**
 * Timers can stop in the background, so a retry uses one only to avoid a busy loop: when several
 * attempts in a row have failed at once.
 */
export function createRetryScheduler(lifecycle: AppLifecycle): RetryScheduler {
  let seriesStartedAt = 0;
  let attemptStartedAt = 0;
  let quickFailureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runRetry(retry: () => void): void {
    attemptStartedAt = Date.now();
    retry();
  }

  return {
    startSeries() {
      seriesStartedAt = Date.now();
      attemptStartedAt = seriesStartedAt;
      quickFailureCount = 0;
    },
    scheduleRetry(retry) {
      const now = Date.now();
      if (!lifecycle.isForeground() && now - seriesStartedAt > BACKGROUND_RETRY_WINDOW_MS) return;

      quickFailureCount = now - attemptStartedAt < RETRY_INTERVAL_MS ? quickFailureCount + 1 : 0;
      if (quickFailureCount <= IMMEDIATE_RETRY_COUNT) runRetry(retry);
      else timer = setTimeout(() => runRetry(retry), RETRY_INTERVAL_MS);
    },
    cancelRetry: () => clearTimeout(timer),
  };
}
