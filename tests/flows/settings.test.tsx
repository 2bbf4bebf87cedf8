import { fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import {
  advanceTime,
  createTestServices,
  fillField,
  forceQuitApp,
  launchApp,
  openRoute,
  pressControl,
  relaunchApp,
} from '@/tests/fixtures/app';
import { launchConnectedApp } from '@/tests/fixtures/rowing';
import { launchAndConnect } from '@/tests/fixtures/syncScreens';

describe('Settings', () => {
  test.each([
    ['Privacy', 'We collect nothing'],
    ['Terms', 'Using Pacelane'],
    ['About', 'Version 1.0.0'],
    [/^Apps & Devices/, 'Send my rows to'],
  ])('opens %s', async (name, expectedText) => {
    await launchApp({ path: '/settings' });

    await pressControl(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the chosen theme after a relaunch', async () => {
    const app = await launchApp({ path: '/settings' });
    await pressControl('Dark', 'radio');
    forceQuitApp();

    await relaunchApp(app);
    await openRoute('/settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('saves a typed default target pace', async () => {
    await launchApp({ path: '/settings' });
    await pressControl(/^Default target pace/);
    await pressControl('Start with a target', 'switch');
    await fillField('Target pace', '1:58,5');

    await pressControl('Save');

    expect(screen.getByText('1:58.5 /500 m')).toBeOnTheScreen();
  });

  test('keeps the default target pace when the typed one is out of range', async () => {
    const app = await launchApp({ path: '/settings', settings: { defaultTargetPace: 120 } });
    await pressControl(/^Default target pace/);
    await fillField('Target pace', '0:30');

    await pressControl('Save');

    expect(app.runtime.settings.getState().defaultTargetPace).toBe(120);
  });

  test('names the range when Save is pressed while an invalid pace has the focus', async () => {
    await launchApp({ path: '/settings', settings: { defaultTargetPace: 120 } });
    await pressControl(/^Default target pace/);
    const paceInput = screen.getByLabelText('Target pace');
    // On a device, dismissing the keyboard blurs the input.
    jest.spyOn(Keyboard, 'dismiss').mockImplementationOnce(() => fireEvent(paceInput, 'blur'));
    fireEvent(paceInput, 'focus');
    await fillField('Target pace', '0:30');

    await pressControl('Save');

    expect(screen.getByText(/1:00.* to 5:00/)).toBeOnTheScreen();
  });

  test("shares the monitor's packets through the share sheet", async () => {
    const app = await launchConnectedApp();
    await advanceTime(2000);
    await openRoute('/settings');

    await pressControl(/^Share monitor log/);

    expect(app.services.shareSheet.store.getState().lastSharedFile).toMatchObject({
      fileName: 'pacelane-monitor-log-2027-01-08.jsonl',
      content: expect.stringContaining('"characteristic":"0031"'),
    });
  });

  test('opens one share sheet on a double tap', async () => {
    const app = await launchConnectedApp({ path: '/settings' });
    const shareFile = jest
      .spyOn(app.services.shareSheet, 'shareFile')
      .mockReturnValue(new Promise(() => undefined));

    await pressControl(/^Share monitor log/);
    await pressControl(/^Share monitor log/);

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test('explains that there is no monitor log before a connection', async () => {
    await launchApp({ path: '/settings' });

    await pressControl(/^Share monitor log/);

    expect(screen.getByText('No monitor log yet')).toBeOnTheScreen();
  });
});

describe('text pages', () => {
  test.each([
    ['/privacy', 'ios', /Google|Android|Health Connect/],
    ['/privacy', 'android', /Apple|iCloud|App Store/],
    ['/terms', 'ios', /Google/],
    ['/terms', 'android', /App Store/],
  ])('%s on %s names no service of the other platform', async (path, platform, unexpectedText) => {
    await launchApp({ path, services: createTestServices({ platform }) });

    expect(screen).toHavePathname(path);
    expect(screen.queryAllByText(unexpectedText)).toHaveLength(0);
  });
});

describe('Apps & Devices profile', () => {
  async function openSheet(rowName, options = {}) {
    const app = await launchApp({ path: '/apps-devices', ...options });
    await pressControl(rowName);
    return app;
  }

  test('estimates the maximum heart rate from the age', async () => {
    await openSheet(/^Max heart rate/);
    await fillField('Or your age', '41');

    await pressControl('Save');

    expect(screen.getByText('179 bpm')).toBeOnTheScreen();
  });

  test('returns to 190 bpm when the maximum is cleared', async () => {
    await openSheet(/^Max heart rate/, { settings: { maxHr: 201 } });
    await fillField('Your maximum, if you know it', '');

    await pressControl('Save');

    expect(screen.getByText('190 bpm')).toBeOnTheScreen();
  });

  test('names the range for an impossible maximum heart rate', async () => {
    await openSheet(/^Max heart rate/);
    await fillField('Your maximum, if you know it', '19');

    await pressControl('Save');

    expect(screen.getByText(/heart rate from 100 to 240/)).toBeOnTheScreen();
  });

  test('shows the weight class for a weight typed with a decimal comma', async () => {
    await launchAndConnect('logbook');
    await pressControl(/^Body weight/);
    await fillField('Your weight', '72,5');

    await pressControl('Save');

    expect(screen.getByText('72.5 kg · lightweight')).toBeOnTheScreen();
  });

  test('reads the body weight from the health store', async () => {
    await openSheet(/^Body weight/);

    await pressControl(/^Read from/);

    expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('78.4');
  });

  test('says so when the health store has no weight', async () => {
    const app = await openSheet(/^Body weight/);
    app.services.healthStore.controls.setState({ weightKg: null });

    await pressControl(/^Read from/);

    expect(screen.getByText(/has no recent weight/)).toBeOnTheScreen();
  });

  test('keeps a typed weight when the rower declines to discard it', async () => {
    await openSheet(/^Body weight/);
    await fillField('Your weight', '80');
    await pressControl('Close');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('80');
  });

  test('shows the weight in pounds with imperial units', async () => {
    await openSheet(/^Units/, { settings: { weightKg: 82 } });

    await pressControl('Imperial', 'radio');
    await pressControl('Done');

    expect(screen.getByText('180.8 lb · heavyweight')).toBeOnTheScreen();
  });
});
