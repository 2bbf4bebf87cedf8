import { WORKOUTS_MIGRATION } from '@/lib/db/migrations/001-workouts';
import { RECORDING_MIGRATION } from '@/lib/db/migrations/002-recording';
import { ANALYSIS_MIGRATION } from '@/lib/db/migrations/003-analysis';
import { SYNC_MIGRATION } from '@/lib/db/migrations/004-sync';
import type { Database } from '@/types/database';

/** Append only: `PRAGMA user_version` is the count of migrations applied. */
const MIGRATIONS = [WORKOUTS_MIGRATION, RECORDING_MIGRATION, ANALYSIS_MIGRATION, SYNC_MIGRATION];

export class DatabaseTooNewError extends Error {
  override name = 'DatabaseTooNewError';
}

export async function migrateDatabase(database: Database): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion === MIGRATIONS.length) return;
  if (storedVersion > MIGRATIONS.length) {
    throw new DatabaseTooNewError(
      `Expected user_version <= ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }
  await database.runTransaction(async (transaction) => {
    for (const migration of MIGRATIONS.slice(storedVersion)) {
      await transaction.execAsync(migration);
    }
    await transaction.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
