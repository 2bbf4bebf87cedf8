import type { Unsubscribe } from '@/types/services';

export type HttpMethod = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface FetchOptions {
  method: HttpMethod;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  redirect: 'manual';
  credentials: 'omit';
  signal: AbortSignal;
}

export interface FetchResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** The subset of the platform's `fetch` that the app uses. */
export type Fetch = (url: string, options: FetchOptions) => Promise<FetchResponse>;

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AuthBrowser {
  /** Resolves to the URL that the sign-in page redirected to, or null if the page was closed. */
  openAuthSession(authorizeUrl: string, redirectUri: string): Promise<string | null>;
  /** Opens `url` outside the app, where the rower is signed in to the service. */
  openPage(url: string): Promise<void>;
}

export interface OAuthClientKeys {
  clientId: string;
  clientSecret: string;
  /** Has no trailing slash. */
  baseUrl: string;
}

/** An entry is null when the build has no keys for that service. */
export interface ClientKeys {
  logbook: OAuthClientKeys | null;
  strava: OAuthClientKeys | null;
}
