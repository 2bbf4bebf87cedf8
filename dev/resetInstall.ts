import { reloadAppAsync } from 'expo';

import { DEV_FLAGS, type DevEnvironment } from '@/dev/devEnvironment';
import { persistentEntries } from '@/dev/storage/persistentEntries';

/** Erases the database, the settings and every stand-in's state, then restarts the app. */
export async function resetInstall({
  router,
  runtime,
  sqlConnection,
}: DevEnvironment): Promise<void> {
  // A browser reloads the current route, and a first run starts from Row Home.
  router.navigate('/');
  runtime.dispose();
  sqlConnection.store.setState({ isDiskFull: false });
  await runtime.database.runTransaction(async (transaction) => {
    const tables = await transaction.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid DESC",
      [],
    );
    for (const { name } of tables) await transaction.execAsync(`DROP TABLE "${name}"`);
    await transaction.execAsync('PRAGMA user_version = 0');
  });
  persistentEntries.clear();
  persistentEntries.set(DEV_FLAGS.hasLoadedSamples, 'true');
  await reloadAppAsync();
}
