import { finalizeWorkoutRecord, mergeWorkoutRecord } from '@/lib/db/workoutRecords';
import {
  deleteWorkoutRow,
  findWorkout,
  markNeedsSyncJobs,
  updateWorkoutNote,
} from '@/lib/db/workoutRepository';
import type { Database, SqlConnection } from '@/types/database';
import type { WorkoutRecord } from '@/types/workout';
import { createEmitter, type Emitter } from '@/utils/emitter';

/** Emitted after the change has committed. */
export interface WorkoutChange {
  type: 'saved' | 'amended' | 'noteUpdated' | 'deleted';
  workoutId: string;
}

/** Writes to other tables that must commit together with a workout change. */
export type RelatedWrite = (transaction: SqlConnection) => Promise<void>;

interface SaveOptions {
  /** True asks the sync queue to create a job for each destination. */
  needsSyncJobs: boolean;
  writeRelated?: RelatedWrite;
}

/** Every change to a workout goes through this interface. */
export interface WorkoutWriter {
  /** Stores a workout in progress. `record` needs only the splits and strokes not yet stored. */
  flushRecording(record: WorkoutRecord, writeRelated?: RelatedWrite): Promise<void>;
  /** Stores a finished workout. `record` needs every split, but only the strokes not yet stored. */
  saveWorkout(record: WorkoutRecord, options: SaveOptions): Promise<void>;
  /** Corrects a saved workout, unless it has been deleted. `record` is as for `saveWorkout`. */
  amendWorkout(record: WorkoutRecord, writeRelated?: RelatedWrite): Promise<void>;
  updateNote(workoutId: string, note: string, writeRelated?: RelatedWrite): Promise<void>;
  /** `writeRelated` runs first, while the workout still exists. */
  deleteWorkout(workoutId: string, writeRelated?: RelatedWrite): Promise<void>;
  subscribe: Emitter<WorkoutChange>['subscribe'];
}

export function createWorkoutWriter(database: Database): WorkoutWriter {
  const changes = createEmitter<WorkoutChange>();

  return {
    subscribe: changes.subscribe,

    async flushRecording(record, writeRelated) {
      await database.runTransaction(async (transaction) => {
        await mergeWorkoutRecord(transaction, record);
        await writeRelated?.(transaction);
      });
    },

    async saveWorkout(record, { needsSyncJobs, writeRelated }) {
      const workoutId = record.workout.id;
      await database.runTransaction(async (transaction) => {
        await finalizeWorkoutRecord(transaction, record);
        if (needsSyncJobs) await markNeedsSyncJobs(transaction, workoutId);
        await writeRelated?.(transaction);
      });
      changes.emit({ type: 'saved', workoutId });
    },

    async amendWorkout(record, writeRelated) {
      const workoutId = record.workout.id;
      const isAmended = await database.runTransaction(async (transaction) => {
        const exists = (await findWorkout(transaction, workoutId)) !== null;
        if (exists) await finalizeWorkoutRecord(transaction, record);
        await writeRelated?.(transaction);
        return exists;
      });
      if (isAmended) changes.emit({ type: 'amended', workoutId });
    },

    async updateNote(workoutId, note, writeRelated) {
      await database.runTransaction(async (transaction) => {
        await updateWorkoutNote(transaction, workoutId, note);
        await writeRelated?.(transaction);
      });
      changes.emit({ type: 'noteUpdated', workoutId });
    },

    async deleteWorkout(workoutId, writeRelated) {
      await database.runTransaction(async (transaction) => {
        await writeRelated?.(transaction);
        await deleteWorkoutRow(transaction, workoutId);
      });
      changes.emit({ type: 'deleted', workoutId });
    },
  };
}
