import { Mutex } from 'async-mutex';

const ERROR_RETRY_DELAY_MS = 30_000;

export interface ScheduledTask {
  /** Resolves after a run that began after this call. Never rejects. */
  run(): Promise<void>;
  dispose(): void;
}

/**
 * Runs `task` on request, never concurrently; requests made during a run share the next one.
 * `task` resolves to the delay before it runs again, or to null. If it rejects it is retried.
 */
export function createScheduledTask(task: () => Promise<number | null>): ScheduledTask {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  async function runTask(): Promise<void> {
    queuedRun = null;
    clearTimeout(timer);
    if (isDisposed) return;
    const delayMs = await task().catch(() => ERROR_RETRY_DELAY_MS);
    if (delayMs !== null && !isDisposed) timer = setTimeout(requestRun, delayMs);
  }

  function requestRun(): Promise<void> {
    queuedRun ??= mutex.runExclusive(runTask);
    return queuedRun;
  }

  return {
    run: requestRun,
    dispose() {
      isDisposed = true;
      clearTimeout(timer);
    },
  };
}
