import type { Checkpoint } from '@/lib/recording/storage/checkpoint';
import type { SqlConnection, SqlReader } from '@/types/database';

/** A null `checkpoint` deletes the monitor's. */
export interface CheckpointUpdate {
  monitorId: string;
  checkpoint: Checkpoint | null;
}

export async function listCheckpoints(reader: SqlReader): Promise<Checkpoint[]> {
  const rows = await reader.getAllAsync<{ checkpoint: string }>(
    'SELECT checkpoint FROM recordingCheckpoints',
    [],
  );
  return rows.map((row) => JSON.parse(row.checkpoint));
}

export async function updateCheckpoint(
  transaction: SqlConnection,
  { monitorId, checkpoint }: CheckpointUpdate,
): Promise<void> {
  if (checkpoint === null) {
    await transaction.runAsync('DELETE FROM recordingCheckpoints WHERE monitorId = ?', [monitorId]);
    return;
  }
  await transaction.runAsync(
    'INSERT OR REPLACE INTO recordingCheckpoints (monitorId, checkpoint) VALUES (?, ?)',
    [monitorId, JSON.stringify(checkpoint)],
  );
}
