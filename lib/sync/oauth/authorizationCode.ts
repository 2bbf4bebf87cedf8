import type { OAuthProvider, OAuthServices } from '@/lib/sync/oauth/provider';
import { SyncError } from '@/lib/sync/syncError';

/** Opens the sign-in page. Resolves to null if the rower closes it or denies access. */
export async function requestAuthorizationCode(
  { authBrowser, createUuid }: OAuthServices,
  provider: OAuthProvider,
  redirectUri: string,
): Promise<string | null> {
  const state = createUuid();
  const query = new URLSearchParams({
    ...provider.authorizeParameters,
    client_id: provider.keys.clientId,
    response_type: 'code',
    redirect_uri: redirectUri,
    state,
  });
  const redirectUrl = await authBrowser.openAuthSession(
    `${provider.authorizeUrl}?${query}`,
    redirectUri,
  );
  if (redirectUrl === null) return null;

  const parameters = new URL(redirectUrl).searchParams;
  // Checked before `state`, which the Logbook omits from a denial.
  if (parameters.get('error') === 'access_denied') return null;
  if (parameters.get('state') !== state) {
    throw new SyncError('rejected', 'The state parameter of the redirect differs from the request');
  }
  const code = parameters.get('code');
  if (!code) {
    throw new SyncError('rejected', `Expected a code, received error = ${parameters.get('error')}`);
  }
  provider.validateRedirect?.(parameters);
  return code;
}
