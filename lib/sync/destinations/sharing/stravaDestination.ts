import { createRateLimitTracker } from '@/lib/sync/destinations/sharing/rateLimitTracker';
import {
  createStravaProvider,
  identifyAthlete,
  revokeRefreshToken,
  STRAVA_WEB_URL,
} from '@/lib/sync/destinations/sharing/stravaOAuth';
import {
  type StravaRequester,
  uploadActivity,
} from '@/lib/sync/destinations/sharing/uploadActivity';
import { createUploadBody } from '@/lib/sync/destinations/sharing/uploadBody';
import { createOAuthSession } from '@/lib/sync/oauth/oauthSession';
import { type OAuthServices, requireClientKeys } from '@/lib/sync/oauth/provider';
import type { ClientKeys, FetchOptions, FetchResponse } from '@/types/network';
import type { SyncDestination } from '@/types/sync';

export function createStravaDestination(
  services: OAuthServices & { clientKeys: ClientKeys },
): SyncDestination {
  const keys = services.clientKeys.strava;
  const rateLimitTracker = createRateLimitTracker();

  async function fetchAndTrackQuota(url: string, options: FetchOptions): Promise<FetchResponse> {
    const response = await services.fetch(url, options);
    rateLimitTracker.recordResponse(response);
    return response;
  }

  const session = createOAuthSession({ ...services, fetch: fetchAndTrackQuota }, 'strava', () =>
    createStravaProvider(requireClientKeys(keys)),
  );

  function createRequester(accountId: string): StravaRequester {
    return (method, path, body) => {
      const url = `${requireClientKeys(keys).baseUrl}${path}`;
      return session.sendAuthorizedRequest(accountId, { method, url, body });
    };
  }

  return {
    name: 'Strava',
    shortName: 'Strava',
    requiresNetwork: true,
    getAvailability: async () => (keys === null ? 'missingKeys' : 'available'),
    connect: () => session.signIn(identifyAthlete),
    async disconnect() {
      const credentials = await session.signOut();
      if (credentials === null || keys === null) return;
      // Not awaited: the tokens are already deleted, and disconnecting must work offline.
      revokeRefreshToken(services.fetch, keys, credentials.refreshToken).catch(() => undefined);
    },
    send: (record, context) =>
      uploadActivity(
        createRequester(context.accountId),
        () => createUploadBody(record, services.createUuid()),
        context,
      ),
    getWebUrl: ({ remoteId }) => `${STRAVA_WEB_URL}/activities/${remoteId}`,
    isRateLimited: rateLimitTracker.isRateLimited,
  };
}
