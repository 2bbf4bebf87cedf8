import { createStore, type StoreApi } from 'zustand/vanilla';

import { findConnection } from '@/lib/db/connectionRepository';
import { createHeartRateReader, isMissingHeartRate } from '@/lib/restore/heartRateReader';
import type { FileOutcome, RestoreContext } from '@/lib/restore/restoreFile';
import { restoreFiles, type RestoreObserver } from '@/lib/restore/restoreFiles';
import { SyncError } from '@/lib/sync/syncError';
import type { CloudFileStore, ListedCloudFile } from '@/types/cloud';
import type { HealthStore } from '@/types/health';
import type { RestoreProgress } from '@/types/restore';

const INITIAL_PROGRESS: RestoreProgress = {
  status: 'idle',
  totalCount: null,
  processedCount: 0,
  addedCount: 0,
  existingCount: 0,
  skippedFiles: [],
  missingHeartRateCount: 0,
  errorKind: null,
};

interface RestorerDependencies extends Pick<RestoreContext, 'database' | 'workoutWriter'> {
  cloudFileStore: CloudFileStore;
  healthStore: HealthStore;
}

export interface BackupRestorer {
  store: StoreApi<RestoreProgress>;
  /** Resumes after a cancellation or a failure, and otherwise starts anew. Never rejects. */
  start(): Promise<void>;
  cancel(): void;
  /** Returns to `idle`. */
  reset(): void;
  dispose(): void;
}

function countOutcome(
  progress: RestoreProgress,
  fileName: string,
  outcome: FileOutcome,
): Partial<RestoreProgress> {
  const processedCount = progress.processedCount + 1;
  if (outcome.type === 'skipped') {
    return {
      processedCount,
      skippedFiles: [...progress.skippedFiles, { fileName, reason: outcome.reason }],
    };
  }
  const countName = outcome.type === 'added' ? 'addedCount' : 'existingCount';
  return {
    processedCount,
    [countName]: progress[countName] + 1,
    missingHeartRateCount:
      progress.missingHeartRateCount + Number(isMissingHeartRate(outcome.workout)),
  };
}

async function runRestore(
  { database, workoutWriter, cloudFileStore, healthStore }: RestorerDependencies,
  observer: RestoreObserver,
): Promise<void> {
  const connection = await findConnection(database, 'cloud');
  if (!connection?.connectedAt) {
    throw new SyncError('reconnect', 'Destination cloud is not connected');
  }
  const readHeartRate = createHeartRateReader(healthStore);
  const context = { database, workoutWriter, readHeartRate, cloudAccountId: connection.accountId };
  await restoreFiles(cloudFileStore.getDirectory(connection.accountId), context, observer);
}

export function createBackupRestorer(dependencies: RestorerDependencies): BackupRestorer {
  const store = createStore(() => INITIAL_PROGRESS);
  // A resumed run finds these workouts in the database, but they still count as added.
  const addedFileIds = new Set<string>();
  let latestRun: AbortController | null = null;

  function recordOutcome(file: ListedCloudFile, outcome: FileOutcome): void {
    if (outcome.type === 'added') addedFileIds.add(file.id);
    const wasAdded = outcome.type === 'existing' && addedFileIds.has(file.id);
    store.setState((progress) =>
      countOutcome(progress, file.name, wasAdded ? { ...outcome, type: 'added' } : outcome),
    );
  }

  async function startRestore(): Promise<void> {
    const { status } = store.getState();
    if (status === 'running') return;
    if (status === 'idle' || status === 'completed') addedFileIds.clear();
    const run = new AbortController();
    latestRun = run;
    store.setState({ ...INITIAL_PROGRESS, status: 'running' });
    try {
      await runRestore(dependencies, {
        signal: run.signal,
        onListed: (totalCount) => run === latestRun && store.setState({ totalCount }),
        onProcessed: (file, outcome) => run === latestRun && recordOutcome(file, outcome),
      });
      if (!run.signal.aborted) store.setState({ status: 'completed' });
    } catch (error) {
      const errorKind = error instanceof SyncError ? error.kind : 'storage';
      if (!run.signal.aborted) store.setState({ status: 'failed', errorKind });
    }
  }

  function abortRun(): void {
    latestRun?.abort();
    latestRun = null;
  }

  return {
    store,
    start: startRestore,
    dispose: abortRun,
    cancel() {
      if (store.getState().status !== 'running') return;
      latestRun?.abort();
      store.setState({ status: 'cancelled' });
    },
    reset() {
      abortRun();
      store.setState(INITIAL_PROGRESS);
    },
  };
}
