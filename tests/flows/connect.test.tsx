import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  createTestServices,
  forceQuitApp,
  launchApp,
  openRoute,
  pressControl,
  relaunchApp,
  waitForIdle,
} from '@/tests/fixtures/app';
import { rowWorkout } from '@/tests/fixtures/live';
import { getLiveWorkout, launchConnectedApp, setSimulator } from '@/tests/fixtures/rowing';

const FIRST_RUN = { hasCompletedFirstRun: false };

function openConnect(simulator = {}) {
  const services = createTestServices();
  services.bluetooth.store.setState(simulator);
  return launchApp({ services, path: '/connect' });
}

describe('first run', () => {
  test('opens Connect without a permission prompt', async () => {
    const services = createTestServices();
    const spies = ['requestPermission', 'getState'].map((name) =>
      jest.spyOn(services.bluetooth, name),
    );

    await launchApp({ services, settings: FIRST_RUN });

    expect(screen).toHavePathname('/connect');
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('leaves History usable after permission is denied', async () => {
    const app = await launchApp({ settings: FIRST_RUN });
    setSimulator(app, { bluetoothState: 'unauthorized' });
    await pressControl('Find my monitor');

    await pressControl('Not now');
    await pressControl('History', 'tab');

    expect(screen).toHavePathname('/history');
  });

  test('leads from Live to Row Home when the monitor was already mid-row', async () => {
    const app = await launchApp({ settings: FIRST_RUN });
    app.services.bluetooth.monitor.startRowing();
    app.services.bluetooth.monitor.advance(30);
    await pressControl('Find my monitor');
    await pressControl('PM5 430123456');
    await advanceTime(3000);
    await waitForIdle();

    await pressControl('Minimise');

    expect(screen).toHavePathname('/');
  });

  test('is not repeated after "Not now"', async () => {
    const app = await launchApp({ settings: FIRST_RUN });
    await pressControl('Not now');
    forceQuitApp();

    await relaunchApp(app);

    expect(screen.getByText('No rower connected')).toBeOnTheScreen();
  });
});

test.each([
  ['unauthorized', 'Bluetooth isn’t allowed'],
  ['poweredOff', 'Bluetooth is off'],
  ['locationOff', 'Location is off'],
  ['unsupported', 'Bluetooth isn’t available'],
])('explains the %s state', async (bluetoothState, expectedTitle) => {
  await openConnect({ bluetoothState });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('scans once permission is granted in the system settings', async () => {
  await openConnect({ bluetoothState: 'unauthorized' });

  await pressControl('Open settings');

  expect(screen.getByText('PM5 430123456')).toBeOnTheScreen();
});

test('finds a monitor on a second search after an empty one', async () => {
  const app = await openConnect({ isInRange: false });
  await advanceTime(20_000);
  expect(screen.getByText('No monitor found')).toBeOnTheScreen();
  setSimulator(app, { isInRange: true });

  await pressControl('Search again');

  expect(screen.getByText('PM5 430123456')).toBeOnTheScreen();
});

test.each([
  [{ connectDelayMs: 5000 }, 'Connecting…'],
  [{ failsToConnect: true }, 'Couldn’t connect to PM5 430123456'],
  [{ machineType: 'skiErg' }, 'That monitor is on a SkiErg'],
])('with %j, a press on the monitor shows "%s"', async (simulator, expectedText) => {
  await openConnect(simulator);

  await pressControl(/PM5 430123456/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('reconnects to the last monitor after a relaunch', async () => {
  const app = await openConnect();
  await pressControl('PM5 430123456');
  forceQuitApp();

  await relaunchApp(app);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('returns to Row Home when the remembered monitor wakes', async () => {
  const app = await launchConnectedApp({ simulator: { isInRange: false }, path: '/connect' });

  setSimulator(app, { isInRange: true });
  await waitForIdle();

  expect(screen).toHavePathname('/');
});

test('does not reconnect to a forgotten monitor after a relaunch', async () => {
  const app = await launchConnectedApp({ path: '/connect' });
  await pressControl('Forget');
  forceQuitApp();

  await relaunchApp(app);

  expect(screen.getByText('No rower connected')).toBeOnTheScreen();
});

describe('during a workout', () => {
  let app;

  beforeEach(async () => {
    app = await rowWorkout();
    await pressControl('Minimise');
    await openRoute('/connect');
    await advanceTime(3000);
  });

  test('saves the workout at once when the monitor is forgotten', async () => {
    const { id } = getLiveWorkout(app);

    await pressControl('Forget');
    await pressControl('Save and disconnect');

    expect(screen).toHavePathname(`/workout/${id}`);
  });

  test('asks before connecting to another monitor', async () => {
    await pressControl(/Weak signal/);
    await pressControl('Keep rowing');

    expect(getLiveWorkout(app)).toMatchObject({ phase: 'rowing', reconnectDeadlineAt: null });
  });
});
