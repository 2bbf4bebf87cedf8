import { z } from 'zod/v3';

import { createResponseError, type HttpResponse } from '@/lib/sync/http';
import { SyncError, toSyncError } from '@/lib/sync/syncError';
import { getErrorCode } from '@/utils/errorCode';

// Status codes of Google Play services.
const DEVELOPER_ERROR_CODE = '10';
const SIGN_IN_CANCELLED_CODE = '12501';

// The library reports these under the name of the failed call, so only the message tells.
const CONSENT_REQUIRED_PATTERN =
  /invalid_grant|recovery auth|BadAuthentication|NeedPermission|NeedRemoteConsent/i;

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'dailyLimitExceeded'];

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })).min(1) }),
});

/** Drive answers 403 for a missing scope, a rate limit and a full account alike. */
export function createDriveError(response: HttpResponse): SyncError {
  const error = createResponseError(response);
  const reason = errorBodySchema.safeParse(response.json).data?.error.errors[0].reason ?? '';
  if (RATE_LIMIT_REASONS.includes(reason)) return new SyncError('retry', error.message);
  if (reason !== 'storageQuotaExceeded') return error;
  return new SyncError(
    'rejected',
    error.message,
    'Your Google Drive is full. Free some space, then retry.',
  );
}

export function rethrowGoogleSignInError(error: unknown): never {
  const code = getErrorCode(error);
  const message = String(error);
  if (code === DEVELOPER_ERROR_CODE) {
    throw new SyncError('rejected', message, 'Google Drive backup is not available in this build.');
  }
  if (code === SIGN_IN_CANCELLED_CODE || CONSENT_REQUIRED_PATTERN.test(message)) {
    throw new SyncError('reconnect', message);
  }
  throw toSyncError(error);
}
