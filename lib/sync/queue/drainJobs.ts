import { findEarliestNextTryAt } from '@/lib/db/syncJobAggregates';
import { blockPendingJobs, resetInFlightJobs } from '@/lib/db/syncJobBulkWrites';
import { listDueJobs } from '@/lib/db/syncJobRepository';
import { type AttemptDependencies, attemptJob } from '@/lib/sync/queue/attemptJob';
import type { Database } from '@/types/database';
import type { DestinationId } from '@/types/sync';
import { clamp } from '@/utils/math';

// Ends a run early, so that an outage does not use an attempt of each of thousands of jobs.
const MAX_CONSECUTIVE_FAILURES = 3;
// A job that is due but awaits its amendment is checked at this interval.
const MIN_RUN_DELAY_MS = 1000;
// A timer does not follow changes of the clock, so a long wait is checked at this interval.
const MAX_RUN_DELAY_MS = 60_000;

async function getNextRunDelayMs(
  database: Database,
  destinationId: DestinationId,
): Promise<number | null> {
  const nextTryAt = await findEarliestNextTryAt(database, destinationId);
  if (nextTryAt === null) return null;
  return clamp(nextTryAt - Date.now(), MIN_RUN_DELAY_MS, MAX_RUN_DELAY_MS);
}

/**
 * Attempts the destination's due jobs one at a time. Resolves to the delay before the next run,
 * or to null when only an event can make a job due. Runs for one destination must not overlap.
 */
export async function drainJobs(
  destinationId: DestinationId,
  dependencies: AttemptDependencies & { isAwaitingAmendment(workoutId: string): boolean },
): Promise<number | null> {
  const { database, destination, connectivity, emit, isDisposed, isAwaitingAmendment } =
    dependencies;

  // A job is left in flight by a killed process or by an outcome that could not be written.
  const resetCount = await database.runTransaction((transaction) =>
    resetInFlightJobs(transaction, destinationId),
  );
  if (resetCount > 0) emit({ type: 'changed' });

  let failureCount = 0;
  while (failureCount < MAX_CONSECUTIVE_FAILURES) {
    const dueJobs = await listDueJobs(database, destinationId, Date.now());
    const isOffline = destination.requiresNetwork && !connectivity.store.getState().isOnline;
    if (isDisposed() || isOffline) return null;

    const job = dueJobs.find(({ workoutId }) => !isAwaitingAmendment(workoutId));
    if (job === undefined) return getNextRunDelayMs(database, destinationId);
    if (destination.isRateLimited?.(job)) break;

    const error = await attemptJob(dependencies, job.id);
    failureCount = error === null || error.kind === 'rejected' ? 0 : failureCount + 1;
    if (failureCount === MAX_CONSECUTIVE_FAILURES && error?.kind === 'reconnect') {
      await database.runTransaction((transaction) => blockPendingJobs(transaction, job));
      emit({ type: 'changed' });
    }
  }
  return MAX_RUN_DELAY_MS;
}
