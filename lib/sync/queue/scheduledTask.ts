import { Mutex } from 'async-mutex';

const ERROR_RETRY_DELAY_MS = 30_000;

interface ScheduledTask {
  /** Resolves after a run that began after this call. Never rejects. */
  run(): Promise<void>;
  /** Resolves after the latest run that has been requested. */
  waitUntilIdle(): Promise<void>;
  dispose(): void;
}

/**
 * Runs `task` on request, never concurrently; requests made during a run share the next one.
 * `task` resolves to the delay before it runs again, or to null. If it rejects it is retried.
 */
export function createScheduledTask(task: () => Promise<number | null>): ScheduledTask {
  const mutex = new Mutex();
  let latestRun = Promise.resolve();
  let isQueued = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  async function runTask(): Promise<void> {
    isQueued = false;
    clearTimeout(timer);
    if (isDisposed) return;
    const delayMs = await task().catch(() => ERROR_RETRY_DELAY_MS);
    if (delayMs !== null && !isDisposed) timer = setTimeout(requestRun, delayMs);
  }

  function requestRun(): Promise<void> {
    if (!isQueued) {
      isQueued = true;
      latestRun = mutex.runExclusive(runTask);
    }
    return latestRun;
  }

  return {
    run: requestRun,
    waitUntilIdle: () => latestRun,
    dispose() {
      isDisposed = true;
      clearTimeout(timer);
    },
  };
}
