import { Mutex } from 'async-mutex';

import { migrateDatabase } from '@/lib/db/migrate';
import type { Database, SqlConnection } from '@/types/database';

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
`;

async function runTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Configures and migrates `connection`. Rejects with `DatabaseTooNewError` after a downgrade. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  // All statements share one connection, so an unguarded one would join an open transaction.
  const mutex = new Mutex();
  const database: Database = {
    getAllAsync: (sql, parameters) =>
      mutex.runExclusive(() => connection.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) =>
      mutex.runExclusive(() => connection.getFirstAsync(sql, parameters)),
    readSnapshot: (operation) => mutex.runExclusive(() => operation(connection)),
    runTransaction: (operation) => mutex.runExclusive(() => runTransaction(connection, operation)),
  };
  await connection.execAsync(CONNECTION_PRAGMAS);
  await migrateDatabase(database);
  return database;
}
