import type { z } from 'zod/v3';

import type { HttpBody } from '@/lib/sync/httpBody';
import { SyncError } from '@/lib/sync/syncError';
import type { Fetch, HttpMethod } from '@/types/network';
import type { SyncErrorKind } from '@/types/sync';
import { parseJson } from '@/utils/parseJson';
import { TimeoutError, withTimeout } from '@/utils/withTimeout';

const BASE_TIMEOUT_MS = 30_000;
// 20 kB/s, so that a long workout can still be uploaded on a poor connection.
const MIN_UPLOAD_BYTES_PER_MS = 20;
const MAX_ERROR_TEXT_LENGTH = 300;

export interface HttpRequest {
  method: HttpMethod;
  url: string;
  headers?: Record<string, string>;
  body?: HttpBody;
  /** Sent as a bearer token, and redacted if the response repeats it. */
  accessToken?: string;
  /** Defaults to 30 s plus an allowance for the size of `body`. */
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  text: string;
  /** Undefined when `text` is not JSON. */
  json: unknown;
}

async function fetchResponse(
  fetch: Fetch,
  { method, url, headers, body, accessToken }: HttpRequest,
  signal: AbortSignal,
): Promise<HttpResponse> {
  const response = await fetch(url, {
    method,
    headers: {
      ...headers,
      // Both platforms keep an HTTP cache on disk, which must hold no token and no stale listing.
      'Cache-Control': 'no-cache, no-store',
      ...(body && { 'Content-Type': body.contentType }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: body?.content,
    // Following a redirect would turn a POST into a GET whose 200 confirms nothing.
    redirect: 'manual',
    credentials: 'omit',
    signal,
  });
  const rawText = await response.text();
  const text = accessToken ? rawText.replaceAll(accessToken, '[redacted]') : rawText;
  return { status: response.status, text, json: parseJson(text) };
}

/** Resolves for any status. Rejects with a `retry` error on a timeout or an unreachable host. */
export async function sendRequest(fetch: Fetch, request: HttpRequest): Promise<HttpResponse> {
  const uploadTimeMs = Math.floor((request.body?.content.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS);
  const timeoutMs = request.timeoutMs ?? BASE_TIMEOUT_MS + uploadTimeMs;
  const controller = new AbortController();
  try {
    return await withTimeout(fetchResponse(fetch, request, controller.signal), timeoutMs);
  } catch (error) {
    controller.abort();
    // The platform's own message is dropped because it can quote request headers.
    const cause = error instanceof TimeoutError ? error.message : 'Host is unreachable';
    throw new SyncError('retry', `${request.method} ${request.url}: ${cause}`);
  }
}

/** Sends `request` with an access token and, after a 401, once more with a renewed one. */
export async function sendWithTokenRenewal(
  fetch: Fetch,
  request: HttpRequest,
  getAccessToken: (rejectedToken: string | null) => Promise<string>,
): Promise<HttpResponse> {
  const accessToken = await getAccessToken(null);
  const response = await sendRequest(fetch, { ...request, accessToken });
  if (response.status !== 401) return response;
  return sendRequest(fetch, { ...request, accessToken: await getAccessToken(accessToken) });
}

export function isSuccess({ status }: HttpResponse): boolean {
  return status >= 200 && status < 300;
}

export function classifyStatus(status: number): SyncErrorKind {
  if (status === 401 || status === 403) return 'reconnect';
  if (status === 408 || status === 429) return 'retry';
  return status >= 400 && status < 500 ? 'rejected' : 'retry';
}

/** The error for a response that is not the expected one. An unexpected 2xx or 3xx is `retry`. */
export function createResponseError({ status, text }: HttpResponse): SyncError {
  return new SyncError(
    classifyStatus(status),
    `Unexpected response with status ${status}: ${text.slice(0, MAX_ERROR_TEXT_LENGTH)}`,
  );
}

/** Returns the body of a 2xx response that matches `schema`, which a captive portal's does not. */
export function parseResponse<Body>(
  response: HttpResponse,
  schema: z.ZodType<Body, z.ZodTypeDef, unknown>,
): Body {
  const body = schema.safeParse(response.json);
  if (!isSuccess(response) || !body.success) throw createResponseError(response);
  return body.data;
}
