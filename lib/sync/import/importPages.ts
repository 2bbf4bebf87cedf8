import { z } from 'zod/v3';

import { listResults } from '@/lib/sync/destinations/logbook/resultRequests';
import { type ImportContext, importResult } from '@/lib/sync/import/importResult';
import type { ImportTally } from '@/lib/sync/import/importTally';
import { SyncError } from '@/lib/sync/syncError';

// Below this count the import moves on, so that one result whose strokes fail cannot block the rest.
const MAX_CONSECUTIVE_FAILURES = 3;

const identifiedItemSchema = z.object({ id: z.number().int() });

function getItemKey(item: unknown): string {
  return JSON.stringify(identifiedItemSchema.safeParse(item).data ?? item);
}

/**
 * Imports each result that `tally` does not hold. Always starts at the first page,
 * because results move between pages when the Logbook changes.
 */
export async function importPages(context: ImportContext, tally: ImportTally): Promise<void> {
  let deferredError: SyncError | null = null;
  let failureCount = 0;
  let pageCount = 1;

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = await listResults(context.request, { page: String(pageNumber) });
    if (context.signal.aborted) return;
    pageCount = page.pageCount;
    tally.setTotalCount(page.totalCount);

    for (const item of page.items) {
      const key = getItemKey(item);
      if (tally.hasOutcome(key)) continue;
      try {
        const outcome = await importResult(context, item);
        if (outcome !== null) tally.recordOutcome(key, outcome);
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        if (!(error instanceof SyncError) || failureCount === MAX_CONSECUTIVE_FAILURES) throw error;
        deferredError = error;
      }
      if (context.signal.aborted) return;
    }
  }
  if (deferredError !== null) throw deferredError;
}
