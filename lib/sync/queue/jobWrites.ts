import { findConnection } from '@/lib/db/connectionRepository';
import { insertDeletedWorkout } from '@/lib/db/deletedWorkoutRepository';
import { deleteJobsExceptRemovals } from '@/lib/db/syncJobBulkWrites';
import { createJobsForFlaggedWorkouts } from '@/lib/db/syncJobCreation';
import { listJobsInEveryAccount, listRemoteCopies, updateJob } from '@/lib/db/syncJobRepository';
import { findWorkout, selectWorkouts } from '@/lib/db/workoutRepository';
import { mayHaveRemoteCopy, requestRemoval, requestUpdate } from '@/lib/sync/queue/jobTransitions';
import type { SqlConnection } from '@/types/database';
import type { DestinationId, SyncJob } from '@/types/sync';

/** Writes `job`, as disabled if it is unfinished and its account is no longer the enabled one. */
export async function storeJob(transaction: SqlConnection, job: SyncJob): Promise<SyncJob> {
  const connection = await findConnection(transaction, job.destination);
  const isEnabled = connection?.enabled && connection.accountId === job.accountId;
  const isUnfinished = job.state === 'pending' || job.state === 'failed';
  const storedJob: SyncJob = isUnfinished && !isEnabled ? { ...job, state: 'disabled' } : job;
  await updateJob(transaction, storedJob);
  return storedJob;
}

export async function queueUpdates(
  transaction: SqlConnection,
  { workoutId, isBacklog }: Pick<SyncJob, 'workoutId' | 'isBacklog'>,
  destinationIds: readonly DestinationId[],
): Promise<void> {
  for (const job of await listJobsInEveryAccount(transaction, workoutId)) {
    if (destinationIds.includes(job.destination)) {
      await storeJob(transaction, requestUpdate(job, isBacklog));
    }
  }
}

/** Queues the workouts flagged `needsSyncJobs` by a save or an amendment, and returns their count. */
export async function queueFlaggedWorkouts(transaction: SqlConnection): Promise<number> {
  const workouts = await selectWorkouts(transaction, 'WHERE needsSyncJobs = 1', []);
  if (workouts.length === 0) return 0;
  for (const { id } of workouts) {
    // Has an effect only when an amendment was written after the backup.
    await queueUpdates(transaction, { workoutId: id, isBacklog: false }, ['cloud']);
  }
  await createJobsForFlaggedWorkouts(transaction);
  return workouts.length;
}

/** Stores a tombstone, queues a removal at each of `destinationIds` and cancels the other jobs. */
export async function recordDeletion(
  transaction: SqlConnection,
  workoutId: string,
  destinationIds: readonly DestinationId[],
): Promise<void> {
  const workout = await findWorkout(transaction, workoutId);
  if (workout === null) return;

  const copies = await listRemoteCopies(transaction, workoutId);
  const logbookCopy = copies.find(({ destination }) => destination === 'logbook');
  await insertDeletedWorkout(transaction, workout, logbookCopy?.remoteId ?? null);

  for (const job of await listJobsInEveryAccount(transaction, workoutId)) {
    if (destinationIds.includes(job.destination) && mayHaveRemoteCopy(job)) {
      await storeJob(transaction, requestRemoval(job));
    }
  }
  await deleteJobsExceptRemovals(transaction, workoutId);
}
