import type { LucideIcon } from 'lucide-react-native';

import type { ImportProgress } from '@/types/logbookImport';
import type { DestinationId } from '@/types/sync';

/** A transfer brings workouts onto the device: a Logbook import or a restore from backup. */
export interface Transfer {
  destinationId: DestinationId;
  icon: LucideIcon;
  /** Starts the labels of buttons and states, as in "Import stopped". */
  action: 'Import' | 'Restore';
  title: string;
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
