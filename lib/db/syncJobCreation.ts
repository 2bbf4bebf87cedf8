import { listConnections } from '@/lib/db/connectionRepository';
import { RESTART_ASSIGNMENTS } from '@/lib/db/syncJobBulkWrites';
import { MIN_LOGBOOK_DISTANCE_M, MIN_LOGBOOK_DURATION_S } from '@/lib/sync/shortWorkout';
import type { SqlConnection, SqlReader } from '@/types/database';
import type { Connection, DestinationId } from '@/types/sync';

const IS_RECORDED = "source = 'recorded'";

/** The workouts that each destination receives without a request for that one workout. */
const ELIGIBILITY_CONDITIONS: Record<DestinationId, string> = {
  logbook: `${IS_RECORDED} AND distanceM >= ${MIN_LOGBOOK_DISTANCE_M} AND durationS >= ${MIN_LOGBOOK_DURATION_S}`,
  health: IS_RECORDED,
  sharing: IS_RECORDED,
  cloud: 'TRUE',
};

/** An amendment can take a workout below the Logbook's minimum before its first send. */
function deleteIneligibleLogbookJobs(transaction: SqlConnection): Promise<unknown> {
  return transaction.runAsync(
    `DELETE FROM syncJobs
     WHERE workoutId IN (
       SELECT id FROM workouts WHERE needsSyncJobs = 1 AND NOT (${ELIGIBILITY_CONDITIONS.logbook})
     ) AND destination = 'logbook' AND isRequested = 0 AND lastAttemptAt IS NULL AND remoteId IS NULL`,
    [],
  );
}

/** Creates the missing jobs of workouts flagged `needsSyncJobs`, and clears the flags. */
export async function createJobsForFlaggedWorkouts(transaction: SqlConnection): Promise<void> {
  await deleteIneligibleLogbookJobs(transaction);
  for (const { destination, accountId, enabled, connectedAt } of await listConnections(
    transaction,
  )) {
    if (connectedAt === null) continue;
    await transaction.runAsync(
      `INSERT INTO syncJobs (workoutId, destination, accountId, state, isBacklog)
       SELECT id, ?, ?, ?, source = 'imported' FROM workouts
       WHERE needsSyncJobs = 1 AND ${ELIGIBILITY_CONDITIONS[destination]}
       ON CONFLICT DO NOTHING`,
      [destination, accountId, enabled ? 'pending' : 'disabled'],
    );
  }
  await transaction.runAsync('UPDATE workouts SET needsSyncJobs = 0 WHERE needsSyncJobs = 1', []);
}

/** Selects eligible workouts whose send is absent or disabled. Binds a destination and an account. */
function getEarlierWorkoutClauses(destination: DestinationId): string {
  return `
    FROM workouts
    WHERE status = 'saved' AND ${ELIGIBILITY_CONDITIONS[destination]} AND NOT EXISTS (
      SELECT 1 FROM syncJobs
      WHERE workoutId = workouts.id AND destination = ? AND accountId = ?
        AND NOT (operation = 'send' AND state = 'disabled')
    )`;
}

export async function countEarlierWorkouts(
  reader: SqlReader,
  { destination, accountId }: Connection,
): Promise<number> {
  const [{ workoutCount }] = await reader.getAllAsync<{ workoutCount: number }>(
    `SELECT COUNT(*) AS workoutCount ${getEarlierWorkoutClauses(destination)}`,
    [destination, accountId],
  );
  return workoutCount;
}

/** Queues the workouts as backlog, the newest first. */
export async function createJobsForEarlierWorkouts(
  transaction: SqlConnection,
  { destination, accountId }: Connection,
): Promise<void> {
  await transaction.runAsync(
    `INSERT INTO syncJobs (workoutId, destination, accountId, state, isBacklog)
     SELECT id, ?, ?, 'pending', 1 ${getEarlierWorkoutClauses(destination)}
     ORDER BY startedAt DESC
     ON CONFLICT DO UPDATE SET isBacklog = 1, ${RESTART_ASSIGNMENTS}`,
    [destination, accountId, destination, accountId],
  );
}

/** Queues one workout whatever its eligibility, or restarts its failed, disabled or delayed job. */
export async function createOrRestartJob(
  transaction: SqlConnection,
  workoutId: string,
  { destination, accountId }: Connection,
): Promise<void> {
  await transaction.runAsync(
    `INSERT INTO syncJobs (workoutId, destination, accountId, state, isRequested)
     SELECT id, ?, ?, 'pending', 1 FROM workouts WHERE id = ? AND status = 'saved'
     ON CONFLICT DO UPDATE SET isRequested = 1, isBacklog = 0, ${RESTART_ASSIGNMENTS}
     WHERE state NOT IN ('inFlight', 'sent')`,
    [destination, accountId, workoutId],
  );
}
