import { Mutex } from 'async-mutex';

import {
  createDriveError,
  rethrowGoogleSignInError,
} from '@/lib/sync/destinations/cloud/driveErrors';
import { type HttpRequest, type HttpResponse, isSuccess, sendRequest } from '@/lib/sync/http';
import { SyncError } from '@/lib/sync/syncError';
import type { GoogleAccount } from '@/types/cloud';
import type { Fetch } from '@/types/network';
import type { Account } from '@/types/sync';
import { withTimeout } from '@/utils/withTimeout';

export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

const TOKEN_TIMEOUT_MS = 60_000;

export interface DriveSession {
  signIn(): Promise<Account | null>;
  /** Resolves for a 2xx or 404 status. An expired token is renewed once. */
  send(request: HttpRequest): Promise<HttpResponse>;
}

export function createDriveSession(account: GoogleAccount, fetch: Fetch): DriveSession {
  // The library rejects a call that another overlaps, as a restore's downloads would.
  const mutex = new Mutex();

  function getAccessToken(expiredToken?: string): Promise<string> {
    async function requestToken(): Promise<string> {
      if (expiredToken !== undefined) await account.clearAccessToken(expiredToken);
      const accessToken = await account.getAccessToken();
      if (accessToken === null) throw new SyncError('reconnect', 'No Google account is signed in');
      return accessToken;
    }
    return mutex
      .runExclusive(() => withTimeout(requestToken(), TOKEN_TIMEOUT_MS))
      .catch(rethrowGoogleSignInError);
  }

  async function sendAuthorized(request: HttpRequest): Promise<HttpResponse> {
    const accessToken = await getAccessToken();
    const response = await sendRequest(fetch, { ...request, accessToken });
    if (response.status !== 401) return response;
    return sendRequest(fetch, { ...request, accessToken: await getAccessToken(accessToken) });
  }

  return {
    async signIn() {
      // Without this, Play services silently returns the account whose grant was rejected.
      await account.signOut();
      const user = await account.signIn().catch(rethrowGoogleSignInError);
      if (user === null) return null;
      if (user.grantedScopes.includes(DRIVE_SCOPE)) return { id: user.email, label: user.email };
      // The queue's jobs belong to the previous account, so this one must not stay signed in.
      await account.signOut();
      throw new SyncError(
        'reconnect',
        `Expected grantedScopes to include ${DRIVE_SCOPE}`,
        'Allow Pacelane to keep its own data in your Google Drive.',
      );
    },

    async send(request) {
      const response = await sendAuthorized(request);
      if (isSuccess(response) || response.status === 404) return response;
      throw createDriveError(response);
    },
  };
}
