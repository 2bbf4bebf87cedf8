import { screen } from 'expo-router/testing-library';
import { Appearance } from 'react-native';

import {
  createTestServices,
  forceQuitApp,
  launchApp,
  pressControl,
  relaunchApp,
  renderRoutes,
} from '@/tests/fixtures/app';

test('opens a tab from the tab bar', async () => {
  await launchApp();

  await pressControl('History', 'tab');

  expect(screen).toHavePathname('/history');
});

test.each([
  ['light', 'rgba(99, 99, 108, 1)'],
  ['dark', 'rgba(161, 161, 170, 1)'],
])('resolves colour classes in the %s theme', async (theme, expectedColor) => {
  await launchApp({ settings: { theme } });

  expect(screen.getByText('History')).toHaveStyle({ color: expectedColor });
});

test('applies the theme override to native UI', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await launchApp({ settings: { theme: 'dark' } });

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('leads from an unknown link to Row Home', async () => {
  await launchApp({ path: '/unknown' });

  await pressControl('Go to Row');

  expect(screen).toHavePathname('/');
});

test('opens on Row Home after a relaunch', async () => {
  const app = await launchApp({ path: '/history' });
  forceQuitApp();

  await relaunchApp(app);

  expect(screen).toHavePathname('/');
});

test('asks for an update when the database is newer than the app', async () => {
  const services = createTestServices();
  await services.sqlConnection.execAsync('PRAGMA user_version = 999');

  await renderRoutes(services);

  expect(screen.getByText('Update Pacelane to see your rows')).toBeOnTheScreen();
});

test('starts on a retry after the database failed to open', async () => {
  const services = createTestServices();
  services.sqlConnection.store.setState({ isDiskFull: true });
  await renderRoutes(services);
  services.sqlConnection.store.setState({ isDiskFull: false });

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'Pacelane' })).toBeOnTheScreen();
});
