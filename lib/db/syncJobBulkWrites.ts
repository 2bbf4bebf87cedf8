import type { SqlConnection } from '@/types/database';
import type { Connection, DestinationId } from '@/types/sync';

/** The SET list that gives a job a full set of attempts, starting at once. */
export const RESTART_ASSIGNMENTS = `
  state = 'pending', attempts = 0, nextTryAt = 0,
  lastError = NULL, errorKind = NULL, userMessage = NULL`;

const IS_ENABLED = `
  EXISTS (
    SELECT 1 FROM connections
    WHERE destination = syncJobs.destination AND accountId = syncJobs.accountId AND enabled = 1
  )`;

/** Returns the number of jobs changed. No attempt may be running at `destination`. */
export async function resetInFlightJobs(
  transaction: SqlConnection,
  destination: DestinationId,
): Promise<number> {
  const { changes } = await transaction.runAsync(
    `UPDATE syncJobs SET state = IIF(${IS_ENABLED}, 'pending', 'disabled')
     WHERE destination = ? AND state = 'inFlight'`,
    [destination],
  );
  return changes;
}

export async function clearRetryDelays(transaction: SqlConnection): Promise<void> {
  await transaction.runAsync(
    "UPDATE syncJobs SET nextTryAt = 0 WHERE state = 'pending' AND nextTryAt > 0",
    [],
  );
}

export async function restartFailedJobs(
  transaction: SqlConnection,
  destination: DestinationId,
): Promise<void> {
  await transaction.runAsync(
    `UPDATE syncJobs SET ${RESTART_ASSIGNMENTS} WHERE destination = ? AND state = 'failed'`,
    [destination],
  );
}

/** Fails the account's pending jobs as if each had met the rejected sign-in. */
export async function blockPendingJobs(
  transaction: SqlConnection,
  { destination, accountId }: Pick<Connection, 'destination' | 'accountId'>,
): Promise<void> {
  await transaction.runAsync(
    `UPDATE syncJobs SET state = 'failed', errorKind = 'reconnect', userMessage = NULL
     WHERE destination = ? AND state = 'pending' AND accountId = ?`,
    [destination, accountId],
  );
}

export async function restartBlockedJobs(
  transaction: SqlConnection,
  destination: DestinationId,
): Promise<void> {
  await transaction.runAsync(
    `UPDATE syncJobs SET ${RESTART_ASSIGNMENTS}
     WHERE destination = ? AND state = 'failed' AND errorKind = 'reconnect'`,
    [destination],
  );
}

/**
 * Disables the unfinished jobs of a destination that is off or has another account, and resumes
 * the updates and removals of one that is on. A disabled send waits until the rower requests it.
 */
export async function applyConnectionToJobs(
  transaction: SqlConnection,
  destination: DestinationId,
): Promise<void> {
  await transaction.runAsync(
    `UPDATE syncJobs SET state = 'disabled'
     WHERE destination = ? AND state IN ('pending', 'failed') AND NOT ${IS_ENABLED}`,
    [destination],
  );
  await transaction.runAsync(
    `UPDATE syncJobs SET ${RESTART_ASSIGNMENTS}
     WHERE destination = ? AND state = 'disabled' AND operation != 'send' AND ${IS_ENABLED}`,
    [destination],
  );
}

export async function deleteJobsExceptRemovals(
  transaction: SqlConnection,
  workoutId: string,
): Promise<void> {
  await transaction.runAsync("DELETE FROM syncJobs WHERE workoutId = ? AND operation != 'remove'", [
    workoutId,
  ]);
}
