import type { MonotonicClock } from '@/lib/recording/monotonicClock';
import {
  type EventPacket,
  getWorkoutType,
  type StatusSample,
} from '@/lib/recording/samples/statusSample';
import { WorkoutState } from '@/types/monitorEnums';
import type {
  IntervalStatusPacket,
  MonitorPacket,
  PaceStatusPacket,
  StatusPacket,
} from '@/types/monitorPackets';

const SILENCE_DURATION_MS = 3000;
/** A packet that is missing from this many samples in a row is no longer waited for. */
const MAX_MISS_COUNT = 8;
const MAX_ELAPSED_DIFFERENCE_S = 0.2;
const MAX_BUFFERED_PACKET_COUNT = 200;

const DETAIL_KINDS = ['paceStatus', 'intervalStatus'] as const;

interface SampleAssemblerOptions {
  monitorId: string;
  clock: MonotonicClock;
  onSample(sample: StatusSample): void;
  onPacket(packet: EventPacket): void;
}

export interface SampleAssembler {
  addPacket(packet: MonitorPacket): void;
  /** Emits whatever is buffered. Call when the connection ends. */
  close(): void;
}

/** Without the interval count, a sample after a silence could belong to any interval. */
function isAmbiguous({ isAfterSilence, intervalStatus, status }: StatusSample): boolean {
  return (
    isAfterSilence &&
    intervalStatus === null &&
    getWorkoutType(status) === 'intervals' &&
    status.workoutState !== WorkoutState.Waiting
  );
}

/**
 * Joins the status packets of one connection into samples. After a silence, other packets are
 * emitted behind the next sample, which shows which piece they belong to.
 */
export function createSampleAssembler(options: SampleAssemblerOptions): SampleAssembler {
  const { monitorId, clock, onSample, onPacket } = options;
  const missCounts = { paceStatus: 0, intervalStatus: 0 };
  const bufferedPackets: EventPacket[] = [];
  let pendingSample: StatusSample | null = null;
  let lastSampleTimeMs = -Infinity;

  function isAfterSilence(): boolean {
    return clock.getTimeMs() - lastSampleTimeMs > SILENCE_DURATION_MS;
  }

  function emitBufferedPackets(): void {
    for (const packet of bufferedPackets.splice(0)) onPacket(packet);
  }

  function emitPendingSample(): void {
    const sample = pendingSample;
    pendingSample = null;
    if (sample === null) return;
    if (isAmbiguous(sample) && missCounts.intervalStatus <= MAX_MISS_COUNT) return;
    lastSampleTimeMs = sample.receivedTimeMs;
    onSample(sample);
    emitBufferedPackets();
  }

  function emitIfComplete(sample: StatusSample): void {
    if (DETAIL_KINDS.every((kind) => sample[kind] !== null || missCounts[kind] > MAX_MISS_COUNT)) {
      emitPendingSample();
    }
  }

  function addStatus(status: StatusPacket): void {
    emitPendingSample();
    for (const kind of DETAIL_KINDS) missCounts[kind] += 1;
    pendingSample = {
      monitorId,
      status,
      paceStatus: null,
      intervalStatus: null,
      receivedTimeMs: clock.getTimeMs(),
      uptimeMs: performance.now(),
      isAfterSilence: isAfterSilence(),
    };
    emitIfComplete(pendingSample);
  }

  function addDetail(packet: PaceStatusPacket | IntervalStatusPacket): void {
    missCounts[packet.kind] = 0;
    if (pendingSample === null) return;
    // If a status packet was lost, this packet belongs to a later sample than the pending one.
    const elapsedDifferenceS = Math.abs(packet.elapsedS - pendingSample.status.elapsedS);
    if (elapsedDifferenceS > MAX_ELAPSED_DIFFERENCE_S) return;
    pendingSample = { ...pendingSample, [packet.kind]: packet };
    emitIfComplete(pendingSample);
  }

  return {
    addPacket(packet) {
      if (packet.kind === 'status') addStatus(packet);
      else if (packet.kind === 'paceStatus' || packet.kind === 'intervalStatus') addDetail(packet);
      else if (!isAfterSilence()) onPacket(packet);
      else if (bufferedPackets.push(packet) > MAX_BUFFERED_PACKET_COUNT) bufferedPackets.shift();
    },
    close() {
      emitPendingSample();
      emitBufferedPackets();
    },
  };
}
