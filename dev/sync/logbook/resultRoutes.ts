import { z } from 'zod';

import type { FakeRequest, FakeResponse } from '@/dev/sync/fakeApi';
import { postedResultSchema } from '@/dev/sync/logbook/postedResultSchema';
import type { ResultTable, StoredResult } from '@/dev/sync/logbook/resultTable';
import { parseJson } from '@/utils/parseJson';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 250;
const PATH_PATTERN = /^\/api\/users\/me\/results(?:\/(\d+)(\/strokes)?)?$/;

const patchSchema = z.strictObject({ comments: z.string() });

export function createErrorResponse(
  status: number,
  message: string,
  fields: object = {},
): FakeResponse {
  return { status, body: { message, status_code: status, ...fields } };
}

function handleJsonBody<Body>(
  { headers, text }: FakeRequest,
  schema: z.ZodType<Body>,
  handleBody: (body: Body) => FakeResponse,
): FakeResponse {
  const json = headers['content-type'] === 'application/json' ? parseJson(text) : undefined;
  if (json === undefined) return createErrorResponse(400, 'Request body must be valid JSON');
  const body = schema.safeParse(json);
  if (body.success) return handleBody(body.data);
  return createErrorResponse(422, 'Could not create new result.', {
    errors: z.flattenError(body.error).fieldErrors,
  });
}

function listPage(results: StoredResult[], query: URLSearchParams): FakeResponse {
  const from = query.get('from') ?? '0000';
  const to = query.get('to') ?? '9999';
  const matches = results.filter(({ date }) => date >= from && date <= to);
  const pageSize = Math.min(Number(query.get('number') ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  const pageNumber = Number(query.get('page') ?? 1);
  const pagination = {
    total: matches.length,
    per_page: pageSize,
    current_page: pageNumber,
    total_pages: Math.ceil(matches.length / pageSize),
  };
  const data = matches.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);
  return { status: 200, body: { data, meta: { pagination } } };
}

function postResult(table: ResultTable, request: FakeRequest, userId: number): FakeResponse {
  return handleJsonBody(request, postedResultSchema, (posted) => {
    const duplicate = table
      .listResults()
      .find(
        ({ user_id, date, distance, time }) =>
          user_id === userId &&
          date === posted.date &&
          distance === posted.distance &&
          time === posted.time,
      );
    if (duplicate) {
      return { status: 409, body: { message: 'Duplicate Result', id: duplicate.id, status: 409 } };
    }
    return { status: 201, body: { data: table.addResult(posted, userId) } };
  });
}

function handleSingleResult(
  table: ResultTable,
  request: FakeRequest,
  result: StoredResult,
): FakeResponse {
  if (request.method === 'DELETE') {
    table.deleteResult(result.id);
    return { status: 200, body: { message: 'Result deleted successfully' } };
  }
  if (request.method !== 'PATCH') return { status: 200, body: { data: result } };
  return handleJsonBody(request, patchSchema, ({ comments }) => {
    table.updateComments(result.id, comments);
    return { status: 200, body: { data: { ...result, comments } } };
  });
}

export function handleResultRequest(
  table: ResultTable,
  request: FakeRequest,
  userId: number,
): FakeResponse {
  const [path, resultId, strokesSuffix] = request.url.pathname.match(PATH_PATTERN) ?? [];
  if (path === undefined) return createErrorResponse(404, '404 Not Found');

  if (resultId === undefined) {
    if (request.method === 'POST') return postResult(table, request, userId);
    const results = table.listResults().filter(({ user_id }) => user_id === userId);
    return listPage(results, request.url.searchParams);
  }

  const result = table.findResult(Number(resultId));
  if (result?.user_id !== userId) return createErrorResponse(404, 'This workout does not exist');
  if (strokesSuffix === undefined) return handleSingleResult(table, request, result);

  const strokes = result.stroke_data && table.listStrokes(result.id);
  return strokes
    ? { status: 200, body: { data: strokes } }
    : createErrorResponse(404, 'This workout has no stroke data');
}
