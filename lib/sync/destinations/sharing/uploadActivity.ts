import { parseUploadStatus, type UploadStatus } from '@/lib/sync/destinations/sharing/uploadStatus';
import type { HttpResponse } from '@/lib/sync/http';
import type { HttpBody } from '@/lib/sync/httpBody';
import { SyncError, toSyncError } from '@/lib/sync/syncError';
import type { HttpMethod } from '@/types/network';
import type { SendContext } from '@/types/sync';

// Processing usually takes under 2 s, and each poll uses the shared quota.
const POLL_DELAYS_MS = [2000, 4000, 8000];

export type StravaRequester = (
  method: HttpMethod,
  path: string,
  body?: HttpBody,
) => Promise<HttpResponse>;

async function fetchUploadStatus(
  request: StravaRequester,
  uploadId: string,
  context: SendContext,
): Promise<UploadStatus> {
  const response = await request('GET', `/uploads/${uploadId}`);
  try {
    return parseUploadStatus(response);
  } catch (error) {
    // A failed or expired upload never completes, so the next attempt must upload again.
    if (toSyncError(error).kind === 'rejected') await context.saveUploadId(null);
    throw response.status === 404 ? new SyncError('retry', `Upload ${uploadId} not found`) : error;
  }
}

async function pollUpload(
  request: StravaRequester,
  uploadId: string,
  context: SendContext,
): Promise<string> {
  for (const delayMs of POLL_DELAYS_MS) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (context.signal.aborted) break;
    const status = await fetchUploadStatus(request, uploadId, context);
    if (status.type === 'ready') return status.activityId;
  }
  throw new SyncError('retry', `Upload ${uploadId} is still processing`);
}

/** Uploads the activity, or resumes polling an earlier upload. Resolves to the activity's id. */
export async function uploadActivity(
  request: StravaRequester,
  createBody: () => HttpBody,
  context: SendContext,
): Promise<string> {
  if (context.uploadId !== null) return pollUpload(request, context.uploadId, context);

  const status = parseUploadStatus(await request('POST', '/uploads', createBody()));
  if (status.type === 'ready') return status.activityId;
  await context.saveUploadId(status.uploadId);
  return pollUpload(request, status.uploadId, context);
}
