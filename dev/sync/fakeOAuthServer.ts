import type { TextEntries } from '@/dev/storage/memoryStorage';
import { type FakeRequest, getBearerToken } from '@/dev/sync/fakeApi';
import { createFakeServerStore } from '@/dev/sync/fakeServerStore';
import type { OAuthClientKeys } from '@/types/network';

interface Grant {
  userId: number;
  accessToken: string;
  refreshToken: string;
  expiresAt: number;
}

interface IssuedTokens {
  userId: number;
  body: { access_token: string; refresh_token: string; expires_in: number };
}

export interface FakeOAuthServer {
  /** Returns a single-use code for the query of an authorise URL. */
  issueCode(query: URLSearchParams, userId: number): string;
  /** A refresh invalidates the tokens that it replaces. */
  issueTokens(form: URLSearchParams): IssuedTokens | 'invalidClient' | 'invalidGrant';
  /** Returns null for an absent, expired or revoked bearer token. */
  findUserId(request: FakeRequest): number | null;
  expireAccessTokens(): void;
  revokeTokens(): void;
}

/** The request's fields, or none unless it is declared as a form. */
export function parseForm({ headers, text }: FakeRequest): URLSearchParams {
  return new URLSearchParams(
    headers['content-type'] === 'application/x-www-form-urlencoded' ? text : '',
  );
}

export function createFakeOAuthServer(
  entries: TextEntries,
  { clientId, clientSecret }: OAuthClientKeys,
  lifetimeS: number,
): FakeOAuthServer {
  const store = createFakeServerStore(entries, `dev.oauth.${clientId}`, {
    tokenCount: 0,
    grants: [] as Grant[],
  });
  const authorizationsByCode = new Map<string, { userId: number; redirectUri: string | null }>();

  function createToken(kind: string): string {
    store.setState(({ tokenCount }) => ({ tokenCount: tokenCount + 1 }));
    return `fake-${kind}-${store.getState().tokenCount}-token`;
  }

  function redeemCode(form: URLSearchParams): number | undefined {
    const code = form.get('code') ?? '';
    const authorization = authorizationsByCode.get(code);
    authorizationsByCode.delete(code);
    return authorization?.redirectUri === form.get('redirect_uri')
      ? authorization.userId
      : undefined;
  }

  function redeemRefreshToken(form: URLSearchParams): number | undefined {
    const { grants } = store.getState();
    const redeemedGrant = grants.find(
      ({ refreshToken }) => refreshToken === form.get('refresh_token'),
    );
    store.setState({ grants: grants.filter((grant) => grant !== redeemedGrant) });
    return redeemedGrant?.userId;
  }

  return {
    issueCode(query, userId) {
      if (query.get('client_id') !== clientId || query.get('response_type') !== 'code') {
        throw new Error(`Invalid authorisation request: ${query}`);
      }
      const code = createToken('code');
      authorizationsByCode.set(code, { userId, redirectUri: query.get('redirect_uri') });
      return code;
    },

    issueTokens(form) {
      if (form.get('client_id') !== clientId || form.get('client_secret') !== clientSecret) {
        return 'invalidClient';
      }
      const userId =
        form.get('grant_type') === 'refresh_token' ? redeemRefreshToken(form) : redeemCode(form);
      if (userId === undefined) return 'invalidGrant';

      const accessToken = createToken('access');
      const refreshToken = createToken('refresh');
      const grant = { userId, accessToken, refreshToken, expiresAt: Date.now() + lifetimeS * 1000 };
      store.setState(({ grants }) => ({ grants: [...grants, grant] }));
      return {
        userId,
        body: { access_token: accessToken, refresh_token: refreshToken, expires_in: lifetimeS },
      };
    },

    findUserId(request) {
      const token = getBearerToken(request);
      const grant = store.getState().grants.find(({ accessToken }) => accessToken === token);
      return grant !== undefined && grant.expiresAt > Date.now() ? grant.userId : null;
    },

    expireAccessTokens: () =>
      store.setState(({ grants }) => ({
        grants: grants.map((grant) => ({ ...grant, expiresAt: 0 })),
      })),
    revokeTokens: () => store.setState({ grants: [] }),
  };
}
