import { getAveragePace } from '@/lib/analysis/pace';
import { insertSentJob } from '@/lib/db/syncJobRepository';
import type { WorkoutWriter } from '@/lib/db/workoutWriter';
import type { LogbookRequester } from '@/lib/sync/destinations/logbook/logbookClient';
import { listResultStrokes } from '@/lib/sync/destinations/logbook/resultRequests';
import { findLocalMatch } from '@/lib/sync/findLocalMatch';
import { convertResult, getImportedWorkoutId } from '@/lib/sync/import/convertResult';
import { type LogbookResult, resultSchema } from '@/lib/sync/import/resultSchema';
import type { Database } from '@/types/database';
import type { SkipReason } from '@/types/logbookImport';
import type { RemoteCopy } from '@/types/sync';
import type { Workout, WorkoutRecord } from '@/types/workout';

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

async function fetchRecord(context: ImportContext, result: LogbookResult): Promise<WorkoutRecord> {
  const strokeItems = result.stroke_data
    ? await listResultStrokes(context.request, String(result.id))
    : [];
  return convertResult(result, strokeItems, context.deviceTimeZone);
}

/** An imported workout comes back from iCloud without the heart rate that its result still has. */
async function completeHeartRate(
  context: ImportContext,
  result: LogbookResult,
  workout: Workout,
): Promise<void> {
  if (workout.source !== 'imported' || workout.avgHr !== null || !result.heart_rate?.average) {
    return;
  }
  const record = await fetchRecord(context, result);
  const { avgHr, maxHr } = record.workout;
  await context.workoutWriter.amendWorkout({ ...record, workout: { ...workout, avgHr, maxHr } });
}

/** Saves one item of a results page, unless it is known or unusable. Resolves to null if cancelled. */
export async function importResult(
  context: ImportContext,
  item: unknown,
): Promise<ImportOutcome | null> {
  const { database, workoutWriter, accountId, signal } = context;
  const result = resultSchema.safeParse(item).data;
  if (result === undefined) return 'malformed';
  const skipReason = findSkipReason(result);
  if (skipReason !== null) return skipReason;

  const id = getImportedWorkoutId(result.id);
  const logbookCopy: RemoteCopy = {
    destination: 'logbook',
    accountId,
    remoteId: String(result.id),
  };
  const match = await database.readSnapshot((reader) =>
    findLocalMatch(reader, { id, source: 'imported', key: result, logbookCopy }),
  );
  if (match.type === 'deleted') return 'deleted';
  if (match.type === 'existing') {
    await database.runTransaction((transaction) =>
      insertSentJob(transaction, match.workout.id, logbookCopy),
    );
    await completeHeartRate(context, result, match.workout);
    return 'existing';
  }

  const record = await fetchRecord(context, result);
  if (signal.aborted) return null;
  await workoutWriter.saveWorkout(record, {
    needsSyncJobs: true,
    writeRelated: (transaction) => insertSentJob(transaction, id, logbookCopy),
  });
  return 'added';
}
