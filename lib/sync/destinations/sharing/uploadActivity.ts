import { parseUploadStatus, type UploadStatus } from '@/lib/sync/destinations/sharing/uploadStatus';
import type { HttpResponse } from '@/lib/sync/http';
import type { HttpBody } from '@/lib/sync/httpBody';
import { SyncError } from '@/lib/sync/syncError';
import type { HttpMethod } from '@/types/network';
import type { SendContext } from '@/types/sync';
import { delay } from '@/utils/delay';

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
): Promise<UploadStatus> {
  const response = await request('GET', `/uploads/${uploadId}`);
  if (response.status !== 404) return parseUploadStatus(response);
  return { type: 'failed', error: new SyncError('retry', `No upload has uploadId = ${uploadId}`) };
}

async function pollUpload(
  request: StravaRequester,
  uploadId: string,
  context: SendContext,
): Promise<string> {
  for (const delayMs of POLL_DELAYS_MS) {
    await delay(delayMs);
    if (context.signal.aborted) break;
    const status = await fetchUploadStatus(request, uploadId);
    if (status.type === 'ready') return status.activityId;
    if (status.type === 'failed') {
      await context.saveUploadId(null);
      throw status.error;
    }
  }
  throw new SyncError('retry', `The upload with uploadId = ${uploadId} is still processing`);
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
  if (status.type === 'failed') throw status.error;
  await context.saveUploadId(status.uploadId);
  return pollUpload(request, status.uploadId, context);
}
