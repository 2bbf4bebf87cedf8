import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createExportFile, type ExportFormat } from '@/lib/export/exportFile';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { WorkoutRecord } from '@/types/workout';

/** Encodes `record` and opens the share sheet with the file. */
export function useExportWorkout(
  record: WorkoutRecord,
): UseMutationResult<void, Error, ExportFormat> {
  const { shareSheet } = useRuntime().services;
  return useMutation({
    mutationFn: (format) => shareSheet.shareFile(createExportFile(record, format)),
  });
}
