import { type CheckpointUpdate, updateCheckpoint } from '@/lib/db/checkpointRepository';
import { markNeedsSyncJobs } from '@/lib/db/workoutRepository';
import type { RelatedWrite, WorkoutWriter } from '@/lib/db/workoutWriter';
import type { Database } from '@/types/database';
import type { WorkoutRecord } from '@/types/workout';

/** One transaction. `record` is as the method of `WorkoutWriter` for the operation expects it. */
export interface WorkoutWrite {
  operation: 'flush' | 'save' | 'amend';
  record: WorkoutRecord;
  checkpointUpdate: CheckpointUpdate | null;
}

interface CheckpointWrite {
  operation: 'checkpoint';
  record?: undefined;
  checkpointUpdate: CheckpointUpdate;
}

export type PendingWrite = WorkoutWrite | CheckpointWrite;

export interface RecordingStorage {
  database: Database;
  workoutWriter: WorkoutWriter;
}

function mergeByIndex<Row extends { index: number }>(
  older: readonly Row[],
  newer: readonly Row[],
): Row[] {
  return [...new Map([...older, ...newer].map((row) => [row.index, row])).values()];
}

/** One write with the effect of `older` followed by `newer`, both of the same workout. */
export function mergeWrites(older: WorkoutWrite, newer: WorkoutWrite): WorkoutWrite {
  const { workout, splits, strokes } = newer.record;
  return {
    operation: older.operation === 'save' ? 'save' : newer.operation,
    record: {
      workout,
      splits: newer.operation === 'flush' ? mergeByIndex(older.record.splits, splits) : splits,
      strokes: mergeByIndex(older.record.strokes, strokes),
    },
    checkpointUpdate: newer.checkpointUpdate,
  };
}

export function executeWrite(
  { database, workoutWriter }: RecordingStorage,
  write: PendingWrite,
): Promise<void> {
  const { checkpointUpdate } = write;
  const writeRelated: RelatedWrite = async (transaction) => {
    if (checkpointUpdate !== null) await updateCheckpoint(transaction, checkpointUpdate);
  };
  switch (write.operation) {
    case 'flush':
      return workoutWriter.flushRecording(write.record, writeRelated);
    case 'save':
      return workoutWriter.saveWorkout(write.record, { needsSyncJobs: true, writeRelated });
    case 'amend':
      return workoutWriter.amendWorkout(write.record, async (transaction) => {
        // The new totals can make a short workout eligible for the Logbook.
        await markNeedsSyncJobs(transaction, write.record.workout.id);
        await writeRelated(transaction);
      });
    case 'checkpoint':
      return database.runTransaction(writeRelated);
  }
}
