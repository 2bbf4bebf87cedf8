import { createStravaDestination } from '@/lib/sync/destinations/sharing/stravaDestination';
import { stubResponse } from '@/tests/fixtures/fakeApi';
import { createClientFixture, flushPromises } from '@/tests/fixtures/sync';

test('the connection is labelled with the athlete’s name', async () => {
  const { getStatus } = await createClientFixture(['sharing']);

  expect(await getStatus()).toMatchObject({ accountLabel: 'Sam Carter' });
});

test('the connection is unavailable in a build without client keys', async () => {
  const strava = createStravaDestination({ clientKeys: { strava: null } });

  expect(await strava.getAvailability()).toBe('missingKeys');
});

test('the connection is refused when the write scope is declined', async () => {
  const { authBrowser, sharing } = await createClientFixture([]);
  authBrowser.store.setState({ action: 'declineScope' });

  await expect(sharing.connect()).rejects.toMatchObject({ kind: 'reconnect' });
});

test.each([
  [403, { message: 'Limit of connected athletes exceeded' }],
  [400, { errors: [{ resource: 'Application', field: 'client_id', code: 'invalid' }] }],
])('the connection is rejected by the token response %d %j', async (status, body) => {
  const { sharing, stravaApi } = await createClientFixture([]);
  stubResponse(stravaApi, /oauth\/token/, { status, body });

  await expect(sharing.connect()).rejects.toMatchObject({ kind: 'rejected' });
});

test('the connection is revoked at Strava on disconnection', async () => {
  const { sync, stravaApi } = await createClientFixture(['sharing']);
  const revokeTokens = jest.spyOn(stravaApi.oauth, 'revokeTokens');

  await sync.disconnect('sharing');
  await flushPromises();

  expect(revokeTokens).toHaveBeenCalledTimes(1);
});

test('the connection can be removed offline', async () => {
  const { sync, network, secureStorage } = await createClientFixture(['sharing']);
  network.setAirplaneMode(true);

  await sync.disconnect('sharing');

  expect(await secureStorage.getItem('oauth.strava')).toBeNull();
});
