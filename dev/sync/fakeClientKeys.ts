import type { ClientKeys } from '@/types/network';

export const FAKE_CLIENT_KEYS = {
  logbook: {
    clientId: 'fake-logbook-client',
    clientSecret: 'fake-logbook-secret',
    baseUrl: 'https://log.concept2.com',
  },
  strava: {
    clientId: 'fake-strava-client',
    clientSecret: 'fake-strava-secret',
    baseUrl: 'https://www.strava.com/api/v3',
  },
} satisfies ClientKeys;
