import type { SyncError } from '@/lib/sync/syncError';
import type { SyncJob } from '@/types/sync';

const MAX_ATTEMPTS = 10;
const RETRY_DELAYS_MS = [60_000, 5 * 60_000, 30 * 60_000];
const MAX_RETRY_DELAY_MS = 60 * 60_000;

const NO_FAILURES = {
  attempts: 0,
  nextTryAt: 0,
  lastError: null,
  errorKind: null,
  userMessage: null,
} satisfies Partial<SyncJob>;

export function startAttempt(job: SyncJob, now: number): SyncJob {
  // A repeated send may be answered as a duplicate, which leaves the older content in place.
  const needsUpdate = job.needsUpdate && job.operation === 'send';
  return { ...job, state: 'inFlight', lastAttemptAt: now, needsUpdate };
}

/** `job` is read after the send or update, so it reflects an edit or deletion made meanwhile. */
export function recordSuccess(job: SyncJob, remoteId: string): SyncJob {
  const confirmedJob = { ...job, ...NO_FAILURES, remoteId, uploadId: null };
  if (job.operation === 'remove') return { ...confirmedJob, state: 'pending' };
  if (job.needsUpdate) return { ...confirmedJob, operation: 'update', state: 'pending' };
  return { ...confirmedJob, state: 'sent' };
}

export function recordFailure(job: SyncJob, error: SyncError, now: number): SyncJob {
  const attempts = job.attempts + 1;
  return {
    ...job,
    state: error.kind === 'retry' && attempts < MAX_ATTEMPTS ? 'pending' : 'failed',
    attempts,
    lastAttemptAt: now,
    nextTryAt: now + (RETRY_DELAYS_MS[job.attempts] ?? MAX_RETRY_DELAY_MS),
    lastError: error.message,
    errorKind: error.kind,
    userMessage: error.userMessage,
  };
}

export function requestUpdate(job: SyncJob, isBacklog: boolean): SyncJob {
  if (job.operation === 'remove') return job;
  if (job.state === 'inFlight') return { ...job, needsUpdate: true };
  if (job.remoteId === null) return { ...job, needsUpdate: job.lastAttemptAt !== null };
  return { ...job, ...NO_FAILURES, operation: 'update', state: 'pending', isBacklog };
}

export function requestRemoval(job: SyncJob): SyncJob {
  const state = job.state === 'inFlight' ? 'inFlight' : 'pending';
  return { ...job, ...NO_FAILURES, operation: 'remove', state, isBacklog: false };
}

/** An attempt that was never confirmed may still have been stored: its response can be lost. */
export function mayHaveRemoteCopy(job: SyncJob): boolean {
  return job.remoteId !== null || job.lastAttemptAt !== null;
}
