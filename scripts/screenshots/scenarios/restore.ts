import {
  createSampleBackups,
  type SampleFile,
  UNREADABLE_BACKUPS,
} from '@/dev/cloud/sampleBackups';
import { createSampleHistory } from '@/dev/samples/sampleHistory';
import { encodeBackup, getBackupFileName } from '@/lib/export/backupFile';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { connectDestinations } from '@/scripts/screenshots/steps/connections';
import { ALL_VIEWPORTS } from '@/scripts/screenshots/viewports';

const screen = 'restore';

async function openConnected(app: AppDriver, files: SampleFile[]): Promise<void> {
  await connectDestinations(app, ['cloud']);
  await app.environment.evaluate(
    ({ standIns }, cloudFiles) => cloudFiles.forEach(standIns.cloud.putFile),
    files,
  );
  await app.openRoute('/restore');
}

async function restoreFiles(app: AppDriver, files: SampleFile[]): Promise<void> {
  await openConnected(app, files);
  await app.pressControl('Restore my rows');
  await app.waitForText(files.length > 0 ? 'Restore finished' : 'No rows found');
}

/** Backups as iCloud holds them, of workouts whose heart rate is not in Apple Health. */
function createBackupsWithoutHeartRate(): SampleFile[] {
  return createSampleHistory(7).map(({ workout, splits, strokes }) => ({
    name: getBackupFileName(workout.id),
    content: encodeBackup({
      record: {
        workout: { ...workout, heartRateSource: 'strap', avgHr: null, maxHr: null },
        splits,
        strokes: strokes.map((stroke) => ({ ...stroke, hr: null })),
      },
      remoteCopies: [],
    }),
  }));
}

export const scenarios: Scenario[] = [
  { screen, state: 'not-connected', prepare: (app) => app.openRoute('/restore') },
  { screen, state: 'empty', prepare: (app) => restoreFiles(app, []) },
  {
    screen,
    state: 'running',
    async prepare(app) {
      await openConnected(app, createSampleBackups(30));
      await app.environment.evaluate(({ runtime, standIns }) => {
        runtime.workoutWriter.subscribe(() => standIns.cloud.controls.setState({ fault: 'hang' }));
      });
      await app.pressControl('Restore my rows');
      await app.waitForText(/^6 of/);
    },
  },
  {
    screen,
    state: 'signed-out',
    async prepare(app) {
      await openConnected(app, []);
      await app.environment.evaluate(({ standIns }) =>
        standIns.cloud.controls.setState({ isSignedOut: true }),
      );
      await app.pressControl('Restore my rows');
      await app.waitForText('Restore interrupted');
    },
  },
  {
    screen,
    state: 'no-heart-rate',
    prepare: (app) => restoreFiles(app, createBackupsWithoutHeartRate()),
  },
  {
    screen,
    state: 'finished',
    viewports: ALL_VIEWPORTS,
    prepare: (app) => restoreFiles(app, [...createSampleBackups(14), ...UNREADABLE_BACKUPS]),
  },
];
