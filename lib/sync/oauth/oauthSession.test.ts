import { redirectSystemPath } from '@/app/+native-intent';
import { recordRequests, stubResponse } from '@/tests/fixtures/fakeApi';
import { createClientFixture, HOUR_MS, MINUTE_MS } from '@/tests/fixtures/sync';

const TOKEN_REQUEST = 'POST /oauth/access_token';
const RESULT_REQUEST = 'POST /api/users/me/results';

describe('sign-in', () => {
  test.each(['deny', 'close'])('is cancelled by the action %s', async (action) => {
    const { authBrowser, logbook } = await createClientFixture([]);
    authBrowser.store.setState({ action });

    expect(await logbook.connect()).toBeNull();
  });

  test.each(['code=1&state=other', 'code=1'])('does not redeem the redirect %s', async (query) => {
    const { authBrowser, logbook, logbookApi } = await createClientFixture([]);
    const requests = recordRequests(logbookApi);
    authBrowser.openAuthSession = async (_url, redirectUri) => `${redirectUri}?${query}`;

    await expect(logbook.connect()).rejects.toThrow('state parameter');
    expect(requests).toEqual([]);
  });

  test('stores the tokens in secure storage and nowhere else', async () => {
    const { entries, database, secureStorage } = await createClientFixture();
    const { accessToken } = JSON.parse(await secureStorage.getItem('oauth.logbook'));

    const keys = [...entries.keys()].filter(
      (key) => !key.startsWith('dev.') && entries.get(key).includes(accessToken),
    );
    const connections = await database.getAllAsync('SELECT * FROM connections', []);

    expect(keys).toEqual(['oauth.logbook']);
    expect(JSON.stringify(connections)).not.toContain('token');
  });

  test('deletes the tokens on disconnection', async () => {
    const { sync, secureStorage } = await createClientFixture();

    await sync.disconnect('logbook');

    expect(await secureStorage.getItem('oauth.logbook')).toBeNull();
  });

  test('sends nothing with the tokens of an account whose connection was not stored', async () => {
    const { sync, authBrowser, setDiskFull, saveWorkout, getJob, logbookApi } =
      await createClientFixture();
    authBrowser.store.setState({ userId: 1002 });
    setDiskFull(true);
    await expect(sync.connect('logbook')).rejects.toThrow('SQLITE_FULL');
    setDiskFull(false);

    await saveWorkout();

    expect(await getJob()).toMatchObject({ state: 'failed', errorKind: 'reconnect' });
    expect(logbookApi.listResults()).toEqual([]);
  });
});

describe('refresh', () => {
  test('precedes a request once the token has expired', async () => {
    const { saveWorkout, logbookApi } = await createClientFixture();
    const requests = recordRequests(logbookApi);
    jest.setSystemTime(Date.now() + 8 * 24 * HOUR_MS);

    await saveWorkout();

    expect(requests.map(({ line }) => line)).toEqual([
      TOKEN_REQUEST,
      'GET /api/users/me/results',
      RESULT_REQUEST,
    ]);
  });

  test('happens once for concurrent requests', async () => {
    const { logbookClient, logbookApi } = await createClientFixture();
    const requests = recordRequests(logbookApi);
    const request = logbookClient.createRequester('1001');
    logbookApi.oauth.expireAccessTokens();

    const responses = await Promise.all([
      request('GET', ''),
      request('GET', ''),
      request('GET', ''),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(requests.filter(({ line }) => line === TOKEN_REQUEST)).toHaveLength(1);
  });

  test('uses the rotated refresh token the next time', async () => {
    const { logbookClient, logbookApi } = await createClientFixture();
    const request = logbookClient.createRequester('1001');
    logbookApi.oauth.expireAccessTokens();
    await request('GET', '');
    logbookApi.oauth.expireAccessTokens();

    expect(await request('GET', '')).toMatchObject({ status: 200 });
  });

  test.each([200, 429, 503])('is retried after status %d without tokens', async (status) => {
    const { saveWorkout, getJob, logbookApi } = await createClientFixture();
    logbookApi.oauth.expireAccessTokens();
    stubResponse(logbookApi, /access_token/, { status });

    await saveWorkout();

    expect(await getJob()).toMatchObject({ state: 'pending', errorKind: 'retry' });
  });

  test('keeps rotated tokens whose first write failed', async () => {
    const { saveWorkout, getJob, secureStorage, logbookApi } = await createClientFixture();
    logbookApi.oauth.expireAccessTokens();
    jest
      .spyOn(secureStorage, 'setItem')
      .mockRejectedValueOnce(new Error('Keychain is unavailable'));

    await saveWorkout();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });
});

test.each([
  ['a result request', /results/],
  ['a token request', /access_token/],
])('keeps secrets out of lastError when the service echoes %s', async (_name, pattern) => {
  const { saveWorkout, getJob, logbookApi } = await createClientFixture();
  logbookApi.oauth.expireAccessTokens();
  stubResponse(logbookApi, pattern, ({ headers, text }) => ({
    status: 500,
    body: `${headers.authorization} ${text}`,
  }));

  await saveWorkout();

  expect((await getJob()).lastError).toContain('500');
  expect((await getJob()).lastError).not.toContain('fake-');
});

test.each([
  ['pacelane://localhost/oauth/logbook?code=1&state=2', false, null],
  ['pacelane://localhost/oauth/strava?code=1&state=2', true, '/apps-devices'],
  ['pacelane://history', false, 'pacelane://history'],
])('routes %s with initial = %s to %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
