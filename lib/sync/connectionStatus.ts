import { findConnection } from '@/lib/db/connectionRepository';
import { countJobs } from '@/lib/db/syncJobAggregates';
import { countEarlierWorkouts } from '@/lib/db/syncJobCreation';
import type { SqlReader } from '@/types/database';
import type { Availability, ConnectionStatus, DestinationId } from '@/types/sync';

const DISCONNECTED_STATUS = {
  state: 'disconnected',
  accountLabel: null,
  sentCount: 0,
  waitingCount: 0,
  failedCount: 0,
  lastSentAt: null,
  earlierWorkoutCount: 0,
} satisfies Partial<ConnectionStatus>;

export async function getConnectionStatus(
  reader: SqlReader,
  destination: DestinationId,
  availability: Availability,
): Promise<ConnectionStatus> {
  const connection = await findConnection(reader, destination);
  if (connection === null || connection.connectedAt === null) {
    return { ...DISCONNECTED_STATUS, destination, availability };
  }

  const { blockedCount, ...counts } = await countJobs(reader, connection);
  const enabledState = blockedCount > 0 ? 'needsReconnect' : 'on';
  return {
    ...counts,
    destination,
    availability,
    state: connection.enabled ? enabledState : 'off',
    accountLabel: connection.accountLabel,
    earlierWorkoutCount: await countEarlierWorkouts(reader, connection),
  };
}
