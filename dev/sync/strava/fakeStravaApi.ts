import { secondsInHour } from 'date-fns/constants';

import type { TextEntries } from '@/dev/storage/memoryStorage';
import type { FakeApi, FakeRequest, FakeResponse } from '@/dev/sync/fakeApi';
import { FAKE_USERS, type FakeSignInPage } from '@/dev/sync/fakeAuthBrowser';
import { FAKE_CLIENT_KEYS } from '@/dev/sync/fakeClientKeys';
import { createFakeOAuthServer, type FakeOAuthServer, parseForm } from '@/dev/sync/fakeOAuthServer';
import { createRateLimiter } from '@/dev/sync/strava/rateLimiter';
import {
  createFaultResponse,
  createUploadRoutes,
  type UploadRoutes,
} from '@/dev/sync/strava/uploadRoutes';

const KEYS = FAKE_CLIENT_KEYS.strava;
const UPLOADS_PATH = '/api/v3/uploads';

export interface FakeStravaApi extends FakeApi, Pick<UploadRoutes, 'listActivities'> {
  oauth: FakeOAuthServer;
  signInPage: FakeSignInPage;
}

function handleTokenRequest(oauth: FakeOAuthServer, request: FakeRequest): FakeResponse {
  const form = parseForm(request);
  const tokens = oauth.issueTokens(form);
  if (tokens === 'invalidClient') return createFaultResponse(400, 'Application', 'client_id');
  if (tokens === 'invalidGrant') return createFaultResponse(400, 'RefreshToken', 'refresh_token');

  const user = form.has('code') ? FAKE_USERS.find(({ id }) => id === tokens.userId) : undefined;
  const athlete = user && { id: user.id, firstname: user.firstName, lastname: user.lastName };
  return { status: 200, body: { ...tokens.body, athlete } };
}

function handleRevocation(oauth: FakeOAuthServer, request: FakeRequest): FakeResponse {
  if (request.headers.authorization !== `Basic ${btoa(`${KEYS.clientId}:${KEYS.clientSecret}`)}`) {
    return createFaultResponse(401, 'Application', 'client_secret');
  }
  if (parseForm(request).has('token')) oauth.revokeTokens();
  return { status: 200 };
}

export function createFakeStravaApi(entries: TextEntries = new Map()): FakeStravaApi {
  const oauth = createFakeOAuthServer(entries, KEYS, 6 * secondsInHour);
  const uploads = createUploadRoutes(entries);
  const countRequest = createRateLimiter();

  function handleUploadRequest(request: FakeRequest): FakeResponse {
    const userId = oauth.findUserId(request);
    if (userId === null) return createFaultResponse(401, 'Athlete', 'access_token');
    const { pathname } = request.url;
    return request.method === 'POST' && pathname === UPLOADS_PATH
      ? uploads.postUpload(request, userId)
      : uploads.getUpload(pathname.replace(`${UPLOADS_PATH}/`, ''), userId);
  }

  return {
    oauth,
    listActivities: uploads.listActivities,
    destination: 'sharing',
    host: 'www.strava.com',
    signInPage: {
      url: 'https://www.strava.com/oauth/mobile/authorize',
      submit(query, userId, action): Record<string, string> {
        const state = query.get('state') ?? '';
        if (action === 'deny') return { state, error: 'access_denied' };
        const scope = action === 'declineScope' ? 'read' : `read,${query.get('scope')}`;
        return { state, scope, code: oauth.issueCode(query, userId) };
      },
    },
    handleRequest(request) {
      if (request.url.pathname === '/oauth/token') return handleTokenRequest(oauth, request);
      if (request.url.pathname === '/oauth/revoke') return handleRevocation(oauth, request);

      const { isExceeded, headers } = countRequest(request.method);
      const response = isExceeded
        ? createFaultResponse(429, 'Application', 'rate limit')
        : handleUploadRequest(request);
      return { ...response, headers };
    },
  };
}
