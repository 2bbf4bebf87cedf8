import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BACKUP_RESTORE, LOGBOOK_IMPORT, type Transfer } from '@/components/import/transfer';
import { Button } from '@/components/ui/button';

/** Leads from the import to the restore and back, since the empty History has one button for both. */
export function OtherTransferLink({ transfer }: { transfer: Transfer }): ReactElement {
  const { title, path } = transfer.path === LOGBOOK_IMPORT.path ? BACKUP_RESTORE : LOGBOOK_IMPORT;
  return (
    <Button
      variant="link"
      size="small"
      label={`${title} instead`}
      onPress={() => router.replace(path)}
    />
  );
}
