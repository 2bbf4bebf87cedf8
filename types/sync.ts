import type { Workout, WorkoutRecord } from '@/types/workout';

export const DESTINATION_IDS = ['logbook', 'health', 'sharing', 'cloud'] as const;
export type DestinationId = (typeof DESTINATION_IDS)[number];

/**
 * - `retry`: temporary, so the job follows the backoff schedule.
 * - `reconnect`: the sign-in or permission is no longer valid.
 * - `rejected`: the same request would fail again, so the job waits for a manual retry.
 */
export type SyncErrorKind = 'retry' | 'reconnect' | 'rejected';

export type Availability = 'available' | 'missingKeys' | 'unsupported' | 'updateRequired';

export interface Account {
  /** Stable across sign-ins. A destination without accounts returns a constant. */
  id: string;
  label: string | null;
}

/** A workout's confirmed copy in one account of one destination. */
export interface RemoteCopy {
  destination: DestinationId;
  accountId: string;
  remoteId: string;
}

/** What is kept of a deleted workout, which is enough to recognise its remote copies. */
export type WorkoutIdentity = Pick<
  Workout,
  'id' | 'source' | 'startedAt' | 'endedAt' | 'utcOffsetMinutes' | 'distanceM' | 'durationS'
>;

export interface SendContext {
  /** The account that the job belongs to. A destination must write to no other. */
  accountId: string;
  /** The workout's copies at the other destinations. */
  remoteCopies: RemoteCopy[];
  /** The value that an earlier attempt passed to `saveUploadId`. */
  uploadId: string | null;
  saveUploadId(uploadId: string | null): Promise<void>;
  /** Aborted once the queue has stopped waiting for the call. */
  signal: AbortSignal;
}

/** Methods reject with a `SyncError`. Any other error is treated as the `retry` kind. */
export interface SyncDestination {
  /** Such as "Concept2 Logbook". */
  name: string;
  /** Such as "Logbook", for badges. */
  shortName: string;
  requiresNetwork: boolean;
  getAvailability(): Promise<Availability>;
  /** Asks for a sign-in or permission. Resolves to null if the rower cancels. */
  connect(): Promise<Account | null>;
  disconnect(): Promise<void>;
  /** Resolves to the remote id. Must be idempotent: it is repeated after a lost response. */
  send(record: WorkoutRecord, context: SendContext): Promise<string>;
  update?(remoteId: string, record: WorkoutRecord, context: SendContext): Promise<void>;
  /** Also resolves when the copy does not exist. */
  remove?(remoteId: string, accountId: string): Promise<void>;
  /** Finds the copy that an unconfirmed `send` may have created, so that it can be removed. */
  findRemoteId?(workout: WorkoutIdentity, accountId: string): Promise<string | null>;
  getWebUrl?(copy: RemoteCopy): string | null;
  /** While this is true for a job, the job waits without using an attempt. */
  isRateLimited?(job: Pick<SyncJob, 'isBacklog'>): boolean;
}

export type SyncDestinations = Record<DestinationId, SyncDestination>;

export type SyncJobState = 'pending' | 'inFlight' | 'sent' | 'failed' | 'disabled';

/** There is at most one job for a workout in an account. It is reused for each operation. */
export interface SyncJob {
  id: number;
  workoutId: string;
  destination: DestinationId;
  accountId: string;
  operation: 'send' | 'update' | 'remove';
  state: SyncJobState;
  /** Failed attempts since the operation was requested or manually retried. */
  attempts: number;
  /** 0 means at once, whatever the clock says. */
  nextTryAt: number;
  /** Null until a request may have reached the destination. */
  lastAttemptAt: number | null;
  lastError: string | null;
  errorKind: SyncErrorKind | null;
  /** The cause of the last error in the rower's words, if the destination gave one. */
  userMessage: string | null;
  remoteId: string | null;
  uploadId: string | null;
  /** True for bulk work, which runs after every other job. */
  isBacklog: boolean;
  /** True when the workout changed after a request had started, so that an update must follow. */
  needsUpdate: boolean;
}

export interface Connection {
  destination: DestinationId;
  enabled: boolean;
  /** Null after a disconnection. */
  connectedAt: number | null;
  accountId: string;
  accountLabel: string | null;
}

/** Counts cover the connected account. */
export interface SyncCounts {
  sentCount: number;
  /** Jobs that are pending, in flight or blocked by a rejected sign-in. */
  waitingCount: number;
  /** Jobs that wait for a manual retry. */
  failedCount: number;
  lastSentAt: number | null;
}

export interface ConnectionStatus extends SyncCounts {
  destination: DestinationId;
  availability: Availability;
  state: 'disconnected' | 'on' | 'off' | 'needsReconnect';
  accountLabel: string | null;
  /** The number of workouts that `sendEarlierWorkouts` would queue. */
  earlierWorkoutCount: number;
}

export type DeliveryStatus =
  | 'pending'
  | 'sending'
  | 'retrying'
  | 'sent'
  | 'imported'
  | 'failed'
  | 'needsReconnect'
  | 'disabled'
  | 'notSent'
  | 'tooShort';

/** One workout at one destination, as the screens show it. */
export interface Delivery {
  destination: DestinationId;
  status: DeliveryStatus;
  job: SyncJob | null;
  isEnabled: boolean;
  /** Also true for a send that was attempted but not confirmed. */
  mayHaveCopy: boolean;
}

/** Emitted after each commit. `copyCreated` is the first confirmation of a job. */
export type SyncEvent = { type: 'changed' } | { type: 'copyCreated' | 'jobFailed'; job: SyncJob };
