import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';

import type { ImportProgress } from '@/types/logbookImport';
import type { DestinationId } from '@/types/sync';

/** A transfer brings workouts onto the device: a Logbook import or a restore from backup. */
export interface Transfer {
  destinationId: DestinationId;
  path: '/import' | '/restore';
  icon: LucideIcon;
  /** Starts the labels of buttons and states, as in "Import finished". */
  action: 'Import' | 'Restore';
  title: string;
  subtitle: string;
  introTitle: string;
  introMessage: string;
  /** Shown when the source turns out to be empty. */
  emptyMessage: string;
}

export type TransferProgress = Omit<ImportProgress, 'skippedCounts'>;

export interface TransferRunner {
  start(): Promise<void>;
  cancel(): void;
  reset(): void;
}

export const LOGBOOK_IMPORT: Transfer = {
  destinationId: 'logbook',
  path: '/import',
  icon: Download,
  action: 'Import',
  title: 'Import from Logbook',
  subtitle: 'Past seasons, with splits and strokes',
  introTitle: 'Bring in your past seasons',
  introMessage:
    'Your RowErg results join your History, bests and trends, with their splits and strokes. No row is added twice.',
  emptyMessage: 'Your Logbook has no rows yet.',
};

export const BACKUP_RESTORE: Transfer = {
  destinationId: 'cloud',
  path: '/restore',
  icon: CloudDownload,
  action: 'Restore',
  title: 'Restore from backup',
  subtitle: 'Rows from another phone or tablet',
  introTitle: 'Get your rows back',
  introMessage: 'Every backed-up row comes back, stroke for stroke. No row is added twice.',
  emptyMessage:
    'Check that backup is on in Pacelane on your other device, and that both use the same account.',
};
