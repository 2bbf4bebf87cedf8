import type { SqlReader } from '@/types/database';
import type { Connection, DestinationId, SyncCounts } from '@/types/sync';

const IS_BLOCKED = "state = 'failed' AND errorKind = 'reconnect'";

type JobCounts = SyncCounts & { blockedCount: number };

export async function countJobs(
  reader: SqlReader,
  { destination, accountId }: Connection,
): Promise<JobCounts> {
  const [counts] = await reader.getAllAsync<JobCounts>(
    `SELECT
       COUNT(remoteId) FILTER (WHERE operation != 'remove') AS sentCount,
       COUNT(*) FILTER (WHERE state IN ('pending', 'inFlight') OR ${IS_BLOCKED}) AS waitingCount,
       COUNT(*) FILTER (WHERE state = 'failed' AND errorKind != 'reconnect') AS failedCount,
       COUNT(*) FILTER (WHERE ${IS_BLOCKED}) AS blockedCount,
       MAX(lastAttemptAt) FILTER (WHERE state = 'sent') AS lastSentAt
     FROM syncJobs WHERE destination = ? AND accountId = ?`,
    [destination, accountId],
  );
  return counts;
}

/** Null when `destination` has no pending job. */
export async function findEarliestNextTryAt(
  reader: SqlReader,
  destination: DestinationId,
): Promise<number | null> {
  const [{ nextTryAt }] = await reader.getAllAsync<{ nextTryAt: number | null }>(
    "SELECT MIN(nextTryAt) AS nextTryAt FROM syncJobs WHERE destination = ? AND state = 'pending'",
    [destination],
  );
  return nextTryAt;
}
