import type { ClientKeys, OAuthClientKeys } from '@/types/network';

function createKeys(
  clientId: string | undefined,
  clientSecret: string | undefined,
  baseUrl: string,
): OAuthClientKeys | null {
  if (!clientId || !clientSecret) return null;
  return { clientId, clientSecret, baseUrl: baseUrl.replace(/\/+$/, '') };
}

// Expo inlines a variable at build time only where it is written out as `process.env.NAME`.
export const clientKeys: ClientKeys = {
  logbook: createKeys(
    process.env.EXPO_PUBLIC_LOGBOOK_CLIENT_ID,
    process.env.EXPO_PUBLIC_LOGBOOK_CLIENT_SECRET,
    process.env.EXPO_PUBLIC_LOGBOOK_BASE_URL || 'https://log.concept2.com',
  ),
  strava: createKeys(
    process.env.EXPO_PUBLIC_STRAVA_CLIENT_ID,
    process.env.EXPO_PUBLIC_STRAVA_CLIENT_SECRET,
    process.env.EXPO_PUBLIC_STRAVA_BASE_URL || 'https://www.strava.com/api/v3',
  ),
};
