import { shallow } from 'zustand/vanilla/shallow';

import { getTotals } from '@/lib/recording/piece/remainder';
import type { Recording } from '@/lib/recording/recording';
import type { EndCause } from '@/lib/recording/results/endReason';
import { buildSplits } from '@/lib/recording/results/recordedSplits';
import {
  buildRunningWorkout,
  hasSummary,
  takeFinalRecord,
} from '@/lib/recording/results/workoutRecord';
import type { Checkpoint } from '@/lib/recording/storage/checkpoint';
import type { WorkoutWrite } from '@/lib/recording/storage/pendingWrite';
import type { WriteQueue } from '@/lib/recording/storage/writeQueue';
import { FLUSH_DELAY_MS } from '@/lib/recording/timeouts';
import type { Split, WorkoutRecord } from '@/types/workout';

/** Decides what of one recording needs writing, and queues it. */
export class RecordingWriter {
  private flushTimeMs = -Infinity;
  private flushMonitorTimeS = 0;
  private flushedSplits: Split[] = [];
  private flushedPacketCount = 0;
  /** The last queued workout and splits as JSON, or null before the first write. */
  private writtenJson: string | null = null;

  constructor(
    readonly recording: Recording,
    private readonly queue: WriteQueue,
  ) {}

  /** False for a workout that never covered a metre. */
  get isKept(): boolean {
    return this.writtenJson !== null || getTotals(this.recording.remainder).distanceM > 0;
  }

  /** The monitor's clock counts too, because packets can arrive in a burst. */
  flushIfDue(timeMs: number): void {
    const monitorDelayMs = (this.recording.clock.monitorTimeS - this.flushMonitorTimeS) * 1000;
    if (Math.max(timeMs - this.flushTimeMs, monitorDelayMs) >= FLUSH_DELAY_MS) this.flush(timeMs);
  }

  flush(timeMs: number): void {
    if (!this.isKept) return;
    const { recording } = this;
    this.flushTimeMs = timeMs;
    this.flushMonitorTimeS = recording.clock.monitorTimeS;
    const record = {
      workout: buildRunningWorkout(recording),
      splits: this.takeChangedSplits(),
      strokes: recording.strokeLog.takeChanges(),
    };
    this.queueIfChanged('flush', record, this.createCheckpoint(false));
  }

  /** Returns the stored checkpoint, which is null if the piece is known to be over. */
  save(cause: EndCause, isPieceOver: boolean): Checkpoint | null {
    const needsCheckpoint = !isPieceOver && !hasSummary(this.recording);
    const checkpoint = needsCheckpoint ? this.createCheckpoint(cause === 'stop') : null;
    if (this.isKept) {
      this.queueIfChanged('save', takeFinalRecord(this.recording, cause), checkpoint);
    }
    return checkpoint;
  }

  /** For a saved workout whose piece is over. */
  amend(cause: EndCause): void {
    if (this.writtenJson !== null) {
      this.queueIfChanged('amend', takeFinalRecord(this.recording, cause), null);
    }
  }

  private createCheckpoint(isStopped: boolean): Checkpoint {
    const { piece, goal, strokeLog } = this.recording;
    const { lastStroke } = strokeLog.sequence;
    return { piece, lastStroke, goal: { ...goal, opponent: null }, isStopped };
  }

  private takeChangedSplits(): Split[] {
    const { piece, remainder, results } = this.recording;
    if (piece.type !== 'intervals' && results.packetCount === this.flushedPacketCount) return [];
    const previousSplits = this.flushedSplits;
    this.flushedSplits = buildSplits(this.recording, remainder, false);
    this.flushedPacketCount = results.packetCount;
    return this.flushedSplits.filter((split) => !shallow(split, previousSplits[split.index]));
  }

  private queueIfChanged(
    operation: WorkoutWrite['operation'],
    record: WorkoutRecord,
    checkpoint: Checkpoint | null,
  ): void {
    const json = JSON.stringify([record.workout, record.splits]);
    if (json === this.writtenJson && record.strokes.length === 0) return;
    this.writtenJson = json;
    const { monitorId } = this.recording.piece;
    this.queue.addWrite({ operation, record, checkpointUpdate: { monitorId, checkpoint } });
  }
}
