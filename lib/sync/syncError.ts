import type { SyncErrorKind } from '@/types/sync';

export class SyncError extends Error {
  override name = 'SyncError';
  readonly kind: SyncErrorKind;
  readonly userMessage: string | null;

  /** `message` is stored, so it must hold no token. `userMessage` is a sentence for the screen. */
  constructor(kind: SyncErrorKind, message: string, userMessage: string | null = null) {
    super(message);
    this.kind = kind;
    this.userMessage = userMessage;
  }
}

export function toSyncError(error: unknown): SyncError {
  return error instanceof SyncError ? error : new SyncError('retry', String(error));
}
