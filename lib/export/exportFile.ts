import { encodeFitFile } from '@/lib/export/fitFile';
import { encodeStrokeCsv } from '@/lib/export/strokeCsv';
import type { SharedFile } from '@/types/services';
import type { WorkoutRecord } from '@/types/workout';
import { formatWorkoutStart } from '@/utils/localTime';

export type ExportFormat = 'fit' | 'csv';

/** The file is named like `pacelane-2027-01-08-0642-2000m.fit`, in the time where it was rowed. */
export function createExportFile(record: WorkoutRecord, format: ExportFormat): SharedFile {
  const { workout, strokes } = record;
  const start = formatWorkoutStart(workout, 'yyyy-MM-dd-HHmm');
  const fileName = `pacelane-${start}-${Math.floor(workout.distanceM)}m.${format}`;
  return format === 'fit'
    ? { fileName, mimeType: 'application/vnd.ant.fit', content: encodeFitFile(record) }
    : { fileName, mimeType: 'text/csv', content: encodeStrokeCsv(strokes) };
}
