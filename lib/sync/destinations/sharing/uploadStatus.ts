import { z } from 'zod/v3';

import { validateApplicationAccess } from '@/lib/sync/destinations/sharing/stravaOAuth';
import { type HttpResponse, parseResponse } from '@/lib/sync/http';
import { SyncError } from '@/lib/sync/syncError';

const DUPLICATE_PATTERN = /duplicate of (?:activity |<a href=['"]\/activities\/)(\d+)/;
// The first upload has no activity id yet. Once it has, a new upload is an ordinary duplicate.
const PENDING_DUPLICATE_PATTERN = /duplicate of an uploading activity/;
const DELETED_STATUS = 'The created activity has been deleted.';
// Ids have 64 bits, which a parsed number cannot hold, so this is matched in the response text.
const ACTIVITY_ID_PATTERN = /"activity_id"\s*:\s*"?(\d+)/;

const uploadErrorSchema = z.object({ error: z.string() });
const uploadSchema = z.object({ id_str: z.string(), status: z.string().nullish() });

/** A `failed` upload never completes, so only a new upload can succeed. */
export type UploadStatus =
  | { type: 'processing'; uploadId: string }
  | { type: 'ready'; activityId: string }
  | { type: 'failed'; error: SyncError };

/** Reads the response to an upload or to a poll. Throws for one that is not about the upload. */
export function parseUploadStatus(response: HttpResponse): UploadStatus {
  validateApplicationAccess(response);
  const errorText = uploadErrorSchema.safeParse(response.json).data?.error ?? '';
  const duplicateId = errorText.match(DUPLICATE_PATTERN)?.[1];
  if (duplicateId !== undefined) return { type: 'ready', activityId: duplicateId };
  if (PENDING_DUPLICATE_PATTERN.test(errorText)) {
    return { type: 'failed', error: new SyncError('retry', errorText) };
  }

  const { id_str: uploadId, status } = parseResponse(response, uploadSchema);
  if (errorText !== '') return { type: 'failed', error: new SyncError('rejected', errorText) };
  if (status === DELETED_STATUS) {
    const error = new SyncError('rejected', status, 'This row was deleted on Strava.');
    return { type: 'failed', error };
  }

  const activityId = response.text.match(ACTIVITY_ID_PATTERN)?.[1];
  return activityId === undefined
    ? { type: 'processing', uploadId }
    : { type: 'ready', activityId };
}
