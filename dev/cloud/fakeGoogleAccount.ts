import type { FakeCloud } from '@/dev/cloud/fakeCloud';
import { createCodedError } from '@/dev/codedError';
import type { TextEntries } from '@/dev/storage/memoryStorage';
import type { GoogleAccount } from '@/types/cloud';

const SIGNED_IN_KEY = 'dev.isGoogleSignedIn';
const USER = {
  email: 'alex.rower@example.com',
  grantedScopes: ['https://www.googleapis.com/auth/drive.appdata'],
};

export interface FakeGoogleAccount extends GoogleAccount {
  isValidToken(accessToken: string | null): boolean;
  /** The cached token is still handed out afterwards, as by Play services. */
  expireToken(): void;
}

export function createFakeGoogleAccount(
  { controls }: FakeCloud,
  entries: TextEntries,
): FakeGoogleAccount {
  let tokenVersion = 1;
  let expiredTokenVersion = 0;
  let isRequestingToken = false;

  function getCachedToken(): string {
    return `google-access-token-${tokenVersion}`;
  }

  return {
    kind: 'googleDrive',

    async signIn() {
      entries.set(SIGNED_IN_KEY, 'true');
      controls.setState({ isSignedOut: false });
      return USER;
    },

    signOut: async () => entries.delete(SIGNED_IN_KEY),

    async getAccessToken() {
      if (isRequestingToken) throw createCodedError('ASYNC_OP_IN_PROGRESS');
      isRequestingToken = true;
      await Promise.resolve();
      isRequestingToken = false;
      if (entries.get(SIGNED_IN_KEY) === undefined) return null;
      return { email: USER.email, accessToken: getCachedToken() };
    },

    async clearAccessToken(accessToken) {
      if (accessToken === getCachedToken()) tokenVersion += 1;
    },

    isValidToken: (accessToken) =>
      accessToken === getCachedToken() &&
      tokenVersion > expiredTokenVersion &&
      !controls.getState().isSignedOut,

    expireToken() {
      expiredTokenVersion = tokenVersion;
    },
  };
}
