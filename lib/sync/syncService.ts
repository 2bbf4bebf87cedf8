import { findConnection, upsertConnection } from '@/lib/db/connectionRepository';
import {
  applyConnectionToJobs,
  restartBlockedJobs,
  restartFailedJobs,
} from '@/lib/db/syncJobBulkWrites';
import { createJobsForEarlierWorkouts, createOrRestartJob } from '@/lib/db/syncJobCreation';
import { queueFlaggedWorkouts, queueUpdates, recordDeletion } from '@/lib/sync/queue/jobWrites';
import { createSyncQueue, type SyncDependencies, type SyncQueue } from '@/lib/sync/queue/syncQueue';
import type { SqlConnection } from '@/types/database';
import {
  type Connection,
  DESTINATION_IDS,
  type DestinationId,
  type SyncDestinations,
  type SyncEvent,
} from '@/types/sync';
import { createEmitter, type Emitter } from '@/utils/emitter';

/** The queue and the commands that feed it. A command resolves once its jobs are stored. */
export interface SyncService extends SyncQueue {
  destinations: SyncDestinations;
  subscribe: Emitter<SyncEvent>['subscribe'];
  /** Connects or reconnects. Resolves to false if the rower cancels. */
  connect(destinationId: DestinationId): Promise<boolean>;
  disconnect(destinationId: DestinationId): Promise<void>;
  setEnabled(destinationId: DestinationId, enabled: boolean): Promise<void>;
  sendEarlierWorkouts(destinationId: DestinationId): Promise<void>;
  retryFailedJobs(destinationId: DestinationId): Promise<void>;
  /** Sends a workout that has no job at the destination, or retries its job now. */
  sendWorkout(workoutId: string, destinationId: DestinationId): Promise<void>;
  updateNote(workoutId: string, note: string): Promise<void>;
  deleteWorkout(workoutId: string, options: { removeFromLogbook: boolean }): Promise<void>;
}

type ConnectionWrite = (transaction: SqlConnection, connection: Connection) => Promise<void>;

async function saveConnection(transaction: SqlConnection, connection: Connection): Promise<void> {
  // Workouts saved before this change get their jobs from the previous connections.
  await queueFlaggedWorkouts(transaction);
  await upsertConnection(transaction, connection);
  await applyConnectionToJobs(transaction, connection.destination);
}

export function createSyncService(dependencies: SyncDependencies): SyncService {
  const { database, workoutWriter, destinations } = dependencies;
  const events = createEmitter<SyncEvent>();
  const queue = createSyncQueue(dependencies, events.emit);
  const updatableDestinationIds = DESTINATION_IDS.filter((id) => destinations[id].update);

  function handleCommit(): void {
    events.emit({ type: 'changed' });
    void queue.runDueJobs();
  }

  async function writeIfConnected(
    destinationId: DestinationId,
    write: ConnectionWrite,
  ): Promise<void> {
    await database.runTransaction(async (transaction) => {
      const connection = await findConnection(transaction, destinationId);
      if (connection !== null && connection.connectedAt !== null) {
        await write(transaction, connection);
      }
    });
    handleCommit();
  }

  return {
    ...queue,
    destinations,
    subscribe: events.subscribe,

    async connect(destinationId) {
      const account = await destinations[destinationId].connect();
      if (account === null) return false;
      await database.runTransaction(async (transaction) => {
        const previous = await findConnection(transaction, destinationId);
        await saveConnection(transaction, {
          destination: destinationId,
          // A reconnection for an import or a restore must not switch sending on.
          enabled: previous?.connectedAt ? previous.enabled : true,
          connectedAt: Date.now(),
          accountId: account.id,
          accountLabel: account.label,
        });
        await restartBlockedJobs(transaction, destinationId);
      });
      handleCommit();
      return true;
    },

    async disconnect(destinationId) {
      await writeIfConnected(destinationId, (transaction, connection) =>
        saveConnection(transaction, {
          ...connection,
          enabled: false,
          connectedAt: null,
          accountLabel: null,
        }),
      );
      await destinations[destinationId].disconnect();
    },

    setEnabled: (destinationId, enabled) =>
      writeIfConnected(destinationId, (transaction, connection) =>
        saveConnection(transaction, { ...connection, enabled }),
      ),

    sendEarlierWorkouts: (destinationId) =>
      writeIfConnected(destinationId, async (transaction, connection) => {
        if (connection.enabled) await createJobsForEarlierWorkouts(transaction, connection);
      }),

    retryFailedJobs: (destinationId) =>
      writeIfConnected(destinationId, (transaction) =>
        restartFailedJobs(transaction, destinationId),
      ),

    sendWorkout: (workoutId, destinationId) =>
      writeIfConnected(destinationId, async (transaction, connection) => {
        if (connection.enabled) await createOrRestartJob(transaction, workoutId, connection);
      }),

    async updateNote(workoutId, note) {
      await workoutWriter.updateNote(workoutId, note, (transaction) =>
        queueUpdates(transaction, { workoutId, isBacklog: false }, updatableDestinationIds),
      );
      handleCommit();
    },

    async deleteWorkout(workoutId, { removeFromLogbook }) {
      await workoutWriter.deleteWorkout(workoutId, (transaction) =>
        recordDeletion(
          transaction,
          workoutId,
          removeFromLogbook ? ['cloud', 'logbook'] : ['cloud'],
        ),
      );
      handleCommit();
    },
  };
}
