import { isActiveState } from '@/lib/monitor/workoutState';
import type { EndCause } from '@/lib/recording/endReason';
import type { RecordingWriter } from '@/lib/recording/recordingWriter';
import { type EventPacket, isStrokeData, type StatusSample } from '@/lib/recording/statusSample';
import { AMENDMENT_WINDOW_MS } from '@/lib/recording/timeouts';
import { WorkoutState } from '@/types/monitorEnums';

/**
 * Applies the monitor's final counters, last split and summary to a workout that is already saved.
 * Results are accepted until the next piece starts, since a suspended app receives them late.
 */
export class Amendment {
  /** True from Stop until the monitor has ended the piece. */
  isAwaitingEnd: boolean;
  private hasLeftPiece: boolean;

  constructor(
    private readonly writer: RecordingWriter,
    private readonly cause: EndCause,
    private windowStartTimeMs: number,
  ) {
    const { hasEnded, sample } = writer.recording;
    this.isAwaitingEnd = cause === 'stop';
    const showsEnd = hasEnded && sample.status.workoutState !== WorkoutState.Waiting;
    this.hasLeftPiece = !this.isAwaitingEnd && !showsEnd;
  }

  isExpected(workoutId: string, timeMs: number): boolean {
    return this.writer.recording.id === workoutId && this.isInWindow(timeMs);
  }

  /** Returns false once the workout can no longer be amended. */
  addSample(sample: StatusSample): boolean {
    const { recording } = this.writer;
    const { workoutState } = sample.status;
    if (sample.monitorId !== recording.piece.monitorId) return false;
    if (this.isAwaitingEnd && !this.isInWindow(sample.receivedTimeMs)) return false;
    if (isActiveState(workoutState)) return this.isAwaitingEnd && recording.addSample(sample);
    if (this.hasLeftPiece) return true;

    const previousPiece = recording.piece;
    const wasAwaitingEnd = this.isAwaitingEnd;
    this.hasLeftPiece = !recording.addSample(sample) || workoutState === WorkoutState.Waiting;
    this.isAwaitingEnd = false;
    if (wasAwaitingEnd) this.windowStartTimeMs = sample.receivedTimeMs;
    if (wasAwaitingEnd || recording.piece !== previousPiece) this.writer.amend(this.cause);
    return true;
  }

  addPacket(packet: EventPacket): void {
    if (this.hasLeftPiece && isStrokeData(packet)) return;
    this.writer.recording.addPacket(packet);
    if (!this.isAwaitingEnd) this.writer.amend(this.cause);
  }

  private isInWindow(timeMs: number): boolean {
    return timeMs - this.windowStartTimeMs < AMENDMENT_WINDOW_MS;
  }
}
