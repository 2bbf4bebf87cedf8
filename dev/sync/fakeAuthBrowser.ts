import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthBrowser } from '@/types/network';

interface FakeUser {
  id: number;
  username: string;
  firstName: string;
  lastName: string;
  gender: 'M' | 'F';
}

export const FAKE_USERS: FakeUser[] = [
  { id: 1001, username: 'sam_rows', firstName: 'Sam', lastName: 'Carter', gender: 'M' },
  { id: 1002, username: 'alex_ergs', firstName: 'Alex', lastName: 'Moreno', gender: 'F' },
];

/** What the rower does on a sign-in page. Only Strava's page lets a scope be declined. */
export type SignInAction = 'approve' | 'declineScope' | 'deny' | 'close';

export interface FakeSignInPage {
  url: string;
  /** Returns the query of the redirect. */
  submit(query: URLSearchParams, userId: number, action: SignInAction): Record<string, string>;
}

interface FakeAuthBrowserState {
  action: SignInAction;
  userId: number;
  lastOpenedUrl: string | null;
}

export interface FakeAuthBrowser extends AuthBrowser {
  store: StoreApi<FakeAuthBrowserState>;
}

/** Completes a sign-in at once, and records a page's URL instead of opening it. */
export function createFakeAuthBrowser(
  apis: readonly { signInPage: FakeSignInPage }[],
): FakeAuthBrowser {
  const store = createStore<FakeAuthBrowserState>(() => ({
    action: 'approve',
    userId: FAKE_USERS[0].id,
    lastOpenedUrl: null,
  }));

  return {
    store,
    async openAuthSession(authorizeUrl, redirectUri) {
      const { action, userId } = store.getState();
      const api = apis.find(({ signInPage }) => authorizeUrl.startsWith(`${signInPage.url}?`));
      if (api === undefined) throw new Error(`No sign-in page at authorizeUrl = ${authorizeUrl}`);
      if (action === 'close') return null;
      const parameters = api.signInPage.submit(new URL(authorizeUrl).searchParams, userId, action);
      return `${redirectUri}?${new URLSearchParams(parameters)}`;
    },
    openPage: async (url) => store.setState({ lastOpenedUrl: url }),
  };
}
