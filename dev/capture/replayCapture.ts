import { CAPTURED_MONITOR, createCapturePlayer } from '@/dev/capture/capturePlayer';
import { createNodeServices } from '@/dev/createNodeServices';
import { RECONNECT_TIMEOUT_MS } from '@/lib/recording/timeouts';
import { createAppRuntime } from '@/lib/runtime/createAppRuntime';
import type { Database } from '@/types/database';
import type { CaptureEvent } from '@/types/monitor';

/** Every timeout has expired by then, so a longer silence is shortened to this. */
const MAX_SILENCE_MS = 15 * 60_000;

/**
 * Plays `events` through a new runtime and returns its database. The caller installs fake timers
 * and passes the function that advances them.
 */
export async function replayCapture(
  events: readonly CaptureEvent[],
  advanceTime: (durationMs: number) => Promise<unknown>,
): Promise<Database> {
  const bluetooth = createCapturePlayer(events);
  const runtime = await createAppRuntime({ ...createNodeServices(), bluetooth });
  try {
    await runtime.monitor.connect(CAPTURED_MONITOR);
    await bluetooth.play((durationMs) => advanceTime(Math.min(durationMs, MAX_SILENCE_MS)));
    await advanceTime(RECONNECT_TIMEOUT_MS + 1000);
    return runtime.database;
  } finally {
    runtime.dispose();
  }
}
