import { Mutex } from 'async-mutex';

import { type HttpRequest, type HttpResponse, sendWithTokenRenewal } from '@/lib/sync/http';
import { requestAuthorizationCode } from '@/lib/sync/oauth/authorizationCode';
import { createCredentialStore, type Credentials } from '@/lib/sync/oauth/credentialStore';
import type { OAuthProvider, OAuthServices } from '@/lib/sync/oauth/provider';
import { getRedirectUri } from '@/lib/sync/oauth/redirectUri';
import { requestTokens, type TokenGrant } from '@/lib/sync/oauth/tokenRequest';
import { SyncError } from '@/lib/sync/syncError';
import type { Account } from '@/types/sync';

const EXPIRY_MARGIN_MS = 5 * 60_000;

interface OAuthSession {
  /** Resolves to null if the rower cancels, which keeps any earlier sign-in. */
  signIn(identifyAccount: (grant: TokenGrant) => Promise<Account>): Promise<Account | null>;
  /** Deletes the credentials and resolves to them, for a service that can revoke them. */
  signOut(): Promise<Credentials | null>;
  /** Refreshes an expired token first, and a rejected one once. */
  sendAuthorizedRequest(accountId: string, request: HttpRequest): Promise<HttpResponse>;
}

/** `getProvider` is called on use, since it throws in a build without client keys. */
export function createOAuthSession(
  services: OAuthServices,
  providerId: string,
  getProvider: () => OAuthProvider,
): OAuthSession {
  const { fetch, secureStorage } = services;
  const credentialStore = createCredentialStore(secureStorage, `oauth.${providerId}`);
  // A refresh token is single-use, so concurrent refreshes would sign the rower out.
  const mutex = new Mutex();

  function getAccessToken(accountId: string, rejectedToken: string | null): Promise<string> {
    return mutex.runExclusive(async () => {
      const credentials = await credentialStore.load();
      if (credentials?.accountId !== accountId) {
        throw new SyncError('reconnect', `No credentials are stored for accountId = ${accountId}`);
      }
      const isExpired = credentials.expiresAt - Date.now() < EXPIRY_MARGIN_MS;
      if (!isExpired && credentials.accessToken !== rejectedToken) return credentials.accessToken;

      const { tokens } = await requestTokens(fetch, getProvider(), {
        grant_type: 'refresh_token',
        refresh_token: credentials.refreshToken,
      });
      await credentialStore.save({ ...tokens, accountId });
      return tokens.accessToken;
    });
  }

  return {
    async signIn(identifyAccount) {
      const redirectUri = getRedirectUri(providerId);
      const code = await requestAuthorizationCode(services, getProvider(), redirectUri);
      if (code === null) return null;

      const grant = await requestTokens(fetch, getProvider(), {
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      const account = await identifyAccount(grant);
      await mutex.runExclusive(() =>
        credentialStore.save({ ...grant.tokens, accountId: account.id }),
      );
      return account;
    },

    signOut: () =>
      mutex.runExclusive(async () => {
        // Credentials that cannot be read must still be deleted.
        const credentials = await credentialStore.load().catch(() => null);
        await credentialStore.clear();
        return credentials;
      }),

    sendAuthorizedRequest: (accountId, request) =>
      sendWithTokenRenewal(fetch, request, (rejectedToken) =>
        getAccessToken(accountId, rejectedToken),
      ),
  };
}
