import { z } from 'zod/v3';

import {
  createDriveSession,
  type DriveRequester,
} from '@/lib/sync/destinations/cloud/driveSession';
import { createResponseError, type HttpRequest, parseResponse } from '@/lib/sync/http';
import { createMultipartBody } from '@/lib/sync/httpBody';
import { SyncError } from '@/lib/sync/syncError';
import type { CloudDirectory, CloudFileStore, GoogleAccount, ListedCloudFile } from '@/types/cloud';
import type { Fetch } from '@/types/network';

const FILES_URL = 'https://www.googleapis.com/drive/v3/files';
const UPLOAD_URL = 'https://www.googleapis.com/upload/drive/v3/files';
const APP_DATA_DIRECTORY = 'appDataFolder';
const JSON_CONTENT_TYPE = 'application/json; charset=UTF-8';
const MAX_PAGE_SIZE = 1000;
const DOWNLOAD_TIMEOUT_MS = 180_000;

const fileIdSchema = z.object({ id: z.string() });

const filePageSchema = z.object({
  files: z.array(z.object({ id: z.string(), name: z.string(), size: z.string().default('0') })),
  nextPageToken: z.string().optional(),
});

/** Most recently modified first. */
async function searchFiles(request: DriveRequester, query?: string): Promise<ListedCloudFile[]> {
  const files: ListedCloudFile[] = [];
  let pageToken: string | undefined;
  do {
    const parameters = new URLSearchParams({
      spaces: APP_DATA_DIRECTORY,
      fields: 'files(id,name,size),nextPageToken',
      orderBy: 'modifiedTime desc',
      pageSize: String(MAX_PAGE_SIZE),
      ...(query && { q: query }),
      ...(pageToken && { pageToken }),
    });
    const response = await request({ method: 'GET', url: `${FILES_URL}?${parameters}` });
    const page = parseResponse(response, filePageSchema);
    files.push(...page.files.map(({ id, name, size }) => ({ id, name, sizeBytes: Number(size) })));
    pageToken = page.nextPageToken;
  } while (pageToken !== undefined);
  return files;
}

function findFilesByName(request: DriveRequester, fileName: string): Promise<ListedCloudFile[]> {
  return searchFiles(request, `name = '${fileName.replace(/['\\]/g, '\\$&')}'`);
}

function buildCreateRequest(fileName: string, content: string, boundary: string): HttpRequest {
  const headers = { 'Content-Type': JSON_CONTENT_TYPE };
  const metadata = JSON.stringify({ name: fileName, parents: [APP_DATA_DIRECTORY] });
  return {
    method: 'POST',
    url: `${UPLOAD_URL}?uploadType=multipart`,
    body: createMultipartBody('related', boundary, [
      { headers, content: metadata },
      { headers, content },
    ]),
  };
}

function buildReplaceRequest(fileId: string, content: string): HttpRequest {
  return {
    method: 'PATCH',
    url: `${UPLOAD_URL}/${fileId}?uploadType=media`,
    body: { contentType: JSON_CONTENT_TYPE, content },
  };
}

function createDriveDirectory(request: DriveRequester, createUuid: () => string): CloudDirectory {
  return {
    listFiles: () => searchFiles(request),

    async readFile(fileId) {
      const url = `${FILES_URL}/${fileId}?alt=media`;
      const response = await request({ method: 'GET', url, timeoutMs: DOWNLOAD_TIMEOUT_MS });
      if (response.status !== 200) throw createResponseError(response);
      return response.text;
    },

    async writeFile(fileName, content) {
      // Drive permits duplicate names, so a create that is repeated would add a second file.
      const [existingFile] = await findFilesByName(request, fileName);
      const response = await request(
        existingFile
          ? buildReplaceRequest(existingFile.id, content)
          : buildCreateRequest(fileName, content, createUuid()),
      );
      if (response.status === 404) {
        throw new SyncError('retry', `${fileName} was deleted after the search`);
      }
      parseResponse(response, fileIdSchema);
    },

    async deleteFile(fileName) {
      for (const { id } of await findFilesByName(request, fileName)) {
        const response = await request({ method: 'DELETE', url: `${FILES_URL}/${id}` });
        // A deletion has an empty body, unlike the 200 of a captive portal.
        if (response.status !== 404 && response.text !== '') throw createResponseError(response);
      }
    },
  };
}

export function createDriveFileStore(
  account: GoogleAccount,
  fetch: Fetch,
  createUuid: () => string,
): CloudFileStore {
  const session = createDriveSession(account, fetch);
  return {
    name: 'Google Drive backup',
    shortName: 'Drive',
    allowsHealthData: true,
    connect: session.signIn,
    // Revoking the grant would make Google delete every backup.
    disconnect: () => account.signOut(),
    getDirectory: (accountId) =>
      createDriveDirectory(session.createRequester(accountId), createUuid),
  };
}
