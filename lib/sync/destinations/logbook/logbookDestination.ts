import type { SettingsStore } from '@/lib/settings/settings';
import type { LogbookClient } from '@/lib/sync/destinations/logbook/logbookClient';
import { getWeightClass } from '@/lib/sync/destinations/logbook/logbookProfile';
import { buildResultPayload } from '@/lib/sync/destinations/logbook/resultPayload';
import {
  createResult,
  deleteResult,
  findResultId,
  updateResultComment,
} from '@/lib/sync/destinations/logbook/resultRequests';
import type { SyncDestination } from '@/types/sync';

export function createLogbookDestination(
  client: LogbookClient,
  settings: SettingsStore,
): SyncDestination {
  const { baseUrl, profile, createRequester } = client;
  return {
    name: 'Concept2 Logbook',
    shortName: 'Logbook',
    requiresNetwork: true,
    getAvailability: async () => (baseUrl === null ? 'missingKeys' : 'available'),
    connect: client.signIn,
    disconnect: client.signOut,
    send(record, { accountId }) {
      const weightClass = getWeightClass(settings.getState().weightKg, profile.getState().gender);
      const payload = buildResultPayload(record, weightClass);
      return createResult(createRequester(accountId), record.workout, payload);
    },
    update: (remoteId, { workout }, { accountId }) =>
      updateResultComment(createRequester(accountId), remoteId, workout.note),
    remove: (remoteId, accountId) => deleteResult(createRequester(accountId), remoteId),
    findRemoteId: (workout, accountId) => findResultId(createRequester(accountId), workout),
    getWebUrl: ({ accountId, remoteId }) =>
      baseUrl && `${baseUrl}/profile/${accountId}/log/${remoteId}`,
  };
}
