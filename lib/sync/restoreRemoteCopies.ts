import { findJobByRemoteCopy, insertJob } from '@/lib/db/syncJobRepository';
import { deleteWorkoutRow, findWorkout } from '@/lib/db/workoutRepository';
import { recordDeletion } from '@/lib/sync/queue/jobWrites';
import type { SqlConnection } from '@/types/database';
import type { RemoteCopy } from '@/types/sync';

/** An import made before the restore holds the same result, without force curves. */
async function deleteImportedDuplicate(
  transaction: SqlConnection,
  workoutId: string,
  copy: RemoteCopy,
): Promise<void> {
  const job = await findJobByRemoteCopy(transaction, copy);
  if (job === null || job.workoutId === workoutId) return;
  const duplicate = await findWorkout(transaction, job.workoutId);
  if (duplicate?.source !== 'imported') return;
  await recordDeletion(transaction, duplicate.id, ['cloud']);
  await deleteWorkoutRow(transaction, duplicate.id);
}

/** Records `copies` as sent, so that the restored workout is not sent to them again. */
export async function restoreRemoteCopies(
  transaction: SqlConnection,
  workoutId: string,
  copies: readonly RemoteCopy[],
): Promise<void> {
  for (const copy of copies) {
    if (copy.destination === 'logbook') await deleteImportedDuplicate(transaction, workoutId, copy);
    await insertJob(transaction, { ...copy, workoutId, state: 'sent' });
  }
}
