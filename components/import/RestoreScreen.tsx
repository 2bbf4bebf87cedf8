import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { SkippedFiles } from '@/components/import/SkippedFiles';
import { BACKUP_RESTORE, type Transfer } from '@/components/import/transfer';
import { TransferScreen } from '@/components/import/TransferScreen';
import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useRestoreProgress } from '@/stores/restoreStore';
import { formatCount } from '@/utils/format';

const ICLOUD_RESTORE: Transfer = {
  ...BACKUP_RESTORE,
  introMessage: `${BACKUP_RESTORE.introMessage} Heart rate isn’t kept in iCloud, so it is read from Apple Health.`,
};

export function RestoreScreen(): ReactElement {
  const { backupRestorer, services } = useRuntime();
  const progress = useRestoreProgress();
  const { missingHeartRateCount, skippedFiles } = progress;
  const transfer = services.cloudProvider.kind === 'iCloud' ? ICLOUD_RESTORE : BACKUP_RESTORE;
  return (
    <TransferScreen transfer={transfer} progress={progress} runner={backupRestorer}>
      {missingHeartRateCount > 0 && progress.status !== 'running' && (
        <Notice
          icon={HeartPulse}
          title={`No heart rate found for ${formatCount(missingHeartRateCount, 'row')}`}
          message="Let Pacelane read Heart Rate in the Health app, give a new phone time to fetch its Health data, then restore again."
        />
      )}
      {skippedFiles.length > 0 && <SkippedFiles files={skippedFiles} />}
    </TransferScreen>
  );
}
