import { insertSentJob, listRemoteCopies } from '@/lib/db/syncJobRepository';
import { deleteWorkoutRow, updateWorkoutNote } from '@/lib/db/workoutRepository';
import { queueUpdates, recordDeletion } from '@/lib/sync/queue/jobWrites';
import type { SqlConnection } from '@/types/database';
import type { Workout } from '@/types/workout';

function mergeNotes(left: string, right: string): string {
  if (left.includes(right)) return left;
  return right.includes(left) ? right : `${left}\n${right}`;
}

/**
 * Of a recorded workout and its imported Logbook result, in either order, keeps the recorded one,
 * since only it has force curves. It takes over the other's note and Logbook link.
 */
export async function mergeDuplicates(
  transaction: SqlConnection,
  left: Workout,
  right: Workout,
): Promise<void> {
  const [recorded, imported] = left.source === 'recorded' ? [left, right] : [right, left];
  for (const copy of await listRemoteCopies(transaction, imported.id)) {
    if (copy.destination === 'logbook') await insertSentJob(transaction, recorded.id, copy);
  }
  const note = mergeNotes(recorded.note, imported.note);
  if (note !== recorded.note) {
    await updateWorkoutNote(transaction, recorded.id, note);
    await queueUpdates(transaction, { workoutId: recorded.id, isBacklog: true }, ['cloud']);
  }
  await recordDeletion(transaction, imported.id, ['cloud']);
  await deleteWorkoutRow(transaction, imported.id);
}
