import type { MonotonicClock } from '@/lib/recording/monotonicClock';
import {
  createSampleAssembler,
  type SampleAssembler,
} from '@/lib/recording/samples/sampleAssembler';
import type { EventPacket, StatusSample } from '@/lib/recording/samples/statusSample';
import { RECONNECT_TIMEOUT_MS } from '@/lib/recording/timeouts';
import type { MonitorEvent } from '@/types/monitor';

interface MonitorFeedOptions {
  clock: MonotonicClock;
  onSample(sample: StatusSample): void;
  onPacket(packet: EventPacket): void;
  onDisconnect(): void;
  onReconnectTimeout(): void;
}

/** The monitor's samples and packets across connections, with the limit on reconnecting. */
interface MonitorFeed {
  addEvent(event: MonitorEvent): void;
  checkReconnectTimeout(): void;
  getReconnectDeadlineAt(): number | null;
}

export function createMonitorFeed(options: MonitorFeedOptions): MonitorFeed {
  const { clock, onPacket } = options;
  let assembler: SampleAssembler | null = null;
  let deadlineTimeMs: number | null = null;

  function checkReconnectTimeout(): void {
    if (deadlineTimeMs === null || clock.getTimeMs() < deadlineTimeMs) return;
    deadlineTimeMs = null;
    options.onReconnectTimeout();
  }

  // Only a sample cancels the deadline, since a link can come back and stay silent.
  function onSample(sample: StatusSample): void {
    checkReconnectTimeout();
    deadlineTimeMs = null;
    options.onSample(sample);
  }

  return {
    checkReconnectTimeout,
    getReconnectDeadlineAt: () =>
      deadlineTimeMs === null ? null : clock.convertToTimestamp(deadlineTimeMs),
    addEvent(event) {
      if (event.kind === 'connected') {
        assembler = createSampleAssembler({
          monitorId: event.monitorId,
          clock,
          onSample,
          onPacket,
        });
      } else if (event.kind === 'disconnected') {
        assembler?.close();
        assembler = null;
        deadlineTimeMs ??= clock.getTimeMs() + RECONNECT_TIMEOUT_MS;
        options.onDisconnect();
      } else {
        assembler?.addPacket(event);
      }
    },
  };
}
