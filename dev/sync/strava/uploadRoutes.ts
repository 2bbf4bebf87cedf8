import type { TextEntries } from '@/dev/storage/memoryStorage';
import type { FakeRequest, FakeResponse } from '@/dev/sync/fakeApi';
import { createFakeServerStore } from '@/dev/sync/fakeServerStore';
import { parseMultipart } from '@/dev/sync/parseMultipart';

const PROCESSING_DURATION_MS = 1500;
// Ids with this prefix are above 2^53, so a client that parses them as numbers corrupts them.
const ID_PREFIX = '9100000000000';

export interface FakeUpload {
  /** Also the id of the activity that the upload becomes. */
  id: string;
  userId: number;
  fields: Record<string, string | undefined>;
  fileHash: number;
  uploadedAt: number;
  error: string | null;
}

export interface UploadRoutes {
  listActivities(): FakeUpload[];
  postUpload(request: FakeRequest, userId: number): FakeResponse;
  getUpload(uploadId: string, userId: number): FakeResponse;
}

export function createFaultResponse(status: number, resource: string, field: string): FakeResponse {
  return { status, body: { message: 'Error', errors: [{ resource, field, code: 'invalid' }] } };
}

function isFitFile(bytes: Uint8Array): boolean {
  if (String.fromCharCode(...bytes.slice(8, 12)) !== '.FIT') return false;
  const dataLength = new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
  return bytes.length === bytes[0] + dataLength + 2;
}

function hashBytes(bytes: Uint8Array): number {
  return bytes.reduce((hash, byte) => (Math.imul(hash, 31) + byte) | 0, 0);
}

function formatUpload({ id, error }: FakeUpload, isProcessed: boolean): string {
  const activityId = isProcessed && error === null ? id : null;
  const errorJson = JSON.stringify(isProcessed ? error : null);
  return `{"id":${id},"id_str":"${id}","error":${errorJson},"activity_id":${activityId}}`;
}

export function createUploadRoutes(entries: TextEntries): UploadRoutes {
  const store = createFakeServerStore(entries, 'dev.strava', { uploads: [] as FakeUpload[] });

  function listActivities(): FakeUpload[] {
    return store.getState().uploads.filter(({ error }) => error === null);
  }

  function findProcessingError(file: Uint8Array, userId: number): string | null {
    if (!isFitFile(file)) return 'Improperly formatted data.';
    const fileHash = hashBytes(file);
    const original = listActivities().find(
      (activity) => activity.userId === userId && activity.fileHash === fileHash,
    );
    if (original === undefined) return null;
    return `workout.fit duplicate of <a href='/activities/${original.id}' target='_blank'>Row</a>`;
  }

  return {
    listActivities,

    postUpload(request, userId) {
      const parts = parseMultipart(request);
      const file = parts.find(({ name }) => name === 'file');
      const fields = Object.fromEntries(
        parts.filter((part) => part !== file).map(({ name, text }) => [name, text]),
      );
      if (file === undefined) return createFaultResponse(400, 'Upload', 'file');
      if (fields.data_type !== 'fit') return createFaultResponse(400, 'Upload', 'data_type');

      const { uploads } = store.getState();
      const upload: FakeUpload = {
        id: `${ID_PREFIX}${String(uploads.length + 1).padStart(5, '0')}`,
        userId,
        fields,
        fileHash: hashBytes(file.bytes),
        uploadedAt: Date.now(),
        error: findProcessingError(file.bytes, userId),
      };
      store.setState({ uploads: [...uploads, upload] });
      return { status: 201, body: formatUpload(upload, false) };
    },

    getUpload(uploadId, userId) {
      const upload = store.getState().uploads.find(({ id }) => id === uploadId);
      if (upload?.userId !== userId) return createFaultResponse(404, 'Upload', 'id');
      // The fake shares the phone's clock, which a test may set back.
      const isProcessed = Math.abs(Date.now() - upload.uploadedAt) >= PROCESSING_DURATION_MS;
      return { status: 200, body: formatUpload(upload, isProcessed) };
    },
  };
}
