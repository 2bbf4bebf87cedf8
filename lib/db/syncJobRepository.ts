import type { SqlConnection, SqlReader, SqlValue } from '@/types/database';
import type { DestinationId, RemoteCopy, SyncJob } from '@/types/sync';

// Only the first is run; the others stand in while it awaits an amendment.
const DUE_JOB_LIMIT = 5;

const MUTABLE_COLUMNS = [
  'operation',
  'state',
  'attempts',
  'nextTryAt',
  'lastAttemptAt',
  'lastError',
  'errorKind',
  'userMessage',
  'remoteId',
  'uploadId',
  'isBacklog',
  'needsUpdate',
] as const satisfies (keyof SyncJob)[];

type JobRow = Omit<SyncJob, 'isBacklog' | 'needsUpdate'> & {
  isBacklog: number;
  needsUpdate: number;
};

async function selectJobs(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<SyncJob[]> {
  const rows = await reader.getAllAsync<JobRow>(
    `SELECT syncJobs.* FROM syncJobs ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    isBacklog: row.isBacklog === 1,
    needsUpdate: row.needsUpdate === 1,
  }));
}

export async function findJob(reader: SqlReader, jobId: number): Promise<SyncJob | null> {
  const [job] = await selectJobs(reader, 'WHERE id = ?', [jobId]);
  return job ?? null;
}

export async function findJobByRemoteCopy(
  reader: SqlReader,
  { remoteId, destination, accountId }: RemoteCopy,
): Promise<SyncJob | null> {
  const [job] = await selectJobs(
    reader,
    'WHERE remoteId = ? AND destination = ? AND accountId = ?',
    [remoteId, destination, accountId],
  );
  return job ?? null;
}

/** The workout's jobs in the account that each destination was last connected to. */
export function listWorkoutJobs(reader: SqlReader, workoutId: string): Promise<SyncJob[]> {
  return selectJobs(reader, 'JOIN connections USING (destination, accountId) WHERE workoutId = ?', [
    workoutId,
  ]);
}

export function listJobsInEveryAccount(reader: SqlReader, workoutId: string): Promise<SyncJob[]> {
  return selectJobs(reader, 'WHERE workoutId = ?', [workoutId]);
}

/** The workout's confirmed copies in every account. */
export function listRemoteCopies(reader: SqlReader, workoutId: string): Promise<RemoteCopy[]> {
  return reader.getAllAsync<RemoteCopy>(
    'SELECT destination, accountId, remoteId FROM syncJobs WHERE workoutId = ? AND remoteId IS NOT NULL',
    [workoutId],
  );
}

/** A last attempt in the future means that the clock was set back, which voids `nextTryAt`. */
export function listDueJobs(
  reader: SqlReader,
  destination: DestinationId,
  now: number,
): Promise<SyncJob[]> {
  return selectJobs(
    reader,
    `WHERE destination = ? AND state = 'pending' AND (nextTryAt <= ? OR lastAttemptAt > ?)
     ORDER BY isBacklog, id LIMIT ${DUE_JOB_LIMIT}`,
    [destination, now, now],
  );
}

/** Records a copy that already exists. Does nothing if the workout has a job in that account. */
export async function insertSentJob(
  transaction: SqlConnection,
  workoutId: string,
  { destination, accountId, remoteId }: RemoteCopy,
): Promise<void> {
  await transaction.runAsync(
    `INSERT INTO syncJobs (workoutId, destination, accountId, state, remoteId)
     VALUES (?, ?, ?, 'sent', ?) ON CONFLICT DO NOTHING`,
    [workoutId, destination, accountId, remoteId],
  );
}

export async function updateJob(transaction: SqlConnection, job: SyncJob): Promise<void> {
  const row = { ...job, isBacklog: Number(job.isBacklog), needsUpdate: Number(job.needsUpdate) };
  await transaction.runAsync(
    `UPDATE syncJobs SET ${MUTABLE_COLUMNS.map((column) => `${column} = ?`).join(', ')} WHERE id = ?`,
    [...MUTABLE_COLUMNS.map((column) => row[column]), job.id],
  );
}

export async function deleteJob(transaction: SqlConnection, jobId: number): Promise<void> {
  await transaction.runAsync('DELETE FROM syncJobs WHERE id = ?', [jobId]);
}
