import type { SyncDestination } from '@/types/sync';
import type { WorkoutRecord } from '@/types/workout';

/** A destination that stores copies in memory, and fails or hangs on command. */
export interface FakeDestination extends SyncDestination {
  accountId: string;
  /** While set, every call rejects with it. */
  error: Error | null;
  /** While set, every call takes effect and then rejects. */
  losesResponses: boolean;
  callCount: number;
  /** Keyed by remote id, which is `<accountId>/<workoutId>`. */
  copies: Map<string, WorkoutRecord>;
  /** Makes calls hang until the returned function is called. */
  hang(): () => void;
}

export function createFakeDestination(name: string, requiresNetwork = true): FakeDestination {
  let resumption = Promise.resolve();

  async function handleCall<Result>(applyCall: () => Result): Promise<Result> {
    destination.callCount += 1;
    await resumption;
    if (destination.error !== null) throw destination.error;
    const result = applyCall();
    if (destination.losesResponses) throw new Error('The response was lost');
    return result;
  }

  const copies = new Map<string, WorkoutRecord>();
  const destination: FakeDestination = {
    name,
    shortName: name,
    requiresNetwork,
    accountId: 'account-1',
    error: null,
    losesResponses: false,
    callCount: 0,
    copies,
    hang() {
      let resumeCalls: () => void;
      resumption = new Promise((resolve) => {
        resumeCalls = resolve;
      });
      return () => resumeCalls();
    },
    getAvailability: async () => 'available',
    connect: async () => ({ id: destination.accountId, label: destination.accountId }),
    disconnect: async () => undefined,
    send: (record, { accountId }) =>
      handleCall(() => {
        const remoteId = `${accountId}/${record.workout.id}`;
        if (!copies.has(remoteId)) copies.set(remoteId, record);
        return remoteId;
      }),
    update: (remoteId, record) =>
      handleCall(() => {
        copies.set(remoteId, record);
      }),
    remove: (remoteId) =>
      handleCall(() => {
        copies.delete(remoteId);
      }),
    findRemoteId: ({ id }, accountId) =>
      handleCall(() => (copies.has(`${accountId}/${id}`) ? `${accountId}/${id}` : null)),
  };
  return destination;
}
