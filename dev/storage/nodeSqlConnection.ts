import BetterSqlite3 from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/types/database';

interface NodeSqlConnection extends SqlConnection {
  close(): void;
}

/** expo-sqlite returns a blob as a plain `Uint8Array`, whose `slice` copies, unlike a `Buffer`'s. */
function convertBlobs<Row>(row: Row): Row {
  for (const column in row) {
    const value = row[column];
    if (Buffer.isBuffer(value)) Object.assign(row as object, { [column]: new Uint8Array(value) });
  }
  return row;
}

/** Real SQLite for tests and scripts. */
export function openNodeSqlConnection(filePath = ':memory:'): NodeSqlConnection {
  const database = new BetterSqlite3(filePath);

  async function getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    return database.prepare<[SqlValue[]], Row>(sql).all(parameters).map(convertBlobs);
  }

  async function getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null> {
    const row = database.prepare<[SqlValue[]], Row>(sql).get(parameters);
    return row === undefined ? null : convertBlobs(row);
  }

  return {
    getAllAsync,
    getFirstAsync,
    runAsync: async (sql, parameters) => database.prepare(sql).run(parameters),
    execAsync: async (sql) => {
      database.exec(sql);
    },
    close: () => database.close(),
  };
}
