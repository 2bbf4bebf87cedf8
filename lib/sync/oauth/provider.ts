import type { HttpResponse } from '@/lib/sync/http';
import { SyncError } from '@/lib/sync/syncError';
import type { AuthBrowser, Fetch, OAuthClientKeys } from '@/types/network';
import type { SecureStorage } from '@/types/services';

export interface OAuthServices {
  fetch: Fetch;
  authBrowser: AuthBrowser;
  secureStorage: SecureStorage;
  createUuid(): string;
}

/** What differs between the services' authorisation code flows. */
export interface OAuthProvider {
  keys: OAuthClientKeys;
  authorizeUrl: string;
  tokenUrl: string;
  authorizeParameters: Record<string, string>;
  tokenParameters: Record<string, string>;
  /** Throws if the redirect shows that a required scope was declined. */
  validateRedirect?(parameters: URLSearchParams): void;
  /** Throws if the token response shows a fault that signing in again cannot correct. */
  validateTokenResponse?(response: HttpResponse): void;
}

export function requireClientKeys(keys: OAuthClientKeys | null): OAuthClientKeys {
  if (keys !== null) return keys;
  throw new SyncError(
    'rejected',
    'Expected client keys, received null',
    'Not available in this build.',
  );
}
