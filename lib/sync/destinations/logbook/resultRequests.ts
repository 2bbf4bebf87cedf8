import { addDays } from 'date-fns/addDays';
import { z } from 'zod/v3';

import type { LogbookRequester } from '@/lib/sync/destinations/logbook/logbookClient';
import { getResultKey, isSameWorkout } from '@/lib/sync/destinations/logbook/resultKey';
import { createResponseError, type HttpResponse, parseResponse } from '@/lib/sync/http';
import { SyncError } from '@/lib/sync/syncError';
import type { WorkoutIdentity } from '@/types/sync';
import { toLocalDate, toWallClock } from '@/utils/localTime';

const MAX_PAGE_SIZE = 250;

const savedResultSchema = z.object({ data: z.object({ id: z.number().int() }) });
const invalidFieldsSchema = z.object({ errors: z.record(z.string(), z.unknown()) });
const duplicateSchema = z.object({ id: z.number().int() });
const listedResultSchema = z.object({
  id: z.number().int(),
  date: z.string(),
  distance: z.number(),
  time: z.number(),
});
// Items are validated one at a time by the caller, so that a malformed one does not fail the rest.
const itemListSchema = z.object({ data: z.array(z.unknown()) });
const resultPageSchema = itemListSchema.extend({
  meta: z.object({
    pagination: z.object({ total: z.number().int(), total_pages: z.number().int() }),
  }),
});

interface ResultPage {
  items: unknown[];
  totalCount: number;
  pageCount: number;
}

/** A 404 without a JSON body comes from a proxy and says nothing about the result. */
function isNotFound({ status, json }: HttpResponse): boolean {
  return status === 404 && json !== undefined;
}

function isFieldInvalid({ json }: HttpResponse, fieldName: string): boolean {
  return fieldName in (invalidFieldsSchema.safeParse(json).data?.errors ?? {});
}

export async function listResults(
  request: LogbookRequester,
  parameters: Record<string, string>,
): Promise<ResultPage> {
  const query = new URLSearchParams({ ...parameters, number: String(MAX_PAGE_SIZE) });
  const { data, meta } = parseResponse(await request('GET', `/results?${query}`), resultPageSchema);
  return { items: data, totalCount: meta.pagination.total, pageCount: meta.pagination.total_pages };
}

export async function listResultStrokes(
  request: LogbookRequester,
  resultId: string,
): Promise<unknown[]> {
  const response = await request('GET', `/results/${resultId}/strokes`);
  return isNotFound(response) ? [] : parseResponse(response, itemListSchema).data;
}

export async function findResultId(
  request: LogbookRequester,
  workout: WorkoutIdentity,
): Promise<string | null> {
  const end = toWallClock(workout.endedAt, workout.utcOffsetMinutes);
  // Another app's date can be across midnight, and `to` may exclude its own day.
  const { items } = await listResults(request, {
    from: toLocalDate(addDays(end, -1)),
    to: toLocalDate(addDays(end, 2)),
  });
  const match = items
    .map((item) => listedResultSchema.safeParse(item).data)
    .find((result) => result !== undefined && isSameWorkout(result, getResultKey(workout)));
  return match === undefined ? null : String(match.id);
}

/** A phone can report a zone by an alias, such as `Asia/Calcutta`, and the field is optional. */
async function postResult(request: LogbookRequester, payload: object): Promise<HttpResponse> {
  const response = await request('POST', '/results', payload);
  if (!isFieldInvalid(response, 'timezone')) return response;
  return request('POST', '/results', { ...payload, timezone: undefined });
}

/** Resolves to the id of the new result, or of the existing one that it duplicates. */
export async function createResult(
  request: LogbookRequester,
  workout: WorkoutIdentity,
  payload: object,
): Promise<string> {
  // The Logbook detects only an exact duplicate, which another app's upload of the workout is not.
  const existingId = await findResultId(request, workout);
  if (existingId !== null) return existingId;

  const response = await postResult(request, payload);
  // A wrong clock is the one cause of a rejection that the rower can recognise.
  if (isFieldInvalid(response, 'date')) {
    const { message } = createResponseError(response);
    throw new SyncError('rejected', message, 'The Logbook didn’t accept this row’s date.');
  }
  if (response.status !== 409) return String(parseResponse(response, savedResultSchema).data.id);

  const duplicateId = duplicateSchema.safeParse(response.json).data?.id;
  // Without an id, the next attempt's search finds the result.
  if (duplicateId === undefined) {
    throw new SyncError('retry', createResponseError(response).message);
  }
  return String(duplicateId);
}

/** A result that the rower deleted in the Logbook stays deleted. */
export async function updateResultComment(
  request: LogbookRequester,
  resultId: string,
  comments: string,
): Promise<void> {
  const response = await request('PATCH', `/results/${encodeURIComponent(resultId)}`, { comments });
  if (!isNotFound(response)) parseResponse(response, savedResultSchema);
}

export async function deleteResult(request: LogbookRequester, resultId: string): Promise<void> {
  const response = await request('DELETE', `/results/${encodeURIComponent(resultId)}`);
  if (!isNotFound(response)) parseResponse(response, z.object({}));
}
