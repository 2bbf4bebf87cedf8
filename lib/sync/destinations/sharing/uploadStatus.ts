import { z } from 'zod/v3';

import { validateApplicationAccess } from '@/lib/sync/destinations/sharing/stravaOAuth';
import { type HttpResponse, parseResponse } from '@/lib/sync/http';
import { SyncError } from '@/lib/sync/syncError';

const DUPLICATE_PATTERN = /duplicate of (?:activity |<a href=['"]\/activities\/)(\d+)/;
// Ids have 64 bits, which a parsed number cannot hold, so this is matched in the response text.
const ACTIVITY_ID_PATTERN = /"activity_id"\s*:\s*"?(\d+)/;

const uploadErrorSchema = z.object({ error: z.string() });
const uploadSchema = z.object({ id_str: z.string(), error: z.string().nullish() });

export type UploadStatus =
  { type: 'processing'; uploadId: string } | { type: 'ready'; activityId: string };

/** Reads the response to an upload or to a poll. A duplicate is ready. */
export function parseUploadStatus(response: HttpResponse): UploadStatus {
  validateApplicationAccess(response);
  const errorText = uploadErrorSchema.safeParse(response.json).data?.error;
  const duplicateId = errorText?.match(DUPLICATE_PATTERN)?.[1];
  if (duplicateId !== undefined) return { type: 'ready', activityId: duplicateId };

  const upload = parseResponse(response, uploadSchema);
  if (upload.error)
    throw new SyncError('rejected', `Upload ${upload.id_str} failed: ${upload.error}`);

  const activityId = response.text.match(ACTIVITY_ID_PATTERN)?.[1];
  return activityId === undefined
    ? { type: 'processing', uploadId: upload.id_str }
    : { type: 'ready', activityId };
}
