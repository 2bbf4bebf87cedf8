import { joinColumns, replaceRows } from '@/lib/db/sql';
import type { SqlConnection, SqlReader } from '@/types/database';
import type { Connection, DestinationId } from '@/types/sync';

const COLUMNS = [
  'destination',
  'enabled',
  'connectedAt',
  'accountId',
  'accountLabel',
] as const satisfies (keyof Connection)[];

type ConnectionRow = Omit<Connection, 'enabled'> & { enabled: number };

/** Includes disconnected destinations, whose `connectedAt` is null. */
export async function listConnections(reader: SqlReader): Promise<Connection[]> {
  const rows = await reader.getAllAsync<ConnectionRow>(
    `SELECT ${joinColumns(COLUMNS)} FROM connections`,
    [],
  );
  return rows.map((row) => ({ ...row, enabled: row.enabled === 1 }));
}

export async function findConnection(
  reader: SqlReader,
  destination: DestinationId,
): Promise<Connection | null> {
  const connections = await listConnections(reader);
  return connections.find((connection) => connection.destination === destination) ?? null;
}

export function upsertConnection(
  transaction: SqlConnection,
  connection: Connection,
): Promise<void> {
  const row = { ...connection, enabled: Number(connection.enabled) };
  return replaceRows(transaction, 'connections', COLUMNS, [row]);
}
