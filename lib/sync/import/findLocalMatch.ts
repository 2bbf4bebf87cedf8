import { millisecondsInHour } from 'date-fns/constants';

import {
  findDeletedWorkoutByResultId,
  listDeletedWorkoutsByEnd,
} from '@/lib/db/deletedWorkoutRepository';
import { findJobByRemoteCopy } from '@/lib/db/syncJobRepository';
import { findWorkout, selectWorkouts } from '@/lib/db/workoutRepository';
import { isResultOfWorkout, parseResultDate } from '@/lib/sync/destinations/logbook/resultKey';
import { getImportedWorkoutId } from '@/lib/sync/import/convertResult';
import type { LogbookResult } from '@/lib/sync/import/resultSchema';
import type { SqlReader } from '@/types/database';
import type { RemoteCopy } from '@/types/sync';

// Exceeds every UTC offset, since a result is compared by its local time.
const SEARCH_RADIUS_MS = 15 * millisecondsInHour;

/** `unlinked` is a workout that equals the result but does not hold its id. */
type LocalMatch = { type: 'none' | 'linked' | 'deleted' } | { type: 'unlinked'; workoutId: string };

/** Matches by id, then by date and totals, which finds a send whose response was lost. */
export async function findLocalMatch(
  reader: SqlReader,
  result: LogbookResult,
  copy: RemoteCopy,
): Promise<LocalMatch> {
  const job = await findJobByRemoteCopy(reader, copy);
  if (job !== null) return { type: job.operation === 'remove' ? 'deleted' : 'linked' };
  if (await findDeletedWorkoutByResultId(reader, copy.remoteId)) return { type: 'deleted' };

  const minEndedAt = parseResultDate(result.date) - SEARCH_RADIUS_MS;
  const maxEndedAt = minEndedAt + 2 * SEARCH_RADIUS_MS;
  const candidates = await selectWorkouts(
    reader,
    "WHERE endedAt BETWEEN ? AND ? AND source = 'recorded'",
    [minEndedAt, maxEndedAt],
  );
  const workout =
    candidates.find((candidate) => isResultOfWorkout(result, candidate)) ??
    (await findWorkout(reader, getImportedWorkoutId(result.id)));
  if (workout !== null) return { type: 'unlinked', workoutId: workout.id };

  const deletedWorkouts = await listDeletedWorkoutsByEnd(reader, minEndedAt, maxEndedAt);
  const isDeleted = deletedWorkouts.some((candidate) => isResultOfWorkout(result, candidate));
  return { type: isDeleted ? 'deleted' : 'none' };
}
