import { isActiveState } from '@/lib/monitor/workoutState';
import { Amendment } from '@/lib/recording/amendment';
import type { MonotonicClock } from '@/lib/recording/monotonicClock';
import { Recording, type RecordingIdentity } from '@/lib/recording/recording';
import type { EndCause } from '@/lib/recording/results/endReason';
import {
  type EventPacket,
  isStrokeData,
  type StatusSample,
} from '@/lib/recording/samples/statusSample';
import { StartDetector } from '@/lib/recording/startDetector';
import type { Checkpoint } from '@/lib/recording/storage/checkpoint';
import { RecordingWriter } from '@/lib/recording/storage/recordingWriter';
import type { WriteQueue } from '@/lib/recording/storage/writeQueue';
import { ABANDON_TIMEOUT_MS } from '@/lib/recording/timeouts';
import type { WorkoutGoal } from '@/lib/recording/workoutGoal';
import type { HeartRateReading } from '@/types/live';

interface RecordingControllerOptions {
  clock: MonotonicClock;
  queue: WriteQueue;
  checkpoints: readonly Checkpoint[];
  getGoal(sample: StatusSample): WorkoutGoal;
  createIdentity(sample: StatusSample): RecordingIdentity;
  getHeartRate(): HeartRateReading | null;
  onStart(recording: Recording): void;
  onEnd(recording: Recording, isKept: boolean): void;
}

/** Divides the stream of samples into recordings, and stores each. */
export class RecordingController {
  private writer: RecordingWriter | null = null;
  private amendment: Amendment | null = null;
  private isConnected = false;
  private readonly startDetector: StartDetector;

  constructor(private readonly options: RecordingControllerOptions) {
    this.startDetector = new StartDetector({
      getGoal: options.getGoal,
      onCheckpointObsolete: (monitorId) =>
        options.queue.addWrite({
          operation: 'checkpoint',
          checkpointUpdate: { monitorId, checkpoint: null },
        }),
    });
    for (const checkpoint of options.checkpoints) this.startDetector.addCheckpoint(checkpoint);
  }

  addSample(sample: StatusSample): void {
    this.isConnected = true;
    if (this.writer !== null) this.continueRecording(this.writer.recording, sample);
    else if (this.amendment?.addSample(sample) === false) this.amendment = null;

    if (this.writer === null && this.amendment === null) this.detectStart(sample);
    // A stopped piece that the monitor has ended is complete in its amended workout.
    else if (this.amendment?.isAwaitingEnd === false) {
      this.startDetector.removeCheckpoint(sample.monitorId);
    }
    this.flushIfDue();
  }

  addPacket(packet: EventPacket): void {
    if (this.writer !== null) {
      this.writer.recording.addPacket(packet);
      this.flushIfDue();
      return;
    }
    this.amendment?.addPacket(packet);
    if (isStrokeData(packet)) this.startDetector.strokeBuffer.addPacket(packet);
  }

  handleDisconnect(): void {
    this.isConnected = false;
    this.amendment = null;
    // Without packets, the system may suspend the app before the next flush is due.
    this.writer?.flush(this.options.clock.getTimeMs());
  }

  flushIfDue(): void {
    this.writer?.flushIfDue(this.options.clock.getTimeMs());
  }

  /** Saves the recording, if any. Unless `isPieceOver`, the monitor may go on with the piece. */
  endRecording(cause: EndCause, isPieceOver = false): void {
    const { writer } = this;
    if (writer === null) return;
    this.writer = null;
    const checkpoint = writer.save(cause, isPieceOver);
    if (checkpoint !== null) this.startDetector.addCheckpoint(checkpoint);
    if (this.isConnected && (cause === 'monitor' || cause === 'stop')) {
      this.amendment = new Amendment(writer, cause, this.options.clock.getTimeMs());
    }
    this.options.onEnd(writer.recording, writer.isKept);
  }

  isAwaitingAmendment(workoutId: string): boolean {
    return this.amendment?.workoutId === workoutId;
  }

  private continueRecording(recording: Recording, sample: StatusSample): void {
    if (!recording.addSample(sample)) {
      const isEndObserved = !isActiveState(sample.status.workoutState) && !sample.isAfterSilence;
      const isPieceOver = sample.monitorId === recording.piece.monitorId;
      this.endRecording(isEndObserved ? 'monitor' : 'disconnected', isPieceOver);
    } else if (recording.hasEnded) {
      this.endRecording('monitor', true);
    } else if (recording.piece.type === 'justRow') {
      if (recording.clock.idleDurationMs >= ABANDON_TIMEOUT_MS) this.endRecording('abandoned');
    }
  }

  private detectStart(sample: StatusSample): void {
    const start = this.startDetector.addSample(sample);
    if (start === null) return;
    const { queue, createIdentity, getHeartRate, onStart } = this.options;
    const { packets, ...initialState } = start;
    const identity = createIdentity(sample);
    const recording = new Recording({
      ...initialState,
      identity,
      firstSample: sample,
      getHeartRate,
    });
    recording.appendStrokeData(packets);
    this.writer = new RecordingWriter(recording, queue);
    if (recording.hasEnded) this.endRecording('monitor', true);
    else onStart(recording);
  }
}
