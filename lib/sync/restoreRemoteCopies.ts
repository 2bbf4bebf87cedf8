import { findJobByRemoteCopy, insertJob } from '@/lib/db/syncJobRepository';
import { deleteWorkoutRow, selectWorkouts } from '@/lib/db/workoutRepository';
import { recordDeletion } from '@/lib/sync/queue/jobWrites';
import type { SqlConnection } from '@/types/database';
import type { RemoteCopy } from '@/types/sync';

/** Of two workouts for one Logbook result, the recorded one is kept: only it has force curves. */
async function deleteImportedDuplicate(
  transaction: SqlConnection,
  workoutIds: [string, string],
): Promise<void> {
  const workouts = await selectWorkouts(transaction, 'WHERE id IN (?, ?)', workoutIds);
  const duplicate = workouts.find(({ source }) => source === 'imported');
  if (workouts.length < 2 || duplicate === undefined) return;
  await recordDeletion(transaction, duplicate.id, ['cloud']);
  await deleteWorkoutRow(transaction, duplicate.id);
}

/** Records `copies` as sent, so that the restored workout is not sent to them again. */
export async function restoreRemoteCopies(
  transaction: SqlConnection,
  workoutId: string,
  copies: readonly RemoteCopy[],
): Promise<void> {
  const logbookCopy = copies.find(({ destination }) => destination === 'logbook');
  const existingJob = logbookCopy && (await findJobByRemoteCopy(transaction, logbookCopy));
  for (const copy of copies) await insertJob(transaction, { ...copy, workoutId, state: 'sent' });
  if (existingJob) await deleteImportedDuplicate(transaction, [existingJob.workoutId, workoutId]);
}
