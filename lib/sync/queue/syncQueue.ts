import { clearRetryDelays } from '@/lib/db/syncJobBulkWrites';
import type { WorkoutWriter } from '@/lib/db/workoutWriter';
import { type Connectivity, createConnectivity } from '@/lib/sync/connectivity';
import { drainJobs } from '@/lib/sync/queue/drainJobs';
import { queueFlaggedWorkouts } from '@/lib/sync/queue/jobWrites';
import { createScheduledTask } from '@/lib/sync/queue/scheduledTask';
import type { Database } from '@/types/database';
import type { NetworkMonitor } from '@/types/network';
import type { AppLifecycle } from '@/types/services';
import {
  DESTINATION_IDS,
  type DestinationId,
  type SyncDestinations,
  type SyncEvent,
} from '@/types/sync';

export interface SyncDependencies {
  database: Database;
  workoutWriter: WorkoutWriter;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  destinations: SyncDestinations;
  /** True while the monitor's summary may still change the totals of a saved workout. */
  isAwaitingAmendment(workoutId: string): boolean;
}

export interface SyncQueue {
  connectivityStore: Connectivity['store'];
  /** Resolves once every destination has attempted what it can. Never rejects. */
  runDueJobs(): Promise<void>;
  dispose(): void;
}

/** Starts at once. Each destination has its own worker, so that none delays another. */
export function createSyncQueue(
  {
    database,
    workoutWriter,
    network,
    lifecycle,
    destinations,
    isAwaitingAmendment,
  }: SyncDependencies,
  emit: (event: SyncEvent) => void,
): SyncQueue {
  const connectivity = createConnectivity(network);
  let hasNetworkReturned = false;
  let isDisposed = false;

  function handleEvent(event: SyncEvent): void {
    emit(event);
    // A confirmed send queues an update of the backup.
    if (event.type === 'copyCreated' && event.job.destination !== 'cloud') runWorker('cloud');
  }

  const workers = new Map(
    DESTINATION_IDS.map((destinationId) => [
      destinationId,
      createScheduledTask(() =>
        drainJobs(destinationId, {
          database,
          destination: destinations[destinationId],
          connectivity,
          emit: handleEvent,
          isAwaitingAmendment,
          isDisposed: () => isDisposed,
        }),
      ),
    ]),
  );

  function runWorker(destinationId: DestinationId): void {
    void workers.get(destinationId)?.run();
  }

  const dispatcher = createScheduledTask(async () => {
    if ((await database.runTransaction(queueFlaggedWorkouts)) > 0) emit({ type: 'changed' });
    await connectivity.refresh();
    if (hasNetworkReturned && !isDisposed) {
      await database.runTransaction(clearRetryDelays);
      hasNetworkReturned = false;
    }
    DESTINATION_IDS.forEach(runWorker);
    return null;
  });

  const subscriptions = [
    workoutWriter.subscribe(({ type }) => {
      if (type === 'saved' || type === 'amended') void dispatcher.run();
    }),
    lifecycle.subscribe((isForeground) => {
      if (isForeground) void dispatcher.run();
    }),
    connectivity.store.subscribe(({ isOnline }, previous) => {
      if (!isOnline || previous.isOnline) return;
      hasNetworkReturned = true;
      void dispatcher.run();
    }),
  ];
  void dispatcher.run();

  return {
    connectivityStore: connectivity.store,
    async runDueJobs() {
      await dispatcher.run();
      // In order, since the other workers can start the last one, the backup's, again.
      for (const worker of workers.values()) await worker.waitUntilIdle();
    },
    dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      [connectivity, dispatcher, ...workers.values()].forEach((disposable) => disposable.dispose());
    },
  };
}
