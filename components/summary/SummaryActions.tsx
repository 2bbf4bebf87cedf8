import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ExportSheet } from '@/components/summary/ExportSheet';
import { DeleteWorkoutDialog } from '@/components/sync/DeleteWorkoutDialog';
import { IconButton } from '@/components/ui/icon-button';
import type { WorkoutRecord } from '@/types/workout';

interface SummaryActionsProps {
  record: WorkoutRecord;
  onDeleted?: () => void;
}

export function SummaryActions({ record, onDeleted }: SummaryActionsProps): ReactElement {
  const [openDialog, setOpenDialog] = useState<'export' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <IconButton icon={Share} label="Export this row" onPress={() => setOpenDialog('export')} />
      <IconButton icon={Trash} label="Delete this row" onPress={() => setOpenDialog('delete')} />
      {openDialog === 'export' && <ExportSheet record={record} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <DeleteWorkoutDialog
          workout={record.workout}
          onClose={closeDialog}
          onDeleted={() => {
            closeDialog();
            onDeleted?.();
          }}
        />
      )}
    </>
  );
}
