import { useKeepAwake } from 'expo-keep-awake';
import { usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { type StoreApi, useStore } from 'zustand';

import {
  BACKUP_RESTORE,
  LOGBOOK_IMPORT,
  type Transfer,
  type TransferProgress,
} from '@/components/import/transfer';
import { describeResult } from '@/components/import/transferText';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/lib/hooks/useRuntime';

function showOutcomeToast({ action }: Transfer, progress: TransferProgress): void {
  if (progress.status === 'completed') {
    showToast({ type: 'success', title: `${action} finished`, message: describeResult(progress) });
  }
  if (progress.status === 'failed') {
    showToast({
      type: 'error',
      title: `${action} interrupted`,
      message: 'Resume in Apps & Devices.',
    });
  }
}

function useOutcomeToast<Progress extends TransferProgress>(
  transfer: Transfer,
  store: StoreApi<Progress>,
): void {
  const isSuppressed = [transfer.path, '/live'].includes(usePathname());
  useEffect(() => {
    if (isSuppressed) return undefined;
    return store.subscribe((progress, previousProgress) => {
      if (progress.status !== previousProgress.status) showOutcomeToast(transfer, progress);
    });
  }, [isSuppressed, store, transfer]);
}

/** The system suspends the app when the screen locks, which would interrupt a transfer. */
function KeepAwake(): null {
  useKeepAwake('transfer', { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps a transfer running on every screen, and reports an end that the rower would not see. */
export function TransferEffects(): ReactElement | null {
  const { logbookImporter, backupRestorer } = useRuntime();
  const isImporting = useStore(logbookImporter.store, ({ status }) => status === 'running');
  const isRestoring = useStore(backupRestorer.store, ({ status }) => status === 'running');
  useOutcomeToast(LOGBOOK_IMPORT, logbookImporter.store);
  useOutcomeToast(BACKUP_RESTORE, backupRestorer.store);
  return isImporting || isRestoring ? <KeepAwake /> : null;
}
