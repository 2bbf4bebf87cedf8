import { createStore, type StoreApi } from 'zustand/vanilla';

import { findConnection } from '@/lib/db/connectionRepository';
import type { WorkoutWriter } from '@/lib/db/workoutWriter';
import type { LogbookClient } from '@/lib/sync/destinations/logbook/logbookClient';
import { importPages } from '@/lib/sync/import/importPages';
import { createImportTally } from '@/lib/sync/import/importTally';
import { SyncError } from '@/lib/sync/syncError';
import type { Database } from '@/types/database';
import type { ImportProgress } from '@/types/logbookImport';
import type { DeviceInfo } from '@/types/services';

export interface LogbookImporter {
  store: StoreApi<ImportProgress>;
  /** Resumes a cancelled or failed import, or begins a new one. Never rejects. */
  start(): Promise<void>;
  /** Keeps the workouts saved so far. */
  cancel(): void;
  /** Cancels the import and clears its counts. */
  reset(): void;
  dispose(): void;
}

interface ImporterDependencies {
  database: Database;
  workoutWriter: WorkoutWriter;
  logbook: Pick<LogbookClient, 'createRequester'>;
  device: Pick<DeviceInfo, 'getTimeZone'>;
}

async function getLogbookAccountId(database: Database): Promise<string> {
  const connection = await findConnection(database, 'logbook');
  if (connection === null) throw new SyncError('reconnect', 'The Logbook is not connected');
  return connection.accountId;
}

export function createLogbookImporter({
  database,
  workoutWriter,
  logbook,
  device,
}: ImporterDependencies): LogbookImporter {
  let tally = createImportTally(publishCounts);
  let tallyAccountId: string | null = null;
  let controller = new AbortController();
  const store = createStore<ImportProgress>(() => ({
    ...tally.getCounts(),
    status: 'idle',
    errorKind: null,
  }));

  function publishCounts(): void {
    store.setState(tally.getCounts());
  }

  function clearCounts(): void {
    tally = createImportTally(publishCounts);
    publishCounts();
  }

  async function runImport(signal: AbortSignal): Promise<void> {
    const accountId = await getLogbookAccountId(database);
    if (accountId !== tallyAccountId) clearCounts();
    tallyAccountId = accountId;
    const request = logbook.createRequester(accountId);
    const deviceTimeZone = device.getTimeZone();
    await importPages(
      { database, workoutWriter, request, accountId, deviceTimeZone, signal },
      tally,
    );
  }

  return {
    store,
    async start() {
      const { status } = store.getState();
      if (status === 'running') return;
      if (status === 'completed') clearCounts();
      controller = new AbortController();
      const { signal } = controller;
      store.setState({ status: 'running', errorKind: null });
      try {
        await runImport(signal);
        if (!signal.aborted) store.setState({ status: 'completed' });
      } catch (error) {
        const errorKind = error instanceof SyncError ? error.kind : 'storage';
        if (!signal.aborted) store.setState({ status: 'failed', errorKind });
      }
    },
    cancel() {
      controller.abort();
      if (store.getState().status === 'running') store.setState({ status: 'cancelled' });
    },
    reset() {
      controller.abort();
      clearCounts();
      store.setState({ status: 'idle', errorKind: null });
    },
    dispose: () => controller.abort(),
  };
}
