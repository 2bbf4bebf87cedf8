import { tzOffset } from '@date-fns/tz';
import { descending, range } from 'd3-array';

import type { TextEntries } from '@/dev/storage/memoryStorage';
import { FAKE_USERS } from '@/dev/sync/fakeAuthBrowser';
import { createFakeServerStore } from '@/dev/sync/fakeServerStore';
import { createEarlierResult, createEarlierStrokes } from '@/dev/sync/logbook/earlierSeasons';
import type { PostedResult } from '@/dev/sync/logbook/postedResultSchema';
import { formatResultDate, parseResultDate } from '@/lib/sync/destinations/logbook/resultKey';

const FIRST_EARLIER_ID = 100_000;
const FIRST_POSTED_ID = 900_001;

/** A result as the API returns it. */
export type StoredResult = Omit<PostedResult, 'stroke_data' | 'timezone' | 'comments'> & {
  id: number;
  user_id: number;
  timezone: string | null;
  date_utc: string | null;
  comments: string | null;
  stroke_data: boolean;
};

export interface ResultTable {
  /** Every user's results, the newest first. */
  listResults(): StoredResult[];
  findResult(resultId: number): StoredResult | undefined;
  listStrokes(resultId: number): PostedResult['stroke_data'];
  addResult(result: PostedResult, userId?: number): StoredResult;
  /** Gives the first user `resultCount` older results, in place of any added before. */
  addEarlierSeasons(resultCount: number): void;
  updateComments(resultId: number, comments: string): void;
  deleteResult(resultId: number): void;
}

function getUtcDate(date: string, timeZone: string): string {
  const wallClock = parseResultDate(date);
  // `tzOffset` is NaN where Hermes cannot resolve the time zone.
  return formatResultDate(wallClock, -tzOffset(timeZone, new Date(wallClock)) || 0);
}

function toStoredResult(result: PostedResult, id: number, userId: number): StoredResult {
  return {
    workout_type: 'unknown',
    ...result,
    id,
    user_id: userId,
    timezone: result.timezone ?? null,
    date_utc: result.timezone ? getUtcDate(result.date, result.timezone) : null,
    comments: result.comments ?? null,
    stroke_data: result.stroke_data !== undefined,
  };
}

/** Posted results survive a reload. Their strokes and the earlier seasons are held in memory. */
export function createResultTable(entries: TextEntries): ResultTable {
  const store = createFakeServerStore(entries, 'dev.logbook', {
    nextId: FIRST_POSTED_ID,
    results: [] as StoredResult[],
  });
  const strokesByResultId = new Map<number, PostedResult['stroke_data']>();
  let earlierResults: StoredResult[] = [];

  function transformResults(transform: (results: StoredResult[]) => StoredResult[]): void {
    earlierResults = transform(earlierResults);
    store.setState(({ results }) => ({ results: transform(results) }));
  }

  return {
    listResults: () =>
      [...store.getState().results, ...earlierResults].sort((left, right) =>
        descending(left.date, right.date),
      ),
    findResult: (resultId) =>
      store
        .getState()
        .results.concat(earlierResults)
        .find(({ id }) => id === resultId),
    listStrokes: (resultId) =>
      resultId < FIRST_POSTED_ID
        ? createEarlierStrokes(resultId - FIRST_EARLIER_ID)
        : strokesByResultId.get(resultId),
    addResult(postedResult, userId = FAKE_USERS[0].id) {
      const { nextId, results } = store.getState();
      const result = toStoredResult(postedResult, nextId, userId);
      strokesByResultId.set(result.id, postedResult.stroke_data);
      store.setState({ nextId: nextId + 1, results: [...results, result] });
      return result;
    },
    addEarlierSeasons(resultCount) {
      earlierResults = range(resultCount).map((index) => {
        const result = toStoredResult(
          createEarlierResult(index),
          FIRST_EARLIER_ID + index,
          FAKE_USERS[0].id,
        );
        return { ...result, stroke_data: result.workout !== undefined };
      });
    },
    updateComments: (resultId, comments) =>
      transformResults((results) =>
        results.map((result) => (result.id === resultId ? { ...result, comments } : result)),
      ),
    deleteResult: (resultId) =>
      transformResults((results) => results.filter(({ id }) => id !== resultId)),
  };
}
