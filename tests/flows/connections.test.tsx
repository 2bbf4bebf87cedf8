import { act, screen } from 'expo-router/testing-library';

import { setHealthAccess } from '@/dev/health/healthControls';
import { FAKE_USERS } from '@/dev/sync/fakeAuthBrowser';
import {
  createTestServices,
  launchApp,
  openRoute,
  pressControl,
  waitForIdle,
} from '@/tests/fixtures/app';
import {
  createServicesWithoutKeys,
  EARLIER_RECORDS,
  getDestinationName,
  launchAndConnect,
  saveNewWorkout,
  setAirplaneMode,
  waitForBackgroundWork,
} from '@/tests/fixtures/syncScreens';

describe('connecting', () => {
  test('leads from the monitor row to Connect', async () => {
    await launchApp({ path: '/apps-devices' });

    await pressControl(/^Rowing monitor/);

    expect(screen).toHavePathname('/connect');
  });

  test('shows the account after connecting', async () => {
    await launchAndConnect('logbook');

    expect(screen.getByText('sam_rows · Connected')).toBeOnTheScreen();
  });

  test('sends earlier workouts when the rower agrees', async () => {
    await launchAndConnect('logbook', { records: EARLIER_RECORDS });

    await pressControl('Send 2 rows');
    await waitForBackgroundWork();

    expect(screen.getByText('sam_rows · All rows sent')).toBeOnTheScreen();
  });

  test('sends no earlier workout when the rower declines', async () => {
    const app = await launchAndConnect('cloud', { records: EARLIER_RECORDS });

    await pressControl('Only new rows');
    await waitForBackgroundWork();

    expect(app.services.cloud.filesById.size).toBe(0);
  });

  test('sends declined workouts later from the details', async () => {
    const app = await launchAndConnect('cloud', { records: EARLIER_RECORDS });
    await pressControl('Only new rows');
    await pressControl(getDestinationName(app, 'cloud'));

    await pressControl('Send 2 earlier rows');
    await waitForBackgroundWork();

    expect(app.services.cloud.filesById.size).toBe(2);
  });

  test('says where to grant health access after a refusal', async () => {
    const services = createTestServices();
    setHealthAccess(services.healthStore.controls, false);

    await launchAndConnect('health', { services });

    expect(screen.getByText(/then Pacelane, and/)).toBeOnTheScreen();
  });

  test('says that the Logbook can forward to Strava when both are connected', async () => {
    await launchAndConnect('logbook');

    await pressControl('Connect Strava');

    expect(screen.getByText(/Logbook can forward rows to Strava/)).toBeOnTheScreen();
  });

  test('marks the Logbook and Strava as unavailable in a build without keys', async () => {
    await launchApp({ path: '/apps-devices', services: createServicesWithoutKeys() });

    expect(screen.getAllByText('Not available in this build')).toHaveLength(2);
  });

  test('says that the iCloud backup omits heart rate', async () => {
    await launchApp({ path: '/apps-devices', services: createTestServices({ platform: 'ios' }) });

    expect(screen.getByText(/iCloud backup leaves out heart rate/)).toBeOnTheScreen();
  });

  test.each(['close', 'deny'])('reports no error when the sign-in ends in %s', async (action) => {
    const services = createTestServices();
    services.authBrowser.store.setState({ action });

    await launchAndConnect('logbook', { services });

    expect(screen.getByRole('button', { name: 'Connect Concept2 Logbook' })).toBeEnabled();
    expect(screen.queryByText(/^Couldn’t/)).toBeNull();
  });

  test('opens no sign-in page offline', async () => {
    const app = await launchApp({ path: '/apps-devices' });
    const openAuthSession = jest.spyOn(app.services.authBrowser, 'openAuthSession');
    await setAirplaneMode(app, true);

    await pressControl('Connect Strava');

    expect(openAuthSession).not.toHaveBeenCalled();
  });
});

describe('an existing connection', () => {
  test('writes a new workout to the health store', async () => {
    const app = await launchAndConnect('health');

    await saveNewWorkout(app);

    expect(screen.getByText('All rows sent')).toBeOnTheScreen();
  });

  test('asks about a workout saved while the switch was off', async () => {
    const app = await launchAndConnect('cloud');
    await pressControl(getDestinationName(app, 'cloud'), 'switch');
    await saveNewWorkout(app);

    await pressControl(getDestinationName(app, 'cloud'), 'switch');

    expect(screen.getByRole('button', { name: 'Send 1 row' })).toBeOnTheScreen();
  });

  test('backs up the waiting workout after Reconnect', async () => {
    const app = await launchAndConnect('cloud');
    app.services.cloud.controls.setState({ isSignedOut: true });
    await saveNewWorkout(app);
    app.services.cloud.controls.setState({ isSignedOut: false });

    await pressControl(`Reconnect ${getDestinationName(app, 'cloud')}`);

    expect(screen.getByText(/1 row · today 07:00$/)).toBeOnTheScreen();
  });

  test('flags a rejected sign-in on the Settings tab', async () => {
    const app = await launchAndConnect('logbook');
    app.services.logbookApi.oauth.revokeTokens();
    await saveNewWorkout(app);

    await openRoute('/settings');

    expect(screen.getByText('Some rows aren’t being sent')).toBeOnTheScreen();
  });

  test('offers Connect again after a confirmed disconnection', async () => {
    await launchAndConnect('sharing');
    await pressControl('Strava');
    await pressControl('Disconnect');

    await pressControl('Disconnect');

    expect(screen.getByRole('button', { name: 'Connect Strava' })).toBeOnTheScreen();
  });

  test('offers the waiting workout after reconnecting to another account', async () => {
    const app = await launchAndConnect('logbook');
    app.services.logbookApi.oauth.revokeTokens();
    await saveNewWorkout(app);
    app.services.authBrowser.store.setState({ userId: FAKE_USERS[1].id });

    await pressControl('Reconnect Concept2 Logbook');

    expect(screen.getByRole('button', { name: 'Send 1 row' })).toBeOnTheScreen();
  });

  test('warns of a waiting workout before disconnecting', async () => {
    const app = await launchAndConnect('sharing');
    await setAirplaneMode(app, true);
    await saveNewWorkout(app);
    await pressControl('Strava');

    await pressControl('Disconnect');

    expect(screen.getByText(/including the 1 row still waiting/)).toBeOnTheScreen();
  });
});

describe('without Health Connect', () => {
  function launchWithoutHealthConnect() {
    const services = createTestServices({ platform: 'android' });
    services.healthStore.controls.setState({ availability: 'updateRequired' });
    return launchApp({ path: '/apps-devices', services });
  }

  test('links to its store page', async () => {
    const app = await launchWithoutHealthConnect();

    await pressControl('Install Health Connect');

    expect(app.services.authBrowser.store.getState().lastOpenedUrl).toMatch(/apps\.healthdata$/);
  });

  test('offers Connect when the rower returns after installing it', async () => {
    const { services } = await launchWithoutHealthConnect();
    services.healthStore.controls.setState({ availability: 'available' });

    act(() => services.lifecycle.setForeground(true));
    await waitForIdle();

    expect(screen.getByRole('button', { name: 'Connect Health Connect' })).toBeOnTheScreen();
  });
});
