import { z } from 'zod/v3';

import type { FakeCloud } from '@/dev/cloud/fakeCloud';
import type { FakeGoogleAccount } from '@/dev/cloud/fakeGoogleAccount';
import {
  type FakeApi,
  type FakeRequest,
  type FakeResponse,
  getBearerToken,
} from '@/dev/sync/fakeApi';
import { parseMultipart } from '@/dev/sync/parseMultipart';
import { parseJson } from '@/utils/parseJson';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1000;
const PATH_PATTERN = /^(\/upload)?\/drive\/v3\/files(?:\/([^/]+))?$/;
const NAME_QUERY_PATTERN = /^name ?= ?'((?:[^'\\]|\\['\\])*)'$/;

const metadataSchema = z.object({
  name: z.string().default('Untitled'),
  parents: z.array(z.string()).default([]),
});

export function createDriveErrorResponse(status: number, reason: string): FakeResponse {
  return { status, body: { error: { code: status, message: reason, errors: [{ reason }] } } };
}

function listFiles(cloud: FakeCloud, parameters: URLSearchParams): FakeResponse {
  if (parameters.get('spaces') !== 'appDataFolder') {
    return createDriveErrorResponse(403, 'insufficientScopes');
  }
  const query = parameters.get('q');
  const queriedName = query?.match(NAME_QUERY_PATTERN)?.[1].replace(/\\(.)/g, '$1');
  const pageSize = Number(parameters.get('pageSize') ?? DEFAULT_PAGE_SIZE);
  if ((query !== null && queriedName === undefined) || pageSize > MAX_PAGE_SIZE) {
    return createDriveErrorResponse(400, 'invalid');
  }

  const matches = [...cloud.filesById.values()].filter(
    ({ name }) => query === null || name === queriedName,
  );
  if (parameters.get('orderBy') === 'modifiedTime desc') matches.reverse();
  const startIndex = Number(parameters.get('pageToken') ?? 0);
  const endIndex = startIndex + pageSize;
  // Drive returns only the requested fields, and `size` is not among the defaults.
  const fields = parameters.get('fields') ?? 'nextPageToken';
  const files = matches.slice(startIndex, endIndex).map(({ id, name, sizeBytes }) => ({
    id,
    name,
    size: fields.includes('size') ? String(sizeBytes) : undefined,
  }));
  const hasPageToken = endIndex < matches.length && fields.includes('nextPageToken');
  return {
    status: 200,
    body: { files, nextPageToken: hasPageToken ? String(endIndex) : undefined },
  };
}

function createFile(cloud: FakeCloud, request: FakeRequest, id: string): FakeResponse {
  const isMultipart = request.url.searchParams.get('uploadType') === 'multipart';
  const parts = isMultipart ? parseMultipart(request) : [];
  if (parts.length !== 2) return createDriveErrorResponse(400, 'badContent');
  const metadata = metadataSchema.safeParse(parseJson(parts[0].text)).data;
  if (metadata === undefined) return createDriveErrorResponse(400, 'parseError');
  if (metadata.parents[0] !== 'appDataFolder') {
    return createDriveErrorResponse(403, 'insufficientFilePermissions');
  }
  cloud.putFile({ id, name: metadata.name, content: parts[1].text });
  return { status: 200, body: { id, name: metadata.name } };
}

function handleFileRequest(
  cloud: FakeCloud,
  request: FakeRequest,
  fileId: string,
  isUpload: boolean,
): FakeResponse {
  const { method, url, text } = request;
  const file = cloud.filesById.get(fileId);
  if (file === undefined) return createDriveErrorResponse(404, 'notFound');
  const metadata = { id: file.id, name: file.name };

  if (method === 'GET') {
    return { status: 200, body: url.searchParams.get('alt') === 'media' ? file.content : metadata };
  }
  if (method === 'DELETE') {
    cloud.filesById.delete(fileId);
    return { status: 204 };
  }
  if (method === 'PATCH' && isUpload && url.searchParams.get('uploadType') === 'media') {
    cloud.putFile({ ...metadata, content: text });
    return { status: 200, body: metadata };
  }
  return createDriveErrorResponse(400, 'badRequest');
}

/** Drive API v3 as a token with only the app data scope sees it. Names need not be unique. */
export function createFakeDriveApi(cloud: FakeCloud, account: FakeGoogleAccount): FakeApi {
  let createCount = 0;
  return {
    destination: 'cloud',
    host: 'www.googleapis.com',
    handleRequest(request) {
      const { fault } = cloud.controls.getState();
      const [path, uploadPrefix, fileId] = request.url.pathname.match(PATH_PATTERN) ?? [];
      const isUpload = uploadPrefix !== undefined;
      if (path === undefined) return createDriveErrorResponse(404, 'notFound');
      if (!account.isValidToken(getBearerToken(request))) {
        return createDriveErrorResponse(401, 'authError');
      }
      if (fault === 'hang') return new Promise(() => undefined);
      if (fault === 'fail') return createDriveErrorResponse(403, 'userRateLimitExceeded');
      if (fault === 'full' && isUpload) {
        return createDriveErrorResponse(403, 'storageQuotaExceeded');
      }

      if (fileId !== undefined) return handleFileRequest(cloud, request, fileId, isUpload);
      if (request.method === 'GET' && !isUpload) return listFiles(cloud, request.url.searchParams);
      if (request.method !== 'POST' || !isUpload) {
        return createDriveErrorResponse(400, 'badRequest');
      }
      createCount += 1;
      return createFile(cloud, request, `drive-file-${createCount}`);
    },
  };
}
