import { SyncError } from '@/lib/sync/syncError';
import type { SyncErrorKind } from '@/types/sync';
import { getErrorCode } from '@/utils/errorCode';

const HEALTH_KIT_CODE_PATTERN = /Domain=com\.apple\.healthkit Code=(\d+)/;

// Any other `HKError.Code` is temporary, such as 6 while the phone is locked.
const KIND_BY_HEALTH_KIT_CODE: Record<string, SyncErrorKind | undefined> = {
  1: 'rejected', // errorHealthDataUnavailable
  2: 'rejected', // errorHealthDataRestricted
  3: 'rejected', // errorInvalidArgument
  4: 'reconnect', // errorAuthorizationDenied
  5: 'reconnect', // errorAuthorizationNotDetermined
};

const REJECTED_HEALTH_CONNECT_CODE_PATTERN =
  /^(ARGUMENT_VALIDATION_ERROR|SDK_VERSION_ERROR|INVALID_)/;

// Health Connect reports its size limits under a general code, so only the message tells.
const SIZE_LIMIT_PATTERN = /size exceeded/i;

function classifyAppleHealthError(error: unknown): SyncErrorKind {
  const code = String(error).match(HEALTH_KIT_CODE_PATTERN)?.[1] ?? '';
  return KIND_BY_HEALTH_KIT_CODE[code] ?? 'retry';
}

function classifyHealthConnectError(error: unknown): SyncErrorKind {
  const code = getErrorCode(error);
  if (code === 'PERMISSION_ERROR') return 'reconnect';
  if (REJECTED_HEALTH_CONNECT_CODE_PATTERN.test(code)) return 'rejected';
  return SIZE_LIMIT_PATTERN.test(String(error)) ? 'rejected' : 'retry';
}

export function rethrowAppleHealthError(error: unknown): never {
  if (error instanceof SyncError) throw error;
  throw new SyncError(classifyAppleHealthError(error), String(error));
}

export function rethrowHealthConnectError(error: unknown): never {
  if (error instanceof SyncError) throw error;
  throw new SyncError(classifyHealthConnectError(error), String(error));
}
