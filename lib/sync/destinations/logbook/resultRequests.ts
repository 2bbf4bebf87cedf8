import { addDays } from 'date-fns/addDays';
import { z } from 'zod/v3';

import type { LogbookRequester } from '@/lib/sync/destinations/logbook/logbookClient';
import { isResultOfWorkout } from '@/lib/sync/destinations/logbook/resultKey';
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

function createValidationError(response: HttpResponse): SyncError {
  const errors = invalidFieldsSchema.safeParse(response.json).data?.errors ?? {};
  // A wrong clock is the one cause that the rower can recognise.
  const userMessage = 'date' in errors ? 'The Logbook didn’t accept this row’s date.' : null;
  return new SyncError('rejected', createResponseError(response).message, userMessage);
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
  // It is not documented whether `to` includes its own day.
  const { items } = await listResults(request, {
    from: toLocalDate(end),
    to: toLocalDate(addDays(end, 1)),
  });
  const match = items
    .map((item) => listedResultSchema.safeParse(item).data)
    .find((result) => result !== undefined && isResultOfWorkout(result, workout));
  return match === undefined ? null : String(match.id);
}

/** Resolves to the id of the new result, or of the existing one that it duplicates. */
export async function createResult(
  request: LogbookRequester,
  workout: WorkoutIdentity,
  payload: object,
): Promise<string> {
  const response = await request('POST', '/results', payload);
  if (response.status === 422) throw createValidationError(response);
  if (response.status !== 409) return String(parseResponse(response, savedResultSchema).data.id);

  const duplicateId =
    duplicateSchema.safeParse(response.json).data?.id ?? (await findResultId(request, workout));
  if (duplicateId === null) throw new SyncError('retry', createResponseError(response).message);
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
