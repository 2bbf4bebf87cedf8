import { findDeletedWorkout } from '@/lib/db/deletedWorkoutRepository';
import { findJob, listRemoteCopies, updateJob } from '@/lib/db/syncJobRepository';
import { findWorkoutRecord } from '@/lib/db/workoutRecords';
import type { Database } from '@/types/database';
import type { SendContext, SyncDestination, SyncJob } from '@/types/sync';

/** `interrupted` leaves the job pending without using an attempt. */
export type CallResult =
  { type: 'confirmed'; remoteId: string } | { type: 'removed' } | { type: 'interrupted' };

interface Call {
  database: Database;
  destination: SyncDestination;
  job: SyncJob;
  signal: AbortSignal;
}

async function createSendContext({ database, job, signal }: Call): Promise<SendContext> {
  const remoteCopies = await listRemoteCopies(database, job.workoutId);
  return {
    accountId: job.accountId,
    remoteCopies: remoteCopies.filter(({ destination }) => destination !== job.destination),
    uploadId: job.uploadId,
    signal,
    async saveUploadId(uploadId) {
      if (signal.aborted) return;
      await database.runTransaction(async (transaction) => {
        const currentJob = await findJob(transaction, job.id);
        if (currentJob !== null) await updateJob(transaction, { ...currentJob, uploadId });
      });
    },
  };
}

async function writeRemoteCopy(call: Call): Promise<CallResult> {
  const { database, destination, job, signal } = call;
  const context = await createSendContext(call);
  const record = await findWorkoutRecord(database, job.workoutId);
  if (record === null || signal.aborted) return { type: 'interrupted' };

  if (job.remoteId === null) {
    return { type: 'confirmed', remoteId: await destination.send(record, context) };
  }
  await destination.update?.(job.remoteId, record, context);
  return { type: 'confirmed', remoteId: job.remoteId };
}

async function findUnconfirmedRemoteId({
  database,
  destination,
  job,
}: Call): Promise<string | null> {
  const workout = await findDeletedWorkout(database, job.workoutId);
  if (workout === null || destination.findRemoteId === undefined) return null;
  return destination.findRemoteId(workout, job.accountId);
}

async function removeRemoteCopy(call: Call): Promise<CallResult> {
  const { destination, job } = call;
  const remoteId = job.remoteId ?? (await findUnconfirmedRemoteId(call));
  if (remoteId !== null) await destination.remove?.(remoteId, job.accountId);
  return { type: 'removed' };
}

/** Performs the job's operation at its destination. */
export function callDestination(call: Call): Promise<CallResult> {
  return call.job.operation === 'remove' ? removeRemoteCopy(call) : writeRemoteCopy(call);
}
