import { openURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '@/types/network';

export const authBrowser: AuthBrowser = {
  async openAuthSession(authorizeUrl, redirectUri) {
    const result = await openAuthSessionAsync(authorizeUrl, redirectUri);
    return result.type === 'success' ? result.url : null;
  },
  async openPage(url) {
    await openURL(url);
  },
};
