export type SqlValue = string | number | null | Uint8Array;

/** The subset of expo-sqlite's `SQLiteDatabase` that reads. */
export interface SqlReader {
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

export interface SqlConnection extends SqlReader {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
}

/** A migrated database. Reads never observe an uncommitted transaction. */
export interface Database extends SqlReader {
  /** Runs several reads with no write between them. `operation` must use `reader`. */
  readSnapshot<Result>(operation: (reader: SqlReader) => Promise<Result>): Promise<Result>;
  /**
   * The only way to write. `operation` must use `transaction` for every statement:
   * a call on the `Database` itself waits for the transaction and therefore deadlocks.
   */
  runTransaction<Result>(
    operation: (transaction: SqlConnection) => Promise<Result>,
  ): Promise<Result>;
}
