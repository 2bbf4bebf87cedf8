import { createLogbookClient } from '@/lib/sync/destinations/logbook/logbookClient';
import { createLogbookDestination } from '@/lib/sync/destinations/logbook/logbookDestination';
import {
  createClientFixture,
  flushPromises,
  MINUTE_MS,
  recordRequests,
  stubResponse,
  WORKOUT_ID,
} from '@/tests/fixtures/sync';

const POST_RESULT = /POST .*results/;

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
    const result = { type: 'rower', weight_class: 'H', distance: 2000, time: 4800 };
    logbookApi.addResult({ ...result, date: '2027-01-08 18:00:00' });
    logbookApi.addResult({ ...result, date: '2027-01-08 06:50:00' });
    stubResponse(logbookApi, POST_RESULT, {
      status: 409,
      body: { message: 'Duplicate Result', status_code: 409 },
    });

    await saveWorkout();

    expect(await getJob()).toMatchObject({ state: 'sent', remoteId: '900002' });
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

describe('after a lost response', () => {
  async function createLostResponseFixture() {
    const fixture = await createClientFixture();
    fixture.network.setFault('logbook', 'loseResponse');
    await fixture.saveWorkout();
    fixture.network.setFault('logbook', null);
    await fixture.restartQueue();
    return fixture;
  }

  test('a restart and a retry create no duplicate', async () => {
    const { getJob, logbookApi } = await createLostResponseFixture();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await getJob()).toMatchObject({ state: 'sent', remoteId: '900001' });
    expect(logbookApi.listResults()).toHaveLength(1);
  });

  test('a deletion finds and removes the result', async () => {
    const { sync, logbookApi } = await createLostResponseFixture();

    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true });
    await flushPromises();

    expect(logbookApi.listResults()).toEqual([]);
  });
});

describe('changes to a sent workout', () => {
  test.each(['Rate 20, "easy" 🚣\nsecond line', ''])(
    'the note %j becomes the comment',
    async (note) => {
      const { sync, saveWorkout, logbookApi } = await createClientFixture();
      await saveWorkout({ note: 'Original' });

      await sync.updateNote(WORKOUT_ID, note);
      await flushPromises();

      expect(logbookApi.listResults()).toMatchObject([{ comments: note }]);
    },
  );

  test('a note does not recreate a result deleted in the Logbook', async () => {
    const { sync, saveWorkout, getJob, logbookApi } = await createClientFixture();
    await saveWorkout();
    logbookApi.deleteResult(900001);

    await sync.updateNote(WORKOUT_ID, 'Edited');

    expect(await getJob()).toMatchObject({ state: 'sent' });
    expect(logbookApi.listResults()).toEqual([]);
  });

  test('404 completes a removal', async () => {
    const { sync, saveWorkout, getJob, logbookApi } = await createClientFixture();
    await saveWorkout();
    logbookApi.deleteResult(900001);

    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true });

    expect(await getJob()).toBeUndefined();
  });

  test('a captive portal does not complete a removal', async () => {
    const { sync, network, saveWorkout, getJob } = await createClientFixture();
    await saveWorkout();
    network.setFault('logbook', 'captivePortal');

    await sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true });

    expect(await getJob()).toMatchObject({ operation: 'remove', state: 'pending' });
  });
});
