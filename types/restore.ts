import type { ImportProgress } from '@/types/logbookImport';

/**
 * - `corrupt`: the content failed validation.
 * - `newerFormat`: a later version of the app wrote the file.
 * - `oversized`: the file is above the size limit and was not downloaded.
 * - `unavailable`: the download failed.
 * - `deleted`: the rower deleted the workout on this device.
 */
export type FileSkipReason = 'corrupt' | 'newerFormat' | 'oversized' | 'unavailable' | 'deleted';

export interface SkippedFile {
  fileName: string;
  reason: FileSkipReason;
}

export interface RestoreProgress extends Omit<ImportProgress, 'skippedCounts'> {
  skippedFiles: SkippedFile[];
  /** Workouts whose heart rate is neither in their backup nor readable from Apple Health. */
  missingHeartRateCount: number;
}
