import { isActiveState } from '@/lib/monitor/workoutState';
import type { EndCause } from '@/lib/recording/results/endReason';
import {
  type EventPacket,
  isStrokeData,
  type StatusSample,
} from '@/lib/recording/samples/statusSample';
import type { RecordingWriter } from '@/lib/recording/storage/recordingWriter';
import { AMENDMENT_WINDOW_MS } from '@/lib/recording/timeouts';
import { WorkoutState } from '@/types/monitorEnums';

/** The monitor's slowest sample rate. */
const MAX_SAMPLE_INTERVAL_MS = 1000;

/**
 * Applies the monitor's final counters, last split and summary to a workout that is already saved.
 * Its window elapses only while samples arrive, since a suspended app receives the summary late.
 */
export class Amendment {
  /** True from Stop until the monitor has ended the piece. */
  isAwaitingEnd: boolean;
  private hasLeftPiece: boolean;
  private remainingMs = AMENDMENT_WINDOW_MS;

  constructor(
    private readonly writer: RecordingWriter,
    private readonly cause: EndCause,
    private lastTimeMs: number,
  ) {
    const { hasEnded, sample } = writer.recording;
    this.isAwaitingEnd = cause === 'stop';
    const showsEnd = hasEnded && sample.status.workoutState !== WorkoutState.Waiting;
    this.hasLeftPiece = !this.isAwaitingEnd && !showsEnd;
  }

  get workoutId(): string {
    return this.writer.recording.id;
  }

  /** Returns false once the workout can no longer be amended. */
  addSample(sample: StatusSample): boolean {
    const { recording } = this.writer;
    const { workoutState } = sample.status;
    this.remainingMs -= Math.min(sample.receivedTimeMs - this.lastTimeMs, MAX_SAMPLE_INTERVAL_MS);
    this.lastTimeMs = sample.receivedTimeMs;
    if (this.remainingMs <= 0 || sample.monitorId !== recording.piece.monitorId) return false;
    if (isActiveState(workoutState)) return this.isAwaitingEnd && recording.addSample(sample);
    if (this.hasLeftPiece) return true;

    const previousPiece = recording.piece;
    const wasAwaitingEnd = this.isAwaitingEnd;
    this.hasLeftPiece = !recording.addSample(sample) || workoutState === WorkoutState.Waiting;
    this.isAwaitingEnd = false;
    if (wasAwaitingEnd) this.remainingMs = AMENDMENT_WINDOW_MS;
    if (wasAwaitingEnd || recording.piece !== previousPiece) this.writer.amend(this.cause);
    return true;
  }

  addPacket(packet: EventPacket): void {
    if (this.hasLeftPiece && isStrokeData(packet)) return;
    this.writer.recording.addPacket(packet);
    if (!this.isAwaitingEnd) this.writer.amend(this.cause);
  }
}
