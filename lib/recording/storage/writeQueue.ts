import type { MonotonicClock } from '@/lib/recording/monotonicClock';
import { mergeWrites, type PendingWrite } from '@/lib/recording/storage/pendingWrite';
import { FLUSH_DELAY_MS } from '@/lib/recording/timeouts';

interface WriteQueueOptions {
  clock: MonotonicClock;
  execute(write: PendingWrite): Promise<void>;
  onSaved(workoutId: string): void;
  onFailingChange(): void;
}

/** Appends `write`, or merges it into an earlier write of the same workout. */
function insertWrite(writes: PendingWrite[], write: PendingWrite): void {
  const index = writes.findIndex(({ record }) => record?.workout.id === write.record?.workout.id);
  const older = writes[index];
  if (write.record !== undefined && older?.record !== undefined) {
    writes[index] = mergeWrites(older, write);
  } else writes.push(write);
}

/** The retry of an earlier write must not bring back its older checkpoint. */
function supersedeCheckpoints(
  earlierWrites: PendingWrite[],
  { checkpointUpdate }: PendingWrite,
): void {
  if (checkpointUpdate === null) return;
  for (const write of earlierWrites) {
    if (write.checkpointUpdate?.monitorId === checkpointUpdate.monitorId) {
      write.checkpointUpdate = checkpointUpdate;
    }
  }
}

/** Runs writes in order. A failed one stays in memory for a retry and blocks no other workout. */
export class WriteQueue {
  isFailing = false;
  private queuedWrites: PendingWrite[] = [];
  private runningWrites: PendingWrite[] = [];
  private lastRun: Promise<void> = Promise.resolve();
  private lastRunTimeMs = -Infinity;
  private isRunScheduled = false;
  private isDisposed = false;

  constructor(private readonly options: WriteQueueOptions) {}

  addWrite(write: PendingWrite): void {
    insertWrite(this.queuedWrites, write);
    void this.runWrites();
  }

  hasWrite(workoutId: string): boolean {
    const writes = [...this.runningWrites, ...this.queuedWrites];
    return writes.some(({ record }) => record?.workout.id === workoutId);
  }

  /** Resolves when every write queued so far has been attempted. */
  runWrites(): Promise<void> {
    if (!this.isRunScheduled) {
      this.isRunScheduled = true;
      this.lastRunTimeMs = this.options.clock.getTimeMs();
      const attemptWrites = (): Promise<void> => this.attemptWrites();
      // An exception from a listener must not stop later writes.
      this.lastRun = this.lastRun.then(attemptWrites, attemptWrites);
    }
    return this.lastRun;
  }

  retryIfDue(): void {
    if (this.isFailing && this.options.clock.getTimeMs() - this.lastRunTimeMs >= FLUSH_DELAY_MS) {
      void this.runWrites();
    }
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private async attemptWrites(): Promise<void> {
    this.isRunScheduled = false;
    this.runningWrites = this.queuedWrites.splice(0);
    const failedWrites: PendingWrite[] = [];
    const savedWorkoutIds: string[] = [];

    for (const write of this.runningWrites) {
      if (this.isDisposed) return;
      try {
        await this.options.execute(write);
        if (write.operation === 'save') savedWorkoutIds.push(write.record.workout.id);
        supersedeCheckpoints(failedWrites, write);
      } catch {
        failedWrites.push(write);
      }
    }
    if (this.isDisposed) return;

    const wasFailing = this.isFailing;
    this.isFailing = failedWrites.length > 0;
    for (const write of this.queuedWrites) insertWrite(failedWrites, write);
    this.queuedWrites = failedWrites;
    this.runningWrites = [];

    for (const workoutId of savedWorkoutIds) this.options.onSaved(workoutId);
    if (this.isFailing !== wasFailing) this.options.onFailingChange();
  }
}
