import type { CaptureEvent } from '@/types/monitor';
import { encodeHex } from '@/utils/hex';

/** About 70 minutes of rowing with force curves, and 4.5 MB as text. */
const DEFAULT_CAPACITY = 40_000;

type LogEvent =
  | { direction: 'connect' | 'disconnect' }
  | { direction: 'notify' | 'write'; characteristic: string; bytes: Uint8Array };

interface LogEntry {
  timeMs: number;
  event: LogEvent;
}

export interface MonitorLog {
  /** A reconnection continues the log; a different `monitorId` clears it. */
  appendConnection(monitorId: string): void;
  append(event: LogEvent): void;
  /** JSON lines of `CaptureEvent`, starting with a `connect` at time 0. */
  getText(): string;
}

function convertToCaptureEvent(event: LogEvent, timeMs: number): CaptureEvent {
  if (!('bytes' in event)) return { timeMs, direction: event.direction };
  const { direction, characteristic, bytes } = event;
  return { timeMs, direction, characteristic, hex: encodeHex(bytes) };
}

/** A ring buffer of the latest `capacity` Bluetooth events, held in memory only. */
export function createMonitorLog(capacity = DEFAULT_CAPACITY): MonitorLog {
  let entries: LogEntry[] = [];
  let nextIndex = 0;
  let currentMonitorId: string | null = null;
  let timeMs = 0;
  let lastEventAt = Date.now();

  function append(event: LogEvent): void {
    const now = Date.now();
    // Capture times never decrease, even when the wall clock is set back.
    timeMs += Math.max(0, now - lastEventAt);
    lastEventAt = now;
    entries[nextIndex] = { timeMs, event };
    nextIndex = (nextIndex + 1) % capacity;
  }

  function appendConnection(monitorId: string): void {
    if (monitorId !== currentMonitorId) {
      entries = [];
      nextIndex = 0;
      currentMonitorId = monitorId;
    }
    append({ direction: 'connect' });
  }

  function getText(): string {
    if (entries.length === 0) return '';
    const orderedEntries = entries.slice(nextIndex).concat(entries.slice(0, nextIndex));
    const [oldest] = orderedEntries;
    if (oldest.event.direction !== 'connect') {
      orderedEntries.unshift({ timeMs: oldest.timeMs, event: { direction: 'connect' } });
    }
    return orderedEntries
      .map((entry) => convertToCaptureEvent(entry.event, entry.timeMs - oldest.timeMs))
      .map((captureEvent) => `${JSON.stringify(captureEvent)}\n`)
      .join('');
  }

  return { appendConnection, append, getText };
}
