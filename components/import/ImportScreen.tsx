import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import type { Transfer } from '@/components/import/transfer';
import { TransferScreen } from '@/components/import/TransferScreen';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useLogbookImportStore } from '@/stores/logbookImportStore';
import type { SkipReason } from '@/types/logbookImport';
import { formatInteger } from '@/utils/format';

const LOGBOOK_IMPORT: Transfer = {
  destinationId: 'logbook',
  icon: Download,
  action: 'Import',
  title: 'Import from Logbook',
  introTitle: 'Bring in your past seasons',
  introMessage:
    'Your RowErg results join your History, bests and trends, with their splits and strokes. No row is added twice.',
  emptyMessage: 'Your Logbook has no rows yet.',
};

const SKIP_REASONS: { reason: SkipReason; title: string; subtitle: string }[] = [
  {
    reason: 'otherMachine',
    title: 'Not on a RowErg',
    subtitle: 'Such as SkiErg or BikeErg results',
  },
  { reason: 'deleted', title: 'Deleted here', subtitle: 'A row you deleted doesn’t come back' },
  { reason: 'empty', title: 'Empty', subtitle: 'No distance or no time' },
  { reason: 'malformed', title: 'Couldn’t be read', subtitle: 'Missing or impossible figures' },
];

export function ImportScreen(): ReactElement {
  const { logbookImporter } = useRuntime();
  const progress = useLogbookImportStore((state) => state);
  const reasons = SKIP_REASONS.filter(({ reason }) => progress.skippedCounts[reason] > 0);
  return (
    <TransferScreen transfer={LOGBOOK_IMPORT} progress={progress} runner={logbookImporter}>
      {reasons.length > 0 && (
        <ListSection title="Why rows were skipped">
          {reasons.map(({ reason, title, subtitle }) => (
            <ListRow
              key={reason}
              title={title}
              subtitle={subtitle}
              value={formatInteger(progress.skippedCounts[reason])}
            />
          ))}
        </ListSection>
      )}
    </TransferScreen>
  );
}
