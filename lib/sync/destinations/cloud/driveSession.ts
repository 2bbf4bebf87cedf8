import { Mutex } from 'async-mutex';

import {
  createDriveError,
  rethrowGoogleSignInError,
} from '@/lib/sync/destinations/cloud/driveErrors';
import {
  type HttpRequest,
  type HttpResponse,
  isSuccess,
  sendWithTokenRenewal,
} from '@/lib/sync/http';
import { SyncError } from '@/lib/sync/syncError';
import type { GoogleAccount } from '@/types/cloud';
import type { Fetch } from '@/types/network';
import type { Account } from '@/types/sync';
import { withTimeout } from '@/utils/withTimeout';

export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

const TOKEN_TIMEOUT_MS = 60_000;

/** Resolves for a 2xx or 404 status. An expired token is renewed once. */
export type DriveRequester = (request: HttpRequest) => Promise<HttpResponse>;

interface DriveSession {
  signIn(): Promise<Account | null>;
  createRequester(accountId: string): DriveRequester;
}

export function createDriveSession(account: GoogleAccount, fetch: Fetch): DriveSession {
  // The library rejects a call that another overlaps, as a restore's downloads would.
  const mutex = new Mutex();

  function getAccessToken(accountId: string, rejectedToken: string | null): Promise<string> {
    async function requestToken(): Promise<string> {
      if (rejectedToken !== null) await account.clearAccessToken(rejectedToken);
      const grant = await account.getAccessToken();
      if (grant?.email !== accountId) {
        throw new SyncError('reconnect', `Not signed in to Google with accountId = ${accountId}`);
      }
      return grant.accessToken;
    }
    return mutex
      .runExclusive(() => withTimeout(requestToken(), TOKEN_TIMEOUT_MS))
      .catch(rethrowGoogleSignInError);
  }

  return {
    async signIn() {
      // Without this, Play services silently returns the account whose grant was rejected.
      await account.signOut();
      const user = await account.signIn().catch(rethrowGoogleSignInError);
      if (user === null) return null;
      if (user.grantedScopes.includes(DRIVE_SCOPE)) return { id: user.email, label: user.email };
      throw new SyncError(
        'reconnect',
        `Expected grantedScopes to include ${DRIVE_SCOPE}`,
        'Allow Pacelane to keep its own data in your Google Drive.',
      );
    },

    createRequester: (accountId) => async (request) => {
      const response = await sendWithTokenRenewal(fetch, request, (rejectedToken) =>
        getAccessToken(accountId, rejectedToken),
      );
      if (isSuccess(response) || response.status === 404) return response;
      throw createDriveError(response);
    },
  };
}
