import { createLogbookClient } from '@/lib/sync/destinations/logbook/logbookClient';
import { createLogbookDestination } from '@/lib/sync/destinations/logbook/logbookDestination';
import { recordRequests, stubResponse } from '@/tests/fixtures/fakeApi';
import { createClientFixture, MINUTE_MS } from '@/tests/fixtures/sync';

const POST_RESULT = /POST .*results/;
const RESULT = { type: 'rower', weight_class: 'H', distance: 2000, time: 4800 };

test('labels the connection with the username', async () => {
  const { getStatus } = await createClientFixture();

  expect(await getStatus()).toMatchObject({ accountLabel: 'sam_rows' });
});

test('is unavailable in a build without client keys', async () => {
  const fixture = await createClientFixture([]);
  const client = createLogbookClient({ ...fixture, clientKeys: { logbook: null } });

  expect(await createLogbookDestination(client, fixture.settings).getAvailability()).toBe(
    'missingKeys',
  );
});

test('takes the weight class from the body weight and the profile', async () => {
  const { settings, saveWorkout, logbookApi } = await createClientFixture();
  settings.setState({ weightKg: 72 });

  await saveWorkout();

  expect(logbookApi.listResults()).toMatchObject([{ weight_class: 'L' }]);
});

test('links a result that another app uploaded and adds no second one', async () => {
  const { saveWorkout, getJob, logbookApi } = await createClientFixture();
  logbookApi.addResult({ ...RESULT, date: '2027-01-08 06:48:00' });

  await saveWorkout();

  expect(await getJob()).toMatchObject({ state: 'sent', remoteId: '900001' });
  expect(logbookApi.listResults()).toHaveLength(1);
});

describe('responses', () => {
  test('201 is sent, with a link to the result', async () => {
    const { saveWorkout, getJob, logbook } = await createClientFixture();

    await saveWorkout();

    expect(await getJob()).toMatchObject({ state: 'sent' });
    expect(logbook.getWebUrl(await getJob())).toBe(
      'https://log.concept2.com/profile/1001/log/900001',
    );
  });

  test('409 with an id is sent', async () => {
    const { saveWorkout, getJob, logbookApi } = await createClientFixture();
    stubResponse(logbookApi, POST_RESULT, {
      status: 409,
      body: { message: 'Duplicate Result', id: 123, status: 409 },
    });

    await saveWorkout();

    expect(await getJob()).toMatchObject({ state: 'sent', remoteId: '123' });
  });

  test('409 without an id is matched among the results of that date', async () => {
    const { saveWorkout, getJob, logbookApi } = await createClientFixture();
    stubResponse(logbookApi, POST_RESULT, {
      status: 409,
      body: { message: 'Duplicate Result', status_code: 409 },
    });
    await saveWorkout();
    logbookApi.addResult({ ...RESULT, date: '2027-01-08 18:00:00' });
    logbookApi.addResult({ ...RESULT, date: '2027-01-08 06:50:00' });

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await getJob()).toMatchObject({ state: 'sent', remoteId: '900002' });
  });

  test('422 for the time zone is sent without one', async () => {
    const { saveWorkout, logbookApi } = await createClientFixture();
    stubResponse(
      logbookApi,
      POST_RESULT,
      { status: 422, body: { errors: { timezone: ['Invalid'] } } },
      1,
    );

    await saveWorkout({ timeZone: 'Asia/Calcutta' });

    expect(logbookApi.listResults()).toMatchObject([
      { date: '2027-01-08 12:20:00', timezone: null },
    ]);
  });

  test('401 is sent after a refresh', async () => {
    const { saveWorkout, getJob, logbookApi } = await createClientFixture();
    logbookApi.oauth.expireAccessTokens();

    await saveWorkout();

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });

  test('401 causes only one refresh', async () => {
    const { saveWorkout, logbookApi } = await createClientFixture();
    stubResponse(logbookApi, POST_RESULT, { status: 401 });
    const requests = recordRequests(logbookApi);

    await saveWorkout();

    expect(requests.map(({ line }) => line)).toEqual([
      'GET /api/users/me/results',
      'POST /api/users/me/results',
      'POST /oauth/access_token',
      'POST /api/users/me/results',
    ]);
  });

  test.each([
    [401, { message: 'Invalid OAuth access token', status_code: 401 }, 'reconnect'],
    [403, { message: 'Forbidden', status_code: 403 }, 'reconnect'],
    [422, { message: 'Invalid', status_code: 422, errors: { time: ['Required'] } }, 'rejected'],
    [400, 'Bad Request', 'rejected'],
    [201, { data: {} }, 'retry'],
    [409, { message: 'Duplicate Result', status_code: 409 }, 'retry'],
    [429, 'Too Many Requests', 'retry'],
  ])('%d %j is classified as %s', async (status, body, errorKind) => {
    const { saveWorkout, getJob, logbookApi } = await createClientFixture();
    stubResponse(logbookApi, POST_RESULT, { status, body });

    await saveWorkout();

    expect(await getJob()).toMatchObject({ errorKind, remoteId: null });
  });

  test.each([
    [400, { message: 'The refresh token is invalid.', status_code: 400 }],
    [400, { error: 'invalid_request', error_description: 'Invalid' }],
    [401, { error: 'invalid_client', error_description: 'Invalid' }],
  ])('%d %j to a refresh asks to reconnect', async (status, body) => {
    const { saveWorkout, getJob, logbookApi } = await createClientFixture();
    logbookApi.oauth.expireAccessTokens();
    stubResponse(logbookApi, /access_token/, { status, body });

    await saveWorkout();

    expect(await getJob()).toMatchObject({ state: 'failed', errorKind: 'reconnect' });
  });

  test('a date three days ahead is rejected', async () => {
    const { saveWorkout, getJob } = await createClientFixture();

    await saveWorkout({ startedAt: Date.parse('2027-01-11T07:00:00Z') });

    expect(await getJob()).toMatchObject({
      errorKind: 'rejected',
      userMessage: 'The Logbook didn’t accept this row’s date.',
    });
  });

  test.each(['fail', 'hang', 'loseResponse', 'captivePortal', 'redirect'])(
    'the fault %s counts as an attempt',
    async (fault) => {
      const { network, saveWorkout, getJob } = await createClientFixture();
      network.setFault('logbook', fault);

      await saveWorkout();
      await jest.advanceTimersByTimeAsync(35_000);

      expect(await getJob()).toMatchObject({ state: 'pending', attempts: 1 });
    },
  );
});
