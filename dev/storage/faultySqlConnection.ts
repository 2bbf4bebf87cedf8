import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlConnection } from '@/types/database';

export interface FaultySqlConnection extends SqlConnection {
  store: StoreApi<{ isDiskFull: boolean }>;
}

/** Wraps `connection` so that every commit fails while `isDiskFull` is set. */
export function createFaultySqlConnection(connection: SqlConnection): FaultySqlConnection {
  const store = createStore(() => ({ isDiskFull: false }));
  return {
    store,
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
    getFirstAsync: (sql, parameters) => connection.getFirstAsync(sql, parameters),
    runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
    async execAsync(sql) {
      if (sql === 'COMMIT' && store.getState().isDiskFull) {
        throw new Error('SQLITE_FULL: database or disk is full');
      }
      await connection.execAsync(sql);
    },
  };
}
