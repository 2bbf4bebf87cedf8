import { screen } from 'expo-router/testing-library';

import { UNREADABLE_BACKUPS } from '@/dev/cloud/sampleBackups';
import { encodeBackup } from '@/lib/export/backupFile';
import { launchApp, openRoute, pressControl } from '@/tests/fixtures/app';
import { listAllWorkouts } from '@/tests/fixtures/database';
import { advanceUntil } from '@/tests/fixtures/rowing';
import {
  createServicesWithoutKeys,
  EARLIER_RECORDS,
  launchAndConnect,
  setAirplaneMode,
  waitForBackgroundWork,
} from '@/tests/fixtures/syncScreens';

// Longer than a hanging request and its retries take to fail.
const HANG_TIMEOUT_MS = 600_000;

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

    await setAirplaneMode(app, true);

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

describe('an import from Apps & Devices', () => {
  async function startImport() {
    await pressControl(/^Import from Logbook/);
    await pressControl('Import my rows');
  }

  async function leaveHangingImport() {
    const app = await launchAndConnect('logbook');
    app.services.network.setFault('logbook', 'hang');
    await startImport();
    await pressControl('Back');
    return app;
  }

  test('shows its progress there', async () => {
    await leaveHangingImport();

    expect(screen.getByText('In progress · Looking for rows…')).toBeOnTheScreen();
  });

  test('reports a failure that occurs after the rower has left', async () => {
    const { store } = (await leaveHangingImport()).runtime.logbookImporter;

    await advanceUntil(() => store.getState().status === 'failed', HANG_TIMEOUT_MS);

    expect(screen.getByText('Import interrupted')).toBeOnTheScreen();
  });

  test('leaves sending switched off after Reconnect', async () => {
    const app = await launchAndConnect('logbook');
    await pressControl('Concept2 Logbook', 'switch');
    app.services.logbookApi.oauth.revokeTokens();
    await startImport();

    await pressControl('Reconnect');
    await pressControl('Back');

    expect(screen.getByRole('switch', { name: 'Concept2 Logbook' })).not.toBeChecked();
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

  test('is reachable from the empty History of a new phone', async () => {
    await launchApp({ path: '/history' });

    await pressControl('Bring in past rows');
    await pressControl('Restore from backup instead');

    expect(screen).toHavePathname('/restore');
  });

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
