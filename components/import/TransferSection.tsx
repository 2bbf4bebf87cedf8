import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  BACKUP_RESTORE,
  LOGBOOK_IMPORT,
  type Transfer,
  type TransferProgress,
} from '@/components/import/transfer';
import { summarizeTransfer } from '@/components/import/transferText';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { useImportProgress } from '@/stores/logbookImportStore';
import { useRestoreProgress } from '@/stores/restoreStore';

interface TransferRowProps {
  transfer: Transfer;
  progress: TransferProgress;
}

function TransferRow({ transfer, progress }: TransferRowProps): ReactElement {
  return (
    <ListRow
      icon={transfer.icon}
      title={transfer.title}
      subtitle={summarizeTransfer(transfer, progress)}
      isSubtitleError={progress.status === 'failed'}
      onPress={() => router.navigate(transfer.path)}
    />
  );
}

export function TransferSection(): ReactElement {
  const importProgress = useImportProgress();
  const restoreProgress = useRestoreProgress();
  return (
    <ListSection title="Bring in past rows">
      <TransferRow transfer={LOGBOOK_IMPORT} progress={importProgress} />
      <TransferRow transfer={BACKUP_RESTORE} progress={restoreProgress} />
    </ListSection>
  );
}
