import { act, screen } from 'expo-router/testing-library';

import { UNREADABLE_BACKUPS } from '@/dev/cloud/sampleBackups';
import { setHealthAccess } from '@/dev/health/healthControls';
import { encodeBackup } from '@/lib/export/backupFile';
import {
  advanceTime,
  createTestServices,
  fillField,
  forceQuitApp,
  launchApp,
  openRoute,
  pressControl,
  relaunchApp,
  waitForIdle,
} from '@/tests/fixtures/app';
import { listAllWorkouts } from '@/tests/fixtures/database';
import { launchConnectedApp } from '@/tests/fixtures/rowing';
import { buildRecord } from '@/tests/fixtures/workouts';

const EARLIER_RECORDS = [
  buildRecord({ startedAt: Date.parse('2027-01-05T07:00:00Z') }),
  buildRecord({ startedAt: Date.parse('2027-01-06T07:00:00Z') }),
];

function getName(app, destinationId) {
  return app.runtime.sync.destinations[destinationId].name;
}

async function launchAndConnect(destinationId, options = {}) {
  const app = await launchApp({ path: '/apps-devices', ...options });
  await pressControl(`Connect ${getName(app, destinationId)}`);
  return app;
}

async function waitForBackgroundWork() {
  await advanceTime(10_000);
  await waitForIdle();
}

async function saveNewWorkout(app) {
  await act(() => app.runtime.workoutWriter.saveWorkout(buildRecord(), { needsSyncJobs: true }));
  await waitForBackgroundWork();
}

function createServicesWithoutKeys() {
  return { ...createTestServices(), clientKeys: { logbook: null, strava: null } };
}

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

  test('explains that there is no monitor log before a connection', async () => {
    await launchApp({ path: '/settings' });

    await pressControl(/^Share monitor log/);

    expect(screen.getByText('No monitor log yet')).toBeOnTheScreen();
  });
});

describe('Apps & Devices connections', () => {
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
    await pressControl(getName(app, 'cloud'));

    await pressControl('Send 2 earlier rows');
    await waitForBackgroundWork();

    expect(app.services.cloud.filesById.size).toBe(2);
  });

  test('writes a new workout to the health store', async () => {
    const app = await launchAndConnect('health');

    await saveNewWorkout(app);

    expect(screen.getByText('All rows sent')).toBeOnTheScreen();
  });

  test('says where to grant health access after a refusal', async () => {
    const services = createTestServices();
    setHealthAccess(services.healthStore.controls, false);

    await launchAndConnect('health', { services });

    expect(screen.getByText(/then Pacelane, and/)).toBeOnTheScreen();
  });

  test('asks about a workout saved while the switch was off', async () => {
    const app = await launchAndConnect('cloud');
    await pressControl(getName(app, 'cloud'), 'switch');
    await saveNewWorkout(app);

    await pressControl(getName(app, 'cloud'), 'switch');

    expect(screen.getByRole('button', { name: 'Send 1 row' })).toBeOnTheScreen();
  });

  test('backs up the waiting workout after Reconnect', async () => {
    const app = await launchAndConnect('cloud');
    app.services.cloud.controls.setState({ isSignedOut: true });
    await saveNewWorkout(app);
    app.services.cloud.controls.setState({ isSignedOut: false });

    await pressControl(`Reconnect ${getName(app, 'cloud')}`);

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

describe('Logbook import', () => {
  /** The Logbook holds 9 RowErg results and 1 SkiErg result. */
  async function openImport() {
    const app = await launchAndConnect('logbook', { path: '/import' });
    app.services.logbookApi.addEarlierSeasons(10);
    return app;
  }

  async function runImport(buttonName = 'Import my rows') {
    await pressControl(buttonName);
    await waitForBackgroundWork();
  }

  test('ends with the number of workouts added', async () => {
    await openImport();

    await runImport();

    expect(screen.getByText('9 rows added to your History.')).toBeOnTheScreen();
  });

  test('gives the reason for a skipped result', async () => {
    await openImport();

    await runImport();

    expect(screen.getByText('Not on a RowErg')).toBeOnTheScreen();
  });

  test('counts every workout as already here on a second import', async () => {
    await openImport();
    await runImport();

    await runImport('Import again');

    expect(screen.getByLabelText('9 Already here')).toBeOnTheScreen();
  });

  test('can be cancelled while the Logbook hangs', async () => {
    const app = await openImport();
    app.services.network.setFault('logbook', 'hang');
    await pressControl('Import my rows');

    await pressControl('Cancel');

    expect(screen.getByText('Import cancelled')).toBeOnTheScreen();
  });

  test('resumes after a failure', async () => {
    const app = await openImport();
    app.services.network.setFault('logbook', 'fail');
    await runImport();
    app.services.network.setFault('logbook', null);

    await runImport('Resume');

    expect(screen.getByLabelText('9 Added')).toBeOnTheScreen();
  });

  test('resumes after Reconnect', async () => {
    const app = await openImport();
    app.services.logbookApi.oauth.revokeTokens();
    await runImport();

    await runImport('Reconnect');

    expect(screen.getByLabelText('9 Added')).toBeOnTheScreen();
  });

  test('cannot be started offline', async () => {
    const app = await openImport();

    act(() => app.services.network.setAirplaneMode(true));
    await waitForIdle();

    expect(screen.getByRole('button', { name: 'Import my rows' })).toBeDisabled();
  });

  test('is unavailable in a build without keys', async () => {
    await launchApp({ path: '/import', services: createServicesWithoutKeys() });

    expect(screen.getByText('Not available in this build')).toBeOnTheScreen();
  });

  test('leads to History when it has finished', async () => {
    await openImport();
    await runImport();

    await pressControl('Go to History');

    expect(screen).toHavePathname('/history');
  });
});

describe('Restore', () => {
  const BACKUP_FILES = EARLIER_RECORDS.map((record) => ({
    name: `${record.workout.id}.json`,
    content: encodeBackup({ record, remoteCopies: [] }),
  }));

  async function restoreFiles(files) {
    const app = await launchAndConnect('cloud', { path: '/restore' });
    files.forEach(app.services.cloud.putFile);
    await pressControl('Restore my rows');
    await waitForBackgroundWork();
    return app;
  }

  test('saves the backed-up workouts on a new phone', async () => {
    const app = await restoreFiles(BACKUP_FILES);

    expect(await listAllWorkouts(app.runtime.database)).toEqual(
      expect.arrayContaining(EARLIER_RECORDS.map((record) => record.workout)),
    );
  });

  test('counts restored workouts as backed up', async () => {
    await restoreFiles(BACKUP_FILES);

    await openRoute('/apps-devices');

    expect(screen.getByText(/2 rows$/)).toBeOnTheScreen();
  });

  test('names each skipped file', async () => {
    await restoreFiles(UNREADABLE_BACKUPS);

    for (const { name } of UNREADABLE_BACKUPS) expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('says so when the account has no backup', async () => {
    await restoreFiles([]);

    expect(screen.getByText('No rows found')).toBeOnTheScreen();
  });
});
