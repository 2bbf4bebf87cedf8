import { recordRequests, stubResponse } from '@/tests/fixtures/fakeApi';
import { createClientFixture, MINUTE_MS, WORKOUT_ID } from '@/tests/fixtures/sync';

const POST_UPLOAD = /POST .*uploads/;
const GET_UPLOAD = /GET .*uploads/;
const FIRST_ACTIVITY_ID = '910000000000000001';
const ALL_POLLS_MS = 15_000;
const PROCESSING_UPLOAD = { id: 7, id_str: '7', error: null, activity_id: null };

async function createStravaFixture() {
  const fixture = await createClientFixture(['sharing']);
  async function uploadWorkout(overrides) {
    await fixture.saveWorkout(overrides);
    await jest.advanceTimersByTimeAsync(ALL_POLLS_MS);
  }
  return { ...fixture, uploadWorkout };
}

test('uploads a FIT file as indoor rowing', async () => {
  const { uploadWorkout, stravaApi } = await createStravaFixture();

  await uploadWorkout({ note: 'Très dur\r\n--"quoted"' });

  expect(stravaApi.listActivities()[0].fields).toEqual({
    data_type: 'fit',
    sport_type: 'Rowing',
    trainer: '1',
    name: '2,000 m row',
    description: 'Très dur\r\n--"quoted"',
    external_id: WORKOUT_ID,
  });
});

describe('responses', () => {
  test('an activity id is sent, with all its 64 bits', async () => {
    const { uploadWorkout, getJob } = await createStravaFixture();

    await uploadWorkout();

    expect(await getJob()).toMatchObject({ state: 'sent', remoteId: FIRST_ACTIVITY_ID });
  });

  test('an upload that stays in processing is retried with its id', async () => {
    const { uploadWorkout, getJob, stravaApi } = await createStravaFixture();
    stubResponse(stravaApi, /uploads/, { status: 200, body: PROCESSING_UPLOAD });

    await uploadWorkout();

    expect(await getJob()).toMatchObject({ state: 'pending', attempts: 1, uploadId: '7' });
  });

  test.each([
    [POST_UPLOAD, 400, 'workout.fit duplicate of activity 123'],
    [POST_UPLOAD, 201, 'workout.fit duplicate of activity 123'],
    [GET_UPLOAD, 200, "workout.fit duplicate of <a href='/activities/123' target='_blank'>Row</a>"],
  ])('%s answered by %d "%s" is sent', async (pattern, status, error) => {
    const { uploadWorkout, getJob, stravaApi } = await createStravaFixture();
    stubResponse(stravaApi, pattern, { status, body: { ...PROCESSING_UPLOAD, error } });

    await uploadWorkout();

    expect(await getJob()).toMatchObject({ state: 'sent', remoteId: '123' });
  });

  test.each([
    [201, { ...PROCESSING_UPLOAD, error: 'Improperly formatted data.' }, 'rejected'],
    [400, { errors: [{ resource: 'Upload', field: 'file', code: 'empty' }] }, 'rejected'],
    [
      401,
      {
        errors: [{ resource: 'AccessToken', field: 'activity:write_permission', code: 'missing' }],
      },
      'reconnect',
    ],
    [403, { errors: [{ resource: 'Application', field: 'Status', code: 'Inactive' }] }, 'rejected'],
    [
      429,
      { errors: [{ resource: 'Application', field: 'rate limit', code: 'exceeded' }] },
      'retry',
    ],
    [500, 'Internal Server Error', 'retry'],
    [200, '<html>Sign in to this Wi-Fi</html>', 'retry'],
  ])('%d %j is classified as %s', async (status, body, errorKind) => {
    const { uploadWorkout, getJob, stravaApi } = await createStravaFixture();
    stubResponse(stravaApi, POST_UPLOAD, { status, body });

    await uploadWorkout();

    expect(await getJob()).toMatchObject({ errorKind, remoteId: null });
  });

  test('401 is sent after a refresh', async () => {
    const { uploadWorkout, getJob, stravaApi } = await createStravaFixture();
    stravaApi.oauth.expireAccessTokens();

    await uploadWorkout();

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });

  test('an invalid refresh token asks to reconnect', async () => {
    const { uploadWorkout, getJob, stravaApi } = await createStravaFixture();
    stravaApi.oauth.revokeTokens();

    await uploadWorkout();

    expect(await getJob()).toMatchObject({ state: 'failed', errorKind: 'reconnect' });
  });
});

describe('resuming', () => {
  test('polls after a restart without uploading again', async () => {
    const { saveWorkout, restartQueue, getJob, stravaApi } = await createStravaFixture();
    const requests = recordRequests(stravaApi);
    await saveWorkout();

    await restartQueue();
    await jest.advanceTimersByTimeAsync(ALL_POLLS_MS);

    expect(await getJob()).toMatchObject({ state: 'sent' });
    expect(requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  });

  test('accepts the duplicate error after a lost response', async () => {
    const { network, uploadWorkout, getJob, stravaApi } = await createStravaFixture();
    network.setFault('sharing', 'loseResponse');
    await uploadWorkout();

    network.setFault('sharing', null);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await getJob()).toMatchObject({ state: 'sent', remoteId: FIRST_ACTIVITY_ID });
    expect(stravaApi.listActivities()).toHaveLength(1);
  });

  test.each([
    [200, { ...PROCESSING_UPLOAD, error: 'Error processing data' }, 'failed'],
    [200, { ...PROCESSING_UPLOAD, status: 'The created activity has been deleted.' }, 'failed'],
    [
      200,
      { ...PROCESSING_UPLOAD, error: 'a.fit duplicate of an uploading activity (6)' },
      'pending',
    ],
    [404, { message: 'Record Not Found' }, 'pending'],
  ])('forgets an upload whose poll returns %d %j', async (status, body, state) => {
    const { uploadWorkout, getJob, stravaApi } = await createStravaFixture();
    stubResponse(stravaApi, GET_UPLOAD, { status, body });

    await uploadWorkout();

    expect(await getJob()).toMatchObject({ state, uploadId: null });
  });
});

describe('rate limit', () => {
  async function createBacklogFixture() {
    const fixture = await createStravaFixture();
    await fixture.saveEarlierWorkouts(70);
    await fixture.sync.sendEarlierWorkouts('sharing');
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    return fixture;
  }

  test('stops a backlog at half of the quota', async () => {
    const { getStatus } = await createBacklogFixture();

    expect(await getStatus()).toMatchObject({ sentCount: 50, waitingCount: 20 });
  });

  test('sends a new workout while the backlog waits', async () => {
    const { uploadWorkout, getJob } = await createBacklogFixture();

    await uploadWorkout();

    expect(await getJob()).toMatchObject({ state: 'sent' });
  });

  test('continues the backlog in the next quarter hour', async () => {
    const { getStatus } = await createBacklogFixture();

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(await getStatus()).toMatchObject({ sentCount: 70, waitingCount: 0 });
  });

  test.each([
    ['2027-01-08T07:15:00Z', {}],
    ['2027-01-09T00:00:00Z', { 'x-ratelimit-limit': '200,2000', 'x-ratelimit-usage': '12,2001' }],
  ])('waits until %s after a 429 with the headers %j', async (resetTime, headers) => {
    const { saveWorkout, stravaApi } = await createStravaFixture();
    stubResponse(stravaApi, POST_UPLOAD, { status: 429, headers }, 1);

    await saveWorkout();
    await jest.advanceTimersByTimeAsync(Date.parse(resetTime) - Date.now());

    expect(stravaApi.listActivities()).toMatchObject([{ uploadedAt: Date.parse(resetTime) }]);
  });
});
