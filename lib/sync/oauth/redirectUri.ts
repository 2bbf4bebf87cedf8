// Strava requires a host, equal to the callback domain that the app is registered with.
const REDIRECT_URI_PREFIX = 'pacelane://localhost/oauth/';

export function getRedirectUri(providerId: string): string {
  return `${REDIRECT_URI_PREFIX}${providerId}`;
}

export function isOAuthRedirect(url: string): boolean {
  return url.startsWith(REDIRECT_URI_PREFIX);
}
