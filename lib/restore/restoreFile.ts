import { findDeletedWorkout } from '@/lib/db/deletedWorkoutRepository';
import { findWorkoutRecord } from '@/lib/db/workoutRecords';
import { findWorkout } from '@/lib/db/workoutRepository';
import type { WorkoutWriter } from '@/lib/db/workoutWriter';
import { decodeBackup, MAX_BACKUP_SIZE_BYTES } from '@/lib/export/backupFile';
import { type HeartRateReader, isMissingHeartRate } from '@/lib/restore/heartRateReader';
import { restoreRemoteCopies } from '@/lib/sync/restoreRemoteCopies';
import type { CloudFile } from '@/types/cloud';
import type { Database } from '@/types/database';
import type { FileSkipReason } from '@/types/restore';
import type { RemoteCopy } from '@/types/sync';
import type { Workout } from '@/types/workout';

export interface RestoreContext {
  database: Database;
  workoutWriter: WorkoutWriter;
  cloudAccountId: string;
  readHeartRate: HeartRateReader;
}

export type FileOutcome =
  { type: 'added' | 'existing'; workout: Workout } | { type: 'skipped'; reason: FileSkipReason };

/** Health data can reach a new phone later than the backups do, so each restore looks again. */
async function completeHeartRate(context: RestoreContext, workout: Workout): Promise<Workout> {
  if (!isMissingHeartRate(workout)) return workout;
  const record = await findWorkoutRecord(context.database, workout.id);
  if (record === null) return workout;
  const completedRecord = await context.readHeartRate(record);
  if (completedRecord !== record) await context.workoutWriter.amendWorkout(completedRecord);
  return completedRecord.workout;
}

/** Resolves to null when this device has never held the workout. */
async function findKnownOutcome(
  context: RestoreContext,
  workoutId: string,
): Promise<FileOutcome | null> {
  const workout = await findWorkout(context.database, workoutId);
  if (workout !== null)
    return { type: 'existing', workout: await completeHeartRate(context, workout) };
  const isDeleted = (await findDeletedWorkout(context.database, workoutId)) !== null;
  return isDeleted ? { type: 'skipped', reason: 'deleted' } : null;
}

/** Decides by the file's name and size alone. Resolves to null when its content is needed. */
export async function findOutcomeWithoutDownload(
  context: RestoreContext,
  file: CloudFile,
  workoutId: string,
): Promise<FileOutcome | null> {
  const outcome = await findKnownOutcome(context, workoutId);
  if (outcome !== null) return outcome;
  return file.sizeBytes > MAX_BACKUP_SIZE_BYTES ? { type: 'skipped', reason: 'oversized' } : null;
}

export async function restoreFileContent(
  context: RestoreContext,
  file: CloudFile,
  content: string,
): Promise<FileOutcome> {
  const backup = decodeBackup(content);
  if (typeof backup === 'string') return { type: 'skipped', reason: backup };

  // A conflict copy, such as "<id> 2.json", holds a workout that its name does not identify.
  const workoutId = backup.record.workout.id;
  const knownOutcome = await findKnownOutcome(context, workoutId);
  if (knownOutcome !== null) return knownOutcome;

  const record = await context.readHeartRate(backup.record);
  const cloudCopy: RemoteCopy = {
    destination: 'cloud',
    accountId: context.cloudAccountId,
    remoteId: file.name,
  };
  await context.workoutWriter.saveWorkout(record, {
    needsSyncJobs: false,
    writeRelated: (transaction) =>
      restoreRemoteCopies(transaction, workoutId, [...backup.remoteCopies, cloudCopy]),
  });
  return { type: 'added', workout: record.workout };
}
