import { restartBlockedJobs } from '@/lib/db/syncJobBulkWrites';
import { deleteJob, findJob } from '@/lib/db/syncJobRepository';
import type { Connectivity } from '@/lib/sync/connectivity';
import { callDestination, type CallResult } from '@/lib/sync/queue/callDestination';
import { recordFailure, recordSuccess, startAttempt } from '@/lib/sync/queue/jobTransitions';
import { queueUpdates, storeJob } from '@/lib/sync/queue/jobWrites';
import { type SyncError, toSyncError } from '@/lib/sync/syncError';
import type { Database, SqlConnection } from '@/types/database';
import type { SyncDestination, SyncEvent, SyncJob } from '@/types/sync';
import { withTimeout } from '@/utils/withTimeout';

// Longer than the HTTP timeouts of one call together, so that it only ends a call that is stuck.
const CALL_TIMEOUT_MS = 5 * 60_000;

export interface AttemptDependencies {
  database: Database;
  destination: SyncDestination;
  connectivity: Connectivity;
  emit(event: SyncEvent): void;
  isDisposed(): boolean;
}

type Outcome = CallResult | { type: 'failed'; error: SyncError };

async function claimJob(transaction: SqlConnection, jobId: number): Promise<SyncJob | null> {
  const job = await findJob(transaction, jobId);
  return job?.state === 'pending' ? storeJob(transaction, startAttempt(job, Date.now())) : null;
}

async function runOperation(
  { database, destination, connectivity }: AttemptDependencies,
  job: SyncJob,
): Promise<Outcome> {
  const controller = new AbortController();
  try {
    const call = callDestination({ database, destination, job, signal: controller.signal });
    return await withTimeout(call, CALL_TIMEOUT_MS);
  } catch (cause) {
    controller.abort();
    const error = toSyncError(cause);
    const isOffline = destination.requiresNetwork && !(await connectivity.refresh());
    return error.kind === 'retry' && isOffline
      ? { type: 'interrupted' }
      : { type: 'failed', error };
  }
}

async function storeOutcome(
  transaction: SqlConnection,
  claimedJob: SyncJob,
  outcome: Outcome,
): Promise<SyncJob | null> {
  const job = await findJob(transaction, claimedJob.id);
  if (job === null) return null;

  if (outcome.type === 'removed') {
    await deleteJob(transaction, job.id);
    return null;
  }
  if (outcome.type === 'confirmed') {
    // Access can return without a reconnection, such as a permission granted in system settings.
    await restartBlockedJobs(transaction, job.destination);
    // The backup lists the remote ids at the other destinations.
    if (job.remoteId === null && job.destination !== 'cloud') {
      await queueUpdates(transaction, job, ['cloud']);
    }
    return storeJob(transaction, recordSuccess(job, outcome.remoteId));
  }
  // A send that failed after the workout was deleted is not an attempt at the removal.
  if (outcome.type === 'failed' && job.operation === claimedJob.operation) {
    return storeJob(transaction, recordFailure(job, outcome.error, Date.now()));
  }
  return storeJob(transaction, { ...job, state: 'pending' });
}

function createEvent(claimedJob: SyncJob, job: SyncJob | null): SyncEvent {
  if (job === null) return { type: 'changed' };
  if (job.state === 'failed') return { type: 'jobFailed', job };
  const isNewCopy = job.remoteId !== claimedJob.remoteId && job.operation !== 'remove';
  return isNewCopy ? { type: 'copyCreated', job } : { type: 'changed' };
}

/** Resolves to the destination's error, if any. Rejects only when the database fails. */
export async function attemptJob(
  dependencies: AttemptDependencies,
  jobId: number,
): Promise<SyncError | null> {
  const { database, emit, isDisposed } = dependencies;
  const claimedJob = await database.runTransaction((transaction) => claimJob(transaction, jobId));
  if (claimedJob === null || isDisposed()) return null;
  emit({ type: 'changed' });

  const outcome = await runOperation(dependencies, claimedJob);
  if (isDisposed()) return null;

  const job = await database.runTransaction((transaction) =>
    storeOutcome(transaction, claimedJob, outcome),
  );
  emit(createEvent(claimedJob, job));
  return outcome.type === 'failed' ? outcome.error : null;
}
