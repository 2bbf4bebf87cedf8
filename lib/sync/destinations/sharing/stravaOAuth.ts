import { z } from 'zod/v3';

import { type HttpResponse, sendRequest } from '@/lib/sync/http';
import { createFormBody } from '@/lib/sync/httpBody';
import type { OAuthProvider } from '@/lib/sync/oauth/provider';
import type { TokenGrant } from '@/lib/sync/oauth/tokenRequest';
import { SyncError } from '@/lib/sync/syncError';
import type { Fetch, OAuthClientKeys } from '@/types/network';
import type { Account } from '@/types/sync';

export const STRAVA_WEB_URL = 'https://www.strava.com';

const WRITE_SCOPE = 'activity:write';
const APPLICATION_FAULT_PATTERN = /"resource"\s*:\s*"Application"|limit of connected athletes/i;

const athleteSchema = z.object({
  athlete: z.object({
    id: z.number(),
    firstname: z.string().nullish(),
    lastname: z.string().nullish(),
  }),
});

/** Throws for an inactive application, a wrong client id or the athlete limit. */
export function validateApplicationAccess({ status, text }: HttpResponse): void {
  if ((status === 400 || status === 403) && APPLICATION_FAULT_PATTERN.test(text)) {
    throw new SyncError(
      'rejected',
      `Strava refused the application with status = ${status}`,
      'Strava isn’t accepting Pacelane at the moment. Nothing is wrong with your account.',
    );
  }
}

function validateGrantedScope(parameters: URLSearchParams): void {
  const scope = parameters.get('scope') ?? '';
  if (!scope.split(/[ ,]/).includes(WRITE_SCOPE)) {
    throw new SyncError(
      'reconnect',
      `Expected scope to include ${WRITE_SCOPE}, received "${scope}"`,
      'Connect again and allow Pacelane to upload your activities.',
    );
  }
}

export function createStravaProvider(keys: OAuthClientKeys): OAuthProvider {
  return {
    keys,
    authorizeUrl: `${STRAVA_WEB_URL}/oauth/mobile/authorize`,
    tokenUrl: `${STRAVA_WEB_URL}/oauth/token`,
    // Without `force` the page is skipped for a returning athlete, who then cannot change account.
    authorizeParameters: { scope: WRITE_SCOPE, approval_prompt: 'force' },
    tokenParameters: {},
    validateRedirect: validateGrantedScope,
    validateTokenResponse: validateApplicationAccess,
  };
}

export async function identifyAthlete({ response }: TokenGrant): Promise<Account> {
  const athlete = athleteSchema.safeParse(response.json).data?.athlete;
  if (athlete === undefined) throw new SyncError('retry', 'The token response has no athlete');
  const fullName = [athlete.firstname, athlete.lastname].filter(Boolean).join(' ');
  return { id: String(athlete.id), label: fullName || null };
}

export async function revokeRefreshToken(
  fetch: Fetch,
  { clientId, clientSecret }: OAuthClientKeys,
  refreshToken: string,
): Promise<void> {
  await sendRequest(fetch, {
    method: 'POST',
    url: `${STRAVA_WEB_URL}/oauth/revoke`,
    headers: { Authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}` },
    body: createFormBody({ token: refreshToken, token_type_hint: 'refresh_token' }),
  });
}
