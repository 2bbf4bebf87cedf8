import Activity from 'lucide-react-native/icons/activity';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { FieldError } from '@/components/ui/field-error';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { Sheet } from '@/components/ui/sheet';
import type { ExportFormat } from '@/lib/export/exportFile';
import { useExportWorkout } from '@/lib/hooks/useExportWorkout';
import type { WorkoutRecord } from '@/types/workout';

interface ExportSheetProps {
  record: WorkoutRecord;
  onClose: () => void;
}

export function ExportSheet({ record, onClose }: ExportSheetProps): ReactElement {
  const { mutate, isPending, isError } = useExportWorkout(record);

  function exportWorkout(format: ExportFormat): void {
    if (!isPending) mutate(format, { onSuccess: onClose });
  }

  return (
    <Sheet title="Export this row" onClose={onClose}>
      <ListSection>
        <ListRow
          icon={Activity}
          title="FIT file"
          subtitle="For other training apps"
          onPress={() => exportWorkout('fit')}
        />
        {record.strokes.length > 0 && (
          <ListRow
            icon={Table}
            title="Stroke CSV"
            subtitle="Every stroke, for a spreadsheet"
            onPress={() => exportWorkout('csv')}
          />
        )}
      </ListSection>
      {isError && <FieldError message="The file couldn’t be shared. Try again." />}
    </Sheet>
  );
}
