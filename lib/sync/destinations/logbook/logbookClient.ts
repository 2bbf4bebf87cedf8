import { z } from 'zod/v3';

import {
  createLogbookProfileStore,
  genderSchema,
  type LogbookProfileStore,
} from '@/lib/sync/destinations/logbook/logbookProfile';
import { type HttpRequest, type HttpResponse, parseResponse, sendRequest } from '@/lib/sync/http';
import { createJsonBody } from '@/lib/sync/httpBody';
import { createOAuthSession } from '@/lib/sync/oauth/oauthSession';
import {
  type OAuthProvider,
  type OAuthServices,
  requireClientKeys,
} from '@/lib/sync/oauth/provider';
import type { TokenGrant } from '@/lib/sync/oauth/tokenRequest';
import type { ClientKeys, HttpMethod, OAuthClientKeys } from '@/types/network';
import type { SettingsStorage } from '@/types/services';
import type { Account } from '@/types/sync';

const SCOPE = 'user:read,results:write';

const profileSchema = z.object({
  data: z.object({ id: z.number().int(), username: z.string(), gender: genderSchema }),
});

/** Requests `path`, relative to `/api/users/me`, with `body` as JSON. */
export type LogbookRequester = (
  method: HttpMethod,
  path: string,
  body?: object,
) => Promise<HttpResponse>;

/** The signed-in Logbook, shared by the destination and the importer. */
export interface LogbookClient {
  /** Null when the build has no Logbook keys. */
  baseUrl: string | null;
  profile: LogbookProfileStore;
  signIn(): Promise<Account | null>;
  signOut(): Promise<void>;
  createRequester(accountId: string): LogbookRequester;
}

function createProvider(keys: OAuthClientKeys): OAuthProvider {
  return {
    keys,
    authorizeUrl: `${keys.baseUrl}/oauth/authorize`,
    tokenUrl: `${keys.baseUrl}/oauth/access_token`,
    authorizeParameters: { scope: SCOPE },
    tokenParameters: { scope: SCOPE },
  };
}

export function createLogbookClient(
  services: OAuthServices & { clientKeys: ClientKeys; settingsStorage: SettingsStorage },
): LogbookClient {
  const keys = services.clientKeys.logbook;
  const session = createOAuthSession(services, 'logbook', () =>
    createProvider(requireClientKeys(keys)),
  );
  const profile = createLogbookProfileStore(services.settingsStorage);

  function buildRequest(method: HttpMethod, path: string, body?: object): HttpRequest {
    return {
      method,
      url: `${requireClientKeys(keys).baseUrl}/api/users/me${path}`,
      headers: { Accept: 'application/vnd.c2logbook.v1+json' },
      body: body && createJsonBody(body),
    };
  }

  async function loadProfile({ tokens }: TokenGrant): Promise<Account> {
    const request = { ...buildRequest('GET', ''), accessToken: tokens.accessToken };
    const { data } = parseResponse(await sendRequest(services.fetch, request), profileSchema);
    profile.setState({ gender: data.gender });
    return { id: String(data.id), label: data.username };
  }

  return {
    baseUrl: keys?.baseUrl ?? null,
    profile,
    signIn: () => session.signIn(loadProfile),
    async signOut() {
      await session.signOut();
      profile.setState({ gender: null });
    },
    createRequester: (accountId) => (method, path, body) =>
      session.sendAuthorizedRequest(accountId, buildRequest(method, path, body)),
  };
}
