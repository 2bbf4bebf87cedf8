import type { SyncErrorKind } from '@/types/sync';

/**
 * - `deleted`: the rower deleted the workout in this app.
 * - `otherMachine`: not a RowErg result.
 * - `empty`: the distance or the time is 0.
 * - `malformed`: the result failed validation.
 */
export type SkipReason = 'deleted' | 'otherMachine' | 'empty' | 'malformed';

export interface ImportProgress {
  status: 'idle' | 'running' | 'cancelled' | 'failed' | 'completed';
  /** Null until the first page has arrived. */
  totalCount: number | null;
  processedCount: number;
  addedCount: number;
  existingCount: number;
  skippedCounts: Record<SkipReason, number>;
  /** Null unless `status` is `failed`. `storage` means that a local read or write failed. */
  errorKind: SyncErrorKind | 'storage' | null;
}
