import { findDeletedWorkout } from '@/lib/db/deletedWorkoutRepository';
import { insertSentJob } from '@/lib/db/syncJobRepository';
import { findWorkoutRecord } from '@/lib/db/workoutRecords';
import { findWorkout } from '@/lib/db/workoutRepository';
import type { WorkoutWriter } from '@/lib/db/workoutWriter';
import { type Backup, decodeBackup, MAX_BACKUP_SIZE_BYTES } from '@/lib/export/backupFile';
import { type HeartRateReader, isMissingHeartRate } from '@/lib/restore/heartRateReader';
import { mergeDuplicates } from '@/lib/restore/mergeDuplicates';
import { findLocalMatch, getMatchKey } from '@/lib/sync/findLocalMatch';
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

const DELETED_OUTCOME: FileOutcome = { type: 'skipped', reason: 'deleted' };

/** Health data can reach a new phone later than the backups do, so each restore looks again. */
async function completeHeartRate(context: RestoreContext, workout: Workout): Promise<Workout> {
  if (!isMissingHeartRate(workout)) return workout;
  const record = await findWorkoutRecord(context.database, workout.id);
  if (record === null) return workout;
  const completedRecord = await context.readHeartRate(record);
  if (completedRecord !== record) await context.workoutWriter.amendWorkout(completedRecord);
  return completedRecord.workout;
}

function getCloudCopy({ cloudAccountId }: RestoreContext, file: CloudFile): RemoteCopy {
  return { destination: 'cloud', accountId: cloudAccountId, remoteId: file.name };
}

/** Resolves to null when this device has never held a workout with `workoutId`. */
async function findKnownOutcome(
  context: RestoreContext,
  file: CloudFile,
  workoutId: string,
): Promise<FileOutcome | null> {
  const { database } = context;
  const workout = await findWorkout(database, workoutId);
  if (workout === null) {
    return (await findDeletedWorkout(database, workoutId)) ? DELETED_OUTCOME : null;
  }

  // Another phone wrote the backup of a workout that this one imported, and a deletion must remove it.
  await database.runTransaction((transaction) =>
    insertSentJob(transaction, workoutId, getCloudCopy(context, file)),
  );
  return { type: 'existing', workout: await completeHeartRate(context, workout) };
}

/** Decides by the file's name and size alone. Resolves to null when its content is needed. */
export async function findOutcomeWithoutDownload(
  context: RestoreContext,
  file: CloudFile,
  workoutId: string,
): Promise<FileOutcome | null> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { type: 'skipped', reason: 'oversized' };
  return findKnownOutcome(context, file, workoutId);
}

async function saveBackup(
  context: RestoreContext,
  file: CloudFile,
  backup: Backup,
): Promise<FileOutcome> {
  const { id, source } = backup.record.workout;
  const key = getMatchKey(backup.record.workout);
  const logbookCopy = backup.remoteCopies.find(({ destination }) => destination === 'logbook');
  const match = await context.database.readSnapshot((reader) =>
    findLocalMatch(reader, { id, source, key, logbookCopy }),
  );
  if (match.type === 'deleted') return DELETED_OUTCOME;
  const duplicate =
    match.type === 'existing' && match.workout.source !== source ? match.workout : null;

  const record = await context.readHeartRate(backup.record);
  await context.workoutWriter.saveWorkout(record, {
    needsSyncJobs: false,
    async writeRelated(transaction) {
      for (const copy of [getCloudCopy(context, file), ...backup.remoteCopies]) {
        await insertSentJob(transaction, id, copy);
      }
      if (duplicate !== null) await mergeDuplicates(transaction, record.workout, duplicate);
    },
  });
  return { type: duplicate === null ? 'added' : 'existing', workout: record.workout };
}

export async function restoreFileContent(
  context: RestoreContext,
  file: CloudFile,
  content: string,
): Promise<FileOutcome> {
  const backup = decodeBackup(content);
  if (typeof backup === 'string') return { type: 'skipped', reason: backup };

  // A conflict copy, such as "<id> 2.json", holds a workout that its name does not identify.
  const knownOutcome = await findKnownOutcome(context, file, backup.record.workout.id);
  return knownOutcome ?? saveBackup(context, file, backup);
}
