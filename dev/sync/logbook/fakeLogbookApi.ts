import { secondsInWeek } from 'date-fns/constants';

import type { TextEntries } from '@/dev/storage/memoryStorage';
import type { FakeApi, FakeRequest, FakeResponse } from '@/dev/sync/fakeApi';
import { FAKE_USERS, type FakeSignInPage } from '@/dev/sync/fakeAuthBrowser';
import { FAKE_CLIENT_KEYS } from '@/dev/sync/fakeClientKeys';
import { createFakeOAuthServer, type FakeOAuthServer, parseForm } from '@/dev/sync/fakeOAuthServer';
import { createErrorResponse, handleResultRequest } from '@/dev/sync/logbook/resultRoutes';
import { createResultTable, type ResultTable } from '@/dev/sync/logbook/resultTable';

const REQUIRED_SCOPE = 'user:read,results:write';

export interface FakeLogbookApi extends FakeApi, ResultTable {
  oauth: FakeOAuthServer;
  signInPage: FakeSignInPage;
}

function handleTokenRequest(oauth: FakeOAuthServer, request: FakeRequest): FakeResponse {
  const form = parseForm(request);
  if (form.get('scope') !== REQUIRED_SCOPE) {
    return { status: 400, body: { error: 'invalid_scope' } };
  }
  const tokens = oauth.issueTokens(form);
  if (tokens === 'invalidClient') return { status: 401, body: { error: 'invalid_client' } };
  if (tokens === 'invalidGrant') return createErrorResponse(400, 'The refresh token is invalid.');
  return { status: 200, body: tokens.body };
}

export function createFakeLogbookApi(entries: TextEntries = new Map()): FakeLogbookApi {
  const keys = FAKE_CLIENT_KEYS.logbook;
  const oauth = createFakeOAuthServer(entries, keys, secondsInWeek);
  const table = createResultTable(entries);

  return {
    ...table,
    oauth,
    destination: 'logbook',
    host: new URL(keys.baseUrl).host,
    signInPage: {
      url: `${keys.baseUrl}/oauth/authorize`,
      submit: (query, userId, action): Record<string, string> =>
        action === 'deny'
          ? { error: 'access_denied' }
          : { code: oauth.issueCode(query, userId), state: query.get('state') ?? '' },
    },
    handleRequest(request) {
      const { pathname } = request.url;
      if (pathname === '/oauth/access_token') return handleTokenRequest(oauth, request);

      const userId = oauth.findUserId(request);
      const user = FAKE_USERS.find(({ id }) => id === userId);
      if (user === undefined) return createErrorResponse(401, 'Invalid OAuth access token');
      if (pathname !== '/api/users/me') return handleResultRequest(table, request, user.id);
      return {
        status: 200,
        body: { data: { id: user.id, username: user.username, gender: user.gender } },
      };
    },
  };
}
