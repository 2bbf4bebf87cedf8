import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { SkippedFiles } from '@/components/import/SkippedFiles';
import type { Transfer } from '@/components/import/transfer';
import { TransferScreen } from '@/components/import/TransferScreen';
import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useRestoreProgress } from '@/stores/restoreStore';
import { formatCount } from '@/utils/format';

const DRIVE_RESTORE: Transfer = {
  destinationId: 'cloud',
  icon: CloudDownload,
  action: 'Restore',
  title: 'Restore from backup',
  introTitle: 'Get your rows back',
  introMessage: 'Every backed-up row comes back, stroke for stroke. No row is added twice.',
  emptyMessage:
    'Check that backup is on in Pacelane on your other device, and that both use the same account.',
};

const ICLOUD_RESTORE: Transfer = {
  ...DRIVE_RESTORE,
  introMessage: `${DRIVE_RESTORE.introMessage} Heart rate isn’t kept in iCloud, so it is read from Apple Health.`,
};

export function RestoreScreen(): ReactElement {
  const { backupRestorer, services } = useRuntime();
  const progress = useRestoreProgress();
  const { missingHeartRateCount, skippedFiles } = progress;
  const transfer = services.cloudProvider.kind === 'iCloud' ? ICLOUD_RESTORE : DRIVE_RESTORE;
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
