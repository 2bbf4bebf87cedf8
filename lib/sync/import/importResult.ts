import { getAveragePace } from '@/lib/analysis/pace';
import { insertJob } from '@/lib/db/syncJobRepository';
import type { WorkoutWriter } from '@/lib/db/workoutWriter';
import type { LogbookRequester } from '@/lib/sync/destinations/logbook/logbookClient';
import { listResultStrokes } from '@/lib/sync/destinations/logbook/resultRequests';
import { convertResult } from '@/lib/sync/import/convertResult';
import { findLocalMatch } from '@/lib/sync/import/findLocalMatch';
import { type LogbookResult, resultSchema } from '@/lib/sync/import/resultSchema';
import type { Database } from '@/types/database';
import type { SkipReason } from '@/types/logbookImport';
import type { RemoteCopy } from '@/types/sync';

const ROW_ERG_TYPES = ['rower', 'slides', 'dynamic'];
// Far faster than any record. A mistyped manual entry would otherwise take every personal best.
const MIN_PLAUSIBLE_PACE = 50;

export type ImportOutcome = 'added' | 'existing' | SkipReason;

export interface ImportContext {
  database: Database;
  workoutWriter: WorkoutWriter;
  request: LogbookRequester;
  accountId: string;
  deviceTimeZone: string;
  signal: AbortSignal;
}

function findSkipReason({ type, distance, time }: LogbookResult): SkipReason | null {
  if (!ROW_ERG_TYPES.includes(type)) return 'otherMachine';
  if (distance === 0 || time === 0) return 'empty';
  return getAveragePace(distance, time / 10) < MIN_PLAUSIBLE_PACE ? 'malformed' : null;
}

/** Saves one item of a results page, unless it is known or unusable. Resolves to null if cancelled. */
export async function importResult(
  context: ImportContext,
  item: unknown,
): Promise<ImportOutcome | null> {
  const { database, workoutWriter, request, accountId, deviceTimeZone, signal } = context;
  const result = resultSchema.safeParse(item).data;
  if (result === undefined) return 'malformed';
  const skipReason = findSkipReason(result);
  if (skipReason !== null) return skipReason;

  const copy: RemoteCopy = { destination: 'logbook', accountId, remoteId: String(result.id) };
  const match = await database.readSnapshot((reader) => findLocalMatch(reader, result, copy));
  if (match.type === 'unlinked') {
    await database.runTransaction((transaction) =>
      insertJob(transaction, { ...copy, workoutId: match.workoutId, state: 'sent' }),
    );
  }
  if (match.type !== 'none') return match.type === 'deleted' ? 'deleted' : 'existing';

  const strokeItems = result.stroke_data ? await listResultStrokes(request, copy.remoteId) : [];
  if (signal.aborted) return null;

  const record = convertResult(result, strokeItems, deviceTimeZone);
  await workoutWriter.saveWorkout(record, {
    needsSyncJobs: true,
    writeRelated: (transaction) =>
      insertJob(transaction, { ...copy, workoutId: record.workout.id, state: 'sent' }),
  });
  return 'added';
}
