import { millisecondsInDay } from 'date-fns/constants';

import {
  findDeletedWorkoutByResultId,
  listDeletedWorkoutsByEnd,
} from '@/lib/db/deletedWorkoutRepository';
import { findJobByRemoteCopy } from '@/lib/db/syncJobRepository';
import { findWorkout, selectWorkouts } from '@/lib/db/workoutRepository';
import {
  formatResultDate,
  getResultKey,
  hasTimeOfDay,
  isSameWorkout,
  parseResultDate,
  type ResultKey,
} from '@/lib/sync/destinations/logbook/resultKey';
import type { SqlReader } from '@/types/database';
import type { RemoteCopy, WorkoutIdentity } from '@/types/sync';
import type { Workout } from '@/types/workout';

// Covers a whole local day at any UTC offset.
const SEARCH_RADIUS_MS = 2 * millisecondsInDay;

/** A Logbook result or a backup that is about to be saved. */
interface IncomingWorkout extends Pick<Workout, 'id' | 'source'> {
  key: ResultKey;
  logbookCopy: RemoteCopy | undefined;
}

type LocalMatch = { type: 'none' | 'deleted' } | { type: 'existing'; workout: Workout };

/** As `getResultKey`, except that an imported manual entry keeps its date without a time of day. */
export function getMatchKey(workout: WorkoutIdentity): ResultKey {
  const key = getResultKey(workout);
  const start = formatResultDate(workout.startedAt, workout.utcOffsetMinutes);
  return workout.source === 'imported' && !hasTimeOfDay(start) ? { ...key, date: start } : key;
}

function getSearchRange({ date }: ResultKey): [minEndedAt: number, maxEndedAt: number] {
  return [parseResultDate(date) - SEARCH_RADIUS_MS, parseResultDate(date) + SEARCH_RADIUS_MS];
}

async function findExistingWorkout(
  reader: SqlReader,
  { id, source, key, logbookCopy }: IncomingWorkout,
): Promise<Workout | undefined> {
  const job = logbookCopy && (await findJobByRemoteCopy(reader, logbookCopy));
  const workout = await findWorkout(reader, job?.workoutId ?? id);
  if (workout !== null) return workout;

  // Two workouts from one source are distinct, however alike they are.
  const candidates = await selectWorkouts(reader, 'WHERE endedAt BETWEEN ? AND ? AND source != ?', [
    ...getSearchRange(key),
    source,
  ]);
  return candidates.find((candidate) => isSameWorkout(key, getMatchKey(candidate)));
}

async function isDeleted(
  reader: SqlReader,
  { key, logbookCopy }: IncomingWorkout,
): Promise<boolean> {
  if (logbookCopy && (await findDeletedWorkoutByResultId(reader, logbookCopy.remoteId))) {
    return true;
  }
  const candidates = await listDeletedWorkoutsByEnd(reader, ...getSearchRange(key));
  return candidates.some((candidate) => isSameWorkout(key, getMatchKey(candidate)));
}

/**
 * Matches by Logbook result id, then by date and totals. The latter finds a result whose
 * confirmation was lost, and one that another app uploaded or the rower typed in.
 */
export async function findLocalMatch(
  reader: SqlReader,
  incoming: IncomingWorkout,
): Promise<LocalMatch> {
  const workout = await findExistingWorkout(reader, incoming);
  if (workout !== undefined) return { type: 'existing', workout };
  return { type: (await isDeleted(reader, incoming)) ? 'deleted' : 'none' };
}
