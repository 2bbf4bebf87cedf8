import fc from 'fast-check';
import { z } from 'zod/v3';

import { parseResponse, sendRequest } from '@/lib/sync/http';
import { createMultipartBody } from '@/lib/sync/httpBody';

const REQUEST = { method: 'POST', url: 'https://service.invalid/results' };

function createHangingFetch() {
  return jest.fn(() => new Promise(() => undefined));
}

describe('sendRequest', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('follows no redirect and sends no cookie', () => {
    const fetch = createHangingFetch();

    sendRequest(fetch, REQUEST);

    expect(fetch.mock.lastCall[1]).toMatchObject({ redirect: 'manual', credentials: 'omit' });
  });

  test("bypasses the platform's HTTP cache", () => {
    const fetch = createHangingFetch();

    sendRequest(fetch, REQUEST);

    expect(fetch.mock.lastCall[1].headers['Cache-Control']).toBe('no-cache, no-store');
  });

  test('aborts after 30 s with a retry error', async () => {
    const fetch = createHangingFetch();
    const outcome = sendRequest(fetch, REQUEST).catch((error) => error);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await outcome).toMatchObject({ kind: 'retry' });
    expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
  });

  test('allows a 1 MB body more than a minute', async () => {
    const fetch = createHangingFetch();
    sendRequest(fetch, {
      ...REQUEST,
      body: { contentType: 'text/plain', content: 'x'.repeat(1e6) },
    });

    await jest.advanceTimersByTimeAsync(79_000);

    expect(fetch.mock.lastCall[1].signal.aborted).toBe(false);
  });

  test('omits a platform message that quotes the token', async () => {
    const fetch = jest.fn().mockRejectedValue(new Error('Invalid header: Bearer secret'));

    await expect(sendRequest(fetch, { ...REQUEST, accessToken: 'secret' })).rejects.toMatchObject({
      message: 'POST https://service.invalid/results: Host is unreachable',
    });
  });
});

test.each([
  [200, 'retry'],
  [302, 'retry'],
  [400, 'rejected'],
  [401, 'reconnect'],
  [403, 'reconnect'],
  [408, 'retry'],
  [422, 'rejected'],
  [429, 'retry'],
  [503, 'retry'],
])('classifies an unexpected response with status %d as %s', (status, kind) => {
  expect(() =>
    parseResponse({ status, text: '{}', json: {} }, z.object({ id: z.number().int() })),
  ).toThrow(expect.objectContaining({ kind }));
});

test('builds a multipart body that Node’s parser reads back', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), fc.uint8Array(), async (text, bytes) => {
      const { contentType, content } = createMultipartBody('form-data', 'c3f1a7e2-boundary', [
        { headers: { 'Content-Disposition': 'form-data; name="note"' }, content: text },
        {
          headers: { 'Content-Disposition': 'form-data; name="file"; filename="a.fit"' },
          content: bytes,
        },
      ]);

      const form = await new Response(content, {
        headers: { 'Content-Type': contentType },
      }).formData();

      expect(form.get('note')).toBe(text);
      expect([...new Uint8Array(await form.get('file').arrayBuffer())]).toEqual([...bytes]);
    }),
  );
});
