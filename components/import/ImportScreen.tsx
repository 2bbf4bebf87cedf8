import type { ReactElement } from 'react';

import { LOGBOOK_IMPORT } from '@/components/import/transfer';
import { TransferScreen } from '@/components/import/TransferScreen';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useImportProgress } from '@/stores/logbookImportStore';
import type { SkipReason } from '@/types/logbookImport';
import { formatInteger } from '@/utils/format';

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
  const progress = useImportProgress();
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
