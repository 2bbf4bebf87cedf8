import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { DRIVE_SCOPE } from '@/lib/sync/destinations/cloud/driveSession';
import type { GoogleAccount } from '@/types/cloud';

/** Google identifies the app by its package name and signing certificate, so there is no key. */
export function createGoogleAccount(): GoogleAccount {
  GoogleSignin.configure({ scopes: [DRIVE_SCOPE] });
  return {
    kind: 'googleDrive',

    async signIn() {
      await GoogleSignin.hasPlayServices();
      const { data } = await GoogleSignin.signIn();
      return data && { email: data.user.email, grantedScopes: data.scopes };
    },

    async signOut() {
      await GoogleSignin.signOut();
    },

    async getAccessToken() {
      const { data } = await GoogleSignin.signInSilently();
      if (data === null) return null;
      const { accessToken } = await GoogleSignin.getTokens();
      return { email: data.user.email, accessToken };
    },

    async clearAccessToken(accessToken) {
      await GoogleSignin.clearCachedAccessToken(accessToken);
    },
  };
}
